import type { CameraFrame } from '@/services/camera/cameraServices';
import { waitForAbort, waitForDuration } from '@/utils/async';

import { askAboutFault } from '../common/askAboutFault';
import type { Step, StepContext } from '../runner/step';
import { DemonstrationBlockedError, type Verdict, type Verdicts } from '../runner/verdict';

import { pollFrames, runWithLens, runWithPreview, type CameraSession } from './cameraSession';
import { checkAutofocus } from './checkAutofocus';
import { checkPicture } from './checkPicture';
import { LENS_KEYS, listLenses, type Lens } from './lenses';

const TEST_KEYS = ['camera_main', 'autofocus', ...LENS_KEYS.slice(1)] as const;

const PREVIEW_DURATION_MS = 400;

/** How long a prompt about several lenses shows each one. */
const LENS_ROTATION_MS = 4000;

const OPEN_FAILURE_VERDICTS = {
  busy: { status: 'blocked', reason: 'interrupted' },
  // Vendors keep some working lenses from apps, so a refusal alone is no evidence of a fault.
  refused: { ...askAboutFault('lens_unavailable'), isPartSpecific: true },
} satisfies Record<string, Verdict>;

export interface LensProgress {
  lens: Lens;
  /** The latest frames of `lens`, oldest first. */
  frames: readonly CameraFrame[];
  isFocusing: boolean;
  verdicts: Verdicts;
}

interface LensRun extends StepContext<LensProgress> {
  verdicts: Verdicts;
}

/** Puts `lens` on screen. */
function startSession(run: LensRun, lens: Lens, signal: AbortSignal) {
  let progress: LensProgress = { lens, frames: [], isFocusing: false, verdicts: {} };
  const updateProgress = (changes: Partial<LensProgress>) => {
    progress = { ...progress, ...changes, verdicts: { ...run.verdicts } };
    run.reportProgress(progress);
  };
  updateProgress({});
  const session: CameraSession = {
    services: run.services,
    signal,
    showFrame: frame => updateProgress({ frames: [...progress.frames.slice(-1), frame] }),
  };
  return { session, updateProgress };
}

/** Shows `lenses` until `signal` aborts: a single lens in the live preview where that is possible. */
async function demonstrateLenses(run: LensRun, lenses: readonly Lens[], signal: AbortSignal) {
  const isAborted = () => signal.aborted;
  const durationMs = lenses.length > 1 ? LENS_ROTATION_MS : Infinity;
  for (let index = 0; !isAborted(); index += 1) {
    const lens = lenses[index % lenses.length];
    if (lens === undefined) return;
    const { session } = startSession(run, lens, signal);
    if (lenses.length === 1 && lens.previewTarget !== null) {
      if (await runWithPreview(session, lens.previewTarget, () => waitForAbort(signal))) return;
    }
    const status = await runWithLens(session, lens.id, () =>
      pollFrames(session, durationMs, () => false)
    );
    if (typeof status === 'string' && !isAborted()) {
      throw new DemonstrationBlockedError(OPEN_FAILURE_VERDICTS[status].reason);
    }
  }
}

function addDemonstration(run: LensRun, verdict: Verdict, lenses: readonly Lens[]): Verdict {
  if (verdict.status !== 'inconclusive') return verdict;
  return { ...verdict, runDemonstration: signal => demonstrateLenses(run, lenses, signal) };
}

/** Checks the picture of `lens`, and the autofocus too while the main lens is open. */
async function checkLens(run: LensRun, lens: Lens): Promise<Verdict> {
  const { session, updateProgress } = startSession(run, lens, run.signal);
  const verdict = await runWithLens(session, lens.id, async () => {
    const pictureVerdict = await checkPicture(session);
    const isFocusRequested = lens.testKey === 'camera_main' && run.testKeys.includes('autofocus');
    if (isFocusRequested && pictureVerdict.status === 'pass') {
      updateProgress({ isFocusing: true });
      run.verdicts.autofocus = addDemonstration(run, await checkAutofocus(session), [lens]);
      updateProgress({ isFocusing: false });
    }
    return pictureVerdict;
  });
  if (typeof verdict === 'string') {
    return run.signal.aborted ? { status: 'inconclusive' } : OPEN_FAILURE_VERDICTS[verdict];
  }

  if (verdict.status === 'pass' && lens.previewTarget !== null && !run.signal.aborted) {
    await runWithPreview(session, lens.previewTarget, () =>
      waitForDuration(PREVIEW_DURATION_MS, run.signal)
    );
  }
  return verdict;
}

/** A test that covers several lenses passes only when each of them does. */
async function checkLenses(run: LensRun, lenses: readonly Lens[]): Promise<Verdict> {
  const results = [];
  for (const lens of lenses) results.push({ lens, verdict: await checkLens(run, lens) });
  const openResults = results.filter(({ verdict }) => verdict.status !== 'pass');
  const decisiveResult =
    openResults.find(({ verdict }) => verdict.status === 'blocked') ?? openResults[0] ?? results[0];
  const openLenses = openResults.map(({ lens }) => lens);
  return addDemonstration(
    run,
    decisiveResult?.verdict ?? OPEN_FAILURE_VERDICTS.refused,
    openLenses
  );
}

export const lensStep: Step<LensProgress, never> = {
  id: 'lenses',
  testKeys: TEST_KEYS,
  permissions: Object.fromEntries(TEST_KEYS.map(testKey => [testKey, 'camera'])),
  async runProcedure(context) {
    const run: LensRun = { ...context, verdicts: {} };
    const lenses = await listLenses(context.services.cameraProbe);
    const lensKeys = new Set(
      context.testKeys.map(key => (key === 'autofocus' ? 'camera_main' : key))
    );
    for (const lensKey of lensKeys) {
      const testLenses = lenses.filter(({ testKey }) => testKey === lensKey);
      run.verdicts[lensKey] = await checkLenses(run, testLenses);
    }
    const mainLenses = lenses.filter(({ testKey }) => testKey === 'camera_main');
    const unmeasuredFocus: Verdict =
      context.signal.aborted && mainLenses.length > 0
        ? addDemonstration(run, { status: 'inconclusive' }, mainLenses)
        : { status: 'blocked', reason: 'needs_main_camera' };
    return { autofocus: unmeasuredFocus, ...run.verdicts };
  },
};
