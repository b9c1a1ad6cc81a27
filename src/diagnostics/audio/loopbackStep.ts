import type { TestKey } from '@probewise/core';

import { waitForAbort } from '@/utils/async';

import { waitForPrecondition } from '../common/waitForPrecondition';
import type { Step, StepContext } from '../runner/step';
import type { Verdict } from '../runner/verdict';

import type { LoopbackProgress, LoopbackRun } from './loopbackProgress';
import { createUnselectedPrompt, judgeParts, PROBLEM_PROMPTS } from './loopbackVerdict';
import { createMicrophonePrompt, createSpeakerQuestion } from './manualChecks';
import { listMicrophones } from './microphones';
import { runAtTestVolume, runTrial, type RecordingProblem } from './recording';
import { chooseNextPair, type AudioPart, type ToneSource } from './trials';

/** As many recordings as fit within the step's timeout. */
const MAX_TRIAL_COUNT = 10;

const SOURCES_BY_TEST: Partial<Record<TestKey, readonly ToneSource[]>> = {
  loudspeaker: ['left', 'right'],
  earpiece: ['earpiece'],
};

function listTestMicrophones({ microphones }: LoopbackRun, testKey: TestKey) {
  return microphones.filter(microphone => microphone.testKey === testKey);
}

function listParts(run: LoopbackRun, testKey: TestKey): readonly AudioPart[] {
  return SOURCES_BY_TEST[testKey] ?? listTestMicrophones(run, testKey);
}

/** Appends to `run.trials` until no pair can add evidence. Returns what cut that short, if any. */
async function runTrials(
  run: LoopbackRun,
  testKeys: readonly TestKey[]
): Promise<RecordingProblem | null> {
  const { services, microphones, trials, updateProgress } = run;
  const sources: ToneSource[] = ['left', 'right'];
  if (await services.audioLoopback.hasEarpiece()) sources.push('earpiece');
  const pairs = sources.flatMap(source => microphones.map(microphone => ({ source, microphone })));
  const requestedParts = testKeys.flatMap(testKey => listParts(run, testKey));

  while (trials.length < MAX_TRIAL_COUNT && trials.at(-1)?.isRoomTooLoud !== true) {
    const pair = chooseNextPair(pairs, requestedParts, trials);
    if (pair === undefined) break;

    const { source, microphone } = pair;
    updateProgress({ activity: { kind: 'trial', source, microphoneKey: microphone.testKey } });
    const trial = await runTrial(services, pair, run.signal);
    if (typeof trial === 'string') return trial;
    trials.push(trial);
    updateProgress({ analysis: trial.analysis });
    for (const testKey of testKeys) {
      const verdict = judgeParts(listParts(run, testKey), trials);
      if (verdict.status === 'pass') run.reportVerdict(testKey, verdict);
    }
  }
  return null;
}

async function judgeUnprovenTest(run: LoopbackRun, testKey: TestKey): Promise<Verdict> {
  if (run.microphones.length === 0 && testKey !== 'loudspeaker') {
    return createUnselectedPrompt(testKey === 'earpiece');
  }
  const verdict = judgeParts(listParts(run, testKey), run.trials);
  if (verdict.status !== 'question') return verdict;

  const sources = SOURCES_BY_TEST[testKey];
  if (sources !== undefined) return createSpeakerQuestion(run, testKey, sources, verdict);
  if (verdict.reason === 'room_too_loud') return { status: 'blocked', reason: verdict.reason };
  return createMicrophonePrompt(run, listTestMicrophones(run, testKey), verdict);
}

/** A wired accessory that is listed without being there is a fault, recorded against the speakers. */
function waitForBuiltInRoute(context: StepContext, testKey: TestKey): Promise<boolean> {
  const canRecordFault = testKey in SOURCES_BY_TEST || testKey === context.testKeys[0];
  const checkRoute = async () => {
    const accessories = await context.services.audioLoopback.listAccessories();
    if (accessories.length === 0) return null;
    if (!accessories.includes('wired')) return PROBLEM_PROMPTS.audio_accessory_connected;
    const reason = 'wired_accessory_listed';
    return canRecordFault
      ? ({ status: 'suspect', reason, faultReason: 'headphone_mode_stuck' } as const)
      : ({ status: 'blocked', reason } as const);
  };
  return waitForPrecondition(context, checkRoute, [testKey]);
}

async function createLoopbackRun(context: StepContext<LoopbackProgress>): Promise<LoopbackRun> {
  const { services } = context;
  let progress: LoopbackProgress = { activity: { kind: 'idle' }, analysis: undefined };
  const canRecord = (await services.permissions.microphone.getStatus()) === 'granted';
  return {
    ...context,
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
    const { services, testKeys, reportVerdict } = context;
    await Promise.all(testKeys.map(testKey => waitForBuiltInRoute(context, testKey)));
    if (context.signal.aborted) return;

    // In mono, a working speaker also sounds the channel of a dead one.
    const isMono = await services.audioLoopback.isMonoAudioEnabled();
    const measurableKeys = testKeys.filter(testKey => !isMono || testKey !== 'loudspeaker');
    const run = await createLoopbackRun(context);
    const problem = await runAtTestVolume(services, () => runTrials(run, measurableKeys));

    for (const testKey of measurableKeys) {
      const testSignal = context.getTestSignal(testKey);
      if (testSignal.aborted) continue;
      const verdict =
        problem === null ? await judgeUnprovenTest(run, testKey) : PROBLEM_PROMPTS[problem];
      reportVerdict(testKey, verdict);
      if (problem === null && verdict.status !== 'blocked') await waitForAbort(testSignal);
    }
    if (isMono) {
      const openSettings = () => services.openSystemSettings('main');
      reportVerdict('loudspeaker', { status: 'blocked', reason: 'mono_audio', openSettings });
    }
  },
};
