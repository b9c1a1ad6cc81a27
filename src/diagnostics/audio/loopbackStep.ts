import type { TestKey } from '@probewise/core';

import type { Services } from '@/services/services';
import { observeUntil } from '@/utils/async';

import { blockOnSetting } from '../common/blockOnSetting';
import type { Step, StepContext } from '../runner/step';
import type { BlockedVerdict, Verdict, Verdicts } from '../runner/verdict';

import { hasAccessory, waitForAccessories } from './accessories';
import { demonstrateParts } from './demonstrations';
import type { LoopbackInput, LoopbackProgress, UpdateProgress } from './loopbackProgress';
import { createUnselectedVerdict, judgeParts } from './loopbackVerdict';
import { listMicrophones, MICROPHONE_KEYS, type Microphone } from './microphones';
import { runAtTestVolume, runTrial, type RecordingProblem } from './recording';
import { chooseNextPair, type AudioPart, type ToneSource, type Trial } from './trials';

const TEST_KEYS = ['loudspeaker', 'earpiece', ...MICROPHONE_KEYS] as const;

/** As many recordings as fit within the step's timeout. */
const MAX_TRIAL_COUNT = 10;

interface LoopbackRun extends StepContext<LoopbackProgress, LoopbackInput> {
  microphones: readonly Microphone[];
  trials: Trial[];
  updateProgress: UpdateProgress;
}

function listParts({ microphones }: LoopbackRun, testKey: TestKey): readonly AudioPart[] {
  if (testKey === 'loudspeaker') return ['left', 'right'];
  if (testKey === 'earpiece') return ['earpiece'];
  return microphones.filter(microphone => microphone.testKey === testKey);
}

function listPasses(run: LoopbackRun): Verdicts {
  const entries = run.testKeys.map(
    testKey => [testKey, judgeParts(listParts(run, testKey), run.trials)] as const
  );
  return Object.fromEntries(entries.filter(([, { status }]) => status === 'pass'));
}

/** Appends to `run.trials` until no pair can add evidence. Returns what cut that short, if any. */
async function runTrials(run: LoopbackRun): Promise<RecordingProblem | null> {
  const { services, microphones, trials, updateProgress } = run;
  const sources: ToneSource[] = ['left', 'right'];
  if (await services.audioLoopback.hasEarpiece()) sources.push('earpiece');
  const pairs = sources.flatMap(source => microphones.map(microphone => ({ source, microphone })));
  const requestedParts = run.testKeys.flatMap(testKey => listParts(run, testKey));

  while (trials.length < MAX_TRIAL_COUNT) {
    // While nothing has been heard, the other pairs can show whether any speaker works.
    const referenceParts = trials.some(({ analysis }) => analysis.isDetected) ? [] : sources;
    const pair =
      chooseNextPair(pairs, requestedParts, trials) ??
      (hasMicrophoneTest(run) ? chooseNextPair(pairs, referenceParts, trials) : undefined);
    if (pair === undefined) break;

    const { source, microphone } = pair;
    updateProgress({ activity: { kind: 'trial', source, microphoneKey: microphone.testKey } });
    const trial = await runTrial(services, pair, run.signal);
    if (typeof trial === 'string') return run.signal.aborted ? null : trial;
    trials.push(trial);
    updateProgress({ analysis: trial.analysis, verdicts: listPasses(run) });
  }
  return null;
}

function hasMicrophoneTest({ microphones, testKeys }: LoopbackRun): boolean {
  return microphones.some(({ testKey }) => testKeys.includes(testKey));
}

/** When no pair works, only a person can tell silent speakers from faulty microphones. */
async function areSpeakersSilent(run: LoopbackRun): Promise<boolean> {
  const isUnexplained = run.trials.every(trial => !trial.analysis.isDetected && !trial.isMuted);
  if (!isUnexplained || !hasMicrophoneTest(run)) return false;
  run.updateProgress({ activity: { kind: 'question' } });
  const input = await run.waitUntimed(observeUntil(run.subscribeToInput, run.signal, () => true));
  return input?.wereTonesAudible === false;
}

async function createBlockedVerdict(
  services: Services,
  reason: RecordingProblem
): Promise<BlockedVerdict> {
  // An accessory that took the route without being listed gives no change to wait for.
  if (!(await hasAccessory(services.audioLoopback))) return { status: 'blocked', reason };
  return {
    status: 'blocked',
    reason,
    waitForChange: signal =>
      waitForAccessories(services.audioLoopback, signal, accessories => accessories.length === 0),
  };
}

function judgeTest(run: LoopbackRun, testKey: TestKey, isPlaybackInaudible: boolean): Verdict {
  const parts = listParts(run, testKey);
  if (run.microphones.length === 0 && testKey !== 'loudspeaker') {
    return createUnselectedVerdict(testKey === 'earpiece');
  }
  const verdict = judgeParts(parts, run.trials);
  if (verdict.status !== 'inconclusive') return verdict;
  if (isPlaybackInaudible && typeof parts[0] !== 'string') {
    return { ...verdict, status: 'skipped', reason: 'no_working_speaker' };
  }
  return { ...verdict, runDemonstration: signal => demonstrateParts(run, parts, signal) };
}

async function measureLoopback(
  context: StepContext<LoopbackProgress, LoopbackInput>
): Promise<Verdicts> {
  const { services, testKeys } = context;
  let progress: LoopbackProgress = {
    activity: { kind: 'idle' },
    analysis: undefined,
    verdicts: {},
  };
  const updateProgress: UpdateProgress = changes => {
    progress = { ...progress, ...changes };
    context.reportProgress(progress);
  };
  const microphones = await listMicrophones(services);
  const run: LoopbackRun = { ...context, microphones, trials: [], updateProgress };

  try {
    const problem = (await hasAccessory(services.audioLoopback))
      ? 'audio_accessory_connected'
      : await runAtTestVolume(services, () => runTrials(run));
    if (problem !== null) {
      const verdict = await createBlockedVerdict(services, problem);
      return { ...Object.fromEntries(testKeys.map(key => [key, verdict])), ...listPasses(run) };
    }
    const isSilent = await areSpeakersSilent(run);
    return Object.fromEntries(testKeys.map(key => [key, judgeTest(run, key, isSilent)]));
  } finally {
    updateProgress({ activity: { kind: 'idle' } });
  }
}

/** Plays the tone on one speaker while one microphone records, so each recording can prove both. */
export const loopbackStep: Step<LoopbackProgress, LoopbackInput> = {
  id: 'audioLoopback',
  testKeys: TEST_KEYS,
  permissions: Object.fromEntries(TEST_KEYS.map(testKey => [testKey, 'microphone'])),
  async runProcedure(context) {
    const { services, testKeys } = context;
    const isStereo = async () => !(await services.audioLoopback.isMonoAudioEnabled());
    if (!testKeys.includes('loudspeaker') || (await isStereo())) return measureLoopback(context);

    // In mono, a working speaker also sounds the channel of a dead one.
    return {
      ...(await measureLoopback({
        ...context,
        testKeys: testKeys.filter(key => key !== 'loudspeaker'),
      })),
      loudspeaker: blockOnSetting(services, {
        reason: 'mono_audio',
        page: 'main',
        isResolved: isStereo,
      }),
    };
  },
};
