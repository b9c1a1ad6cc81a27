import { isAdverseReason, type TestKey } from '@probewise/core';

import type { Speaker } from '@/services/audio/audioServices';
import { waitForAbort } from '@/utils/async';

import type { Step, StepContext } from '../runner/step';
import type { Verdict } from '../runner/verdict';

import { assessParts, type Assessment } from './assessParts';
import { getBestLevelDb, listPeers } from './checkLevel';
import { INITIAL_PROGRESS, type LoopbackProgress, type LoopbackRun } from './loopbackProgress';
import {
  createMicrophonePrompt,
  createSpeakerQuestion,
  createUnselectedPrompt,
} from './manualChecks';
import { listMicrophones, type Microphone } from './microphones';
import {
  addSettingsButton,
  createProblemPrompt,
  isSpeakerTest,
  waitForBuiltInAudio,
} from './obstacles';
import { isRoomTooLoud, runTrial, type RecordingProblem } from './recording';
import {
  CHANNELS,
  isDetected,
  isSamePair,
  listBaselinePairs,
  type AudioPart,
  type TrialRequest,
} from './trials';

function listTestMicrophones({ microphones }: LoopbackRun, testKey: TestKey) {
  return microphones.filter(microphone => microphone.testKey === testKey);
}

function listParts(run: LoopbackRun, testKey: TestKey): readonly AudioPart[] {
  if (testKey === 'loudspeaker') return CHANNELS;
  return testKey === 'earpiece' ? [testKey] : listTestMicrophones(run, testKey);
}

function filterPending(run: LoopbackRun, testKeys: readonly TestKey[]): TestKey[] {
  return testKeys.filter(testKey => run.getResults()[testKey] === undefined);
}

/** Saves a pass at once. Adverse readings are provisional, so that a skip or a timeout keeps them. */
function reportAssessment(run: LoopbackRun, testKey: TestKey, assessment: Assessment): void {
  const { hasPassed, reason = 'timeout', measured } = assessment;
  if (hasPassed) {
    run.reportVerdict(testKey, { status: 'pass', measured });
    return;
  }
  const evidence = { reason, measured, isPartSpecific: true };
  run.reportProvisionalVerdict(
    testKey,
    isAdverseReason(reason)
      ? { ...evidence, status: 'suspect' }
      : { ...evidence, status: 'blocked' }
  );
}

/** Reports the assessment of each pending test, and returns the recording to make next. */
function assessTests(run: LoopbackRun, testKeys: readonly TestKey[]): TrialRequest | undefined {
  const requests = filterPending(run, testKeys).flatMap(testKey => {
    const assessment = assessParts(run, listParts(run, testKey));
    reportAssessment(run, testKey, assessment);
    return assessment.requests;
  });
  const baselineRequests = listBaselinePairs(run).flatMap(pair =>
    requests.filter(request => isSamePair(request, pair))
  );
  return baselineRequests[0] ?? requests[0];
}

async function runVisibleTrial(run: LoopbackRun, request: TrialRequest) {
  const { source, microphone } = request;
  run.updateProgress({ activity: { kind: 'trial', source, microphoneKey: microphone.testKey } });
  const trial = await runTrial(run, request, run.signal);
  if (typeof trial !== 'string') run.updateProgress({ analysis: trial.analysis });
  return trial;
}

/** Appends to `run.trials` until no recording can add evidence. Returns what cut that short, if any. */
async function runTrials(
  run: LoopbackRun,
  testKeys: readonly TestKey[]
): Promise<RecordingProblem | null> {
  const noisyMicrophones = new Set<Microphone>();
  for (;;) {
    const request = assessTests(run, testKeys);
    if (request === undefined) return null;
    const trial = await runVisibleTrial(run, request);
    if (typeof trial === 'string') return trial;
    if (!isRoomTooLoud(trial.analysis)) {
      run.trials.push(trial);
      continue;
    }

    // The room is too loud if a second recording, by another microphone where there is one, is too.
    const { source, microphone } = request;
    const otherMicrophone = run.microphones.find(other => other !== microphone) ?? microphone;
    const secondTrial = await runVisibleTrial(run, { source, microphone: otherMicrophone });
    if (typeof secondTrial === 'string') return secondTrial;
    if (isRoomTooLoud(secondTrial.analysis)) return 'room_too_loud';
    // The first such noise may have been a passing sound. Further ones are the microphone's own,
    // unless the other microphone records no noise because it is dead.
    if (noisyMicrophones.has(microphone)) {
      const isOtherWorking = secondTrial.analysis.isDetected || isDetected(run, otherMicrophone);
      if (!isOtherWorking) return 'room_too_loud';
      run.trials.push(trial);
    }
    noisyMicrophones.add(microphone);
  }
}

/** In a loud room, a person can still judge a speaker. A finding that was confirmed earlier stands. */
function createSpeakerPrompt(run: LoopbackRun, testKey: Speaker, problem: RecordingProblem) {
  if (problem !== 'room_too_loud') return createProblemPrompt(run.services, testKey, problem);
  const { reason, measured, requests } = assessParts(run, listParts(run, testKey));
  return createSpeakerQuestion(
    run,
    testKey,
    requests.length === 0 ? { reason, measured } : { reason: problem }
  );
}

/** The microphones' prompt comes first, because it has the buttons for a retry and for a fault. */
function reportProblem(
  run: LoopbackRun,
  testKeys: readonly TestKey[],
  problem: RecordingProblem
): void {
  run.updateProgress({ analysis: undefined });
  for (const testKey of testKeys.filter(key => !isSpeakerTest(key))) {
    run.reportVerdict(testKey, createProblemPrompt(run.services, testKey, problem));
  }
  for (const testKey of testKeys.filter(isSpeakerTest)) {
    run.reportVerdict(testKey, createSpeakerPrompt(run, testKey, problem));
  }
}

/** Shows the confirmed finding of a test, and resolves to its verdict. */
async function presentFinding(run: LoopbackRun, testKey: TestKey): Promise<Verdict> {
  const parts = listParts(run, testKey);
  if (parts[0] === undefined) {
    const isListed = run.microphones.length > 0;
    return isListed ? { status: 'unsupported' } : createUnselectedPrompt('microphone_not_selected');
  }
  const { reason, measured, analysis } = assessParts(run, parts);
  const levels = listPeers(run, parts[0]).map(part => ({
    part,
    levelDb: getBestLevelDb(run, part),
  }));
  run.updateProgress({
    analysis,
    levels: levels.filter(({ part, levelDb }) => parts.includes(part) || levelDb > -Infinity),
  });

  switch (reason) {
    case 'speaker_not_selected':
    case 'microphone_not_selected':
      return createUnselectedPrompt(reason);
    case 'microphones_mixed':
      return { status: 'skipped', method: 'auto', reason };
    case 'channel_silent':
      return addSettingsButton(run.services, { status: 'suspect', reason, measured });
    default:
      return isSpeakerTest(testKey)
        ? createSpeakerQuestion(run, testKey, { reason, measured })
        : createMicrophonePrompt(run, listTestMicrophones(run, testKey), { reason, measured });
  }
}

/** One at a time, because a prompt would cover the instruction of the next voice recording. */
async function presentFindings(run: LoopbackRun, testKeys: readonly TestKey[]): Promise<void> {
  for (const testKey of testKeys) {
    const testSignal = run.getTestSignal(testKey);
    if (!testSignal.aborted) run.reportVerdict(testKey, await presentFinding(run, testKey));
    await waitForAbort(testSignal);
  }
}

async function createLoopbackRun(context: StepContext<LoopbackProgress>): Promise<LoopbackRun> {
  const { services } = context;
  let progress = INITIAL_PROGRESS;
  const canRecord = (await services.permissions.microphone.getStatus()) === 'granted';
  return {
    ...context,
    sources: (await services.audioLoopback.hasEarpiece()) ? [...CHANNELS, 'earpiece'] : CHANNELS,
    microphones: canRecord ? await listMicrophones(services) : [],
    trials: [],
    updateProgress: changes => {
      progress = { ...progress, ...changes };
      context.reportProgress(progress);
    },
  };
}

/** Plays the tone on one speaker while one microphone records, so each recording can prove both. */
export const loopbackStep: Step<LoopbackProgress> = {
  id: 'loopback',
  stage: 'still',
  getInstruction: () => 'keepStill',
  async runProcedure(context) {
    const { services } = context;
    await waitForBuiltInAudio(context);
    if (context.signal.aborted) return;

    // In mono, a working speaker also sounds the channel of a dead one.
    const isMono = await services.audioLoopback.isMonoAudioEnabled();
    const testKeys = context.testKeys.filter(testKey => !isMono || testKey !== 'loudspeaker');
    const run = await createLoopbackRun(context);
    const problem = await runTrials(run, testKeys);
    run.updateProgress({ activity: { kind: 'idle' } });

    if (problem === null) await presentFindings(run, filterPending(run, testKeys));
    else reportProblem(run, filterPending(run, testKeys), problem);
    if (isMono) {
      run.reportVerdict(
        'loudspeaker',
        addSettingsButton(services, { status: 'blocked', reason: 'mono_audio' })
      );
    }
  },
};
