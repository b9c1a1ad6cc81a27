import type { CameraFrame } from '@/services/camera/cameraServices';
import { waitForAbort, waitForDuration } from '@/utils/async';

import type { Step, StepContext } from '../runner/step';
import type { Verdict } from '../runner/verdict';

import { pollFrames, runWithLens, runWithPreview, type CameraSession } from './cameraSession';
import { checkAutofocus } from './checkAutofocus';
import { checkPicture } from './checkPicture';
import { listLenses, type Lens } from './lenses';

const PREVIEW_DURATION_MS = 400;

const OPEN_FAILURE_PROMPTS = {
  busy: { status: 'blocked', reason: 'interrupted' },
  // Vendors keep some working lenses from apps, so a refusal alone is no evidence of a fault.
  refused: { status: 'suspect', reason: 'lens_unavailable' },
} satisfies Record<string, Verdict>;

export interface LensProgress {
  lens: Lens;
  /** The latest frames of `lens`, oldest first. */
  frames: readonly CameraFrame[];
}

type Context = StepContext<LensProgress>;

/** Puts `lens` on screen. */
function startSession(context: Context, lens: Lens, signal: AbortSignal): CameraSession {
  let frames: CameraFrame[] = [];
  context.reportProgress({ lens, frames });
  const showFrame = (frame: CameraFrame) => {
    frames = [...frames.slice(-1), frame];
    context.reportProgress({ lens, frames });
  };
  return { services: context.services, signal, showFrame };
}

/** Shows the prompt for a bad picture, and goes on until the picture passes or the user answers. */
async function testLens(context: Context, lens: Lens): Promise<Verdict> {
  const session = startSession(context, lens, context.getTestSignal(lens.testKey));
  const result = await runWithLens(session, lens.id, async () => {
    for (;;) {
      const verdict = await checkPicture(session);
      const isStopped =
        session.signal.aborted || (await session.services.cameraProbe.wasInterrupted());
      if (verdict.status !== 'suspect' || isStopped) return verdict;
      context.reportVerdict(lens.testKey, { ...verdict, isLive: true });
    }
  });
  if (typeof result === 'string') return OPEN_FAILURE_PROMPTS[result];

  if (result.status === 'pass' && lens.previewTarget !== null && !session.signal.aborted) {
    await runWithPreview(session, lens.previewTarget, () =>
      waitForDuration(PREVIEW_DURATION_MS, session.signal)
    );
  }
  return result;
}

/** A test that covers several lenses passes only when each of them does. */
async function testLenses(context: Context, lenses: readonly Lens[]): Promise<Verdict> {
  let verdict: Verdict = OPEN_FAILURE_PROMPTS.refused;
  for (const lens of lenses) {
    verdict = await testLens(context, lens);
    if (verdict.status !== 'pass') break;
  }
  return verdict;
}

async function testAutofocus(context: Context, mainLens: Lens | undefined): Promise<Verdict> {
  const mainResult = context.getResults().camera_main;
  if (mainLens === undefined || (mainResult !== undefined && mainResult.outcome !== 'pass')) {
    return { status: 'skipped', reason: 'needs_main_camera' };
  }
  const session = startSession(context, mainLens, context.getTestSignal('autofocus'));
  const result = await runWithLens(session, mainLens.id, async (): Promise<Verdict> => {
    if ((await checkPicture(session)).status !== 'pass') {
      return { status: 'blocked', reason: 'needs_main_camera' };
    }
    const verdict = await checkAutofocus(session);
    context.reportVerdict('autofocus', verdict);
    await pollFrames(session, Infinity, () => false);
    return verdict;
  });
  return typeof result === 'string' ? OPEN_FAILURE_PROMPTS[result] : result;
}

async function testCameras(context: Context): Promise<void> {
  const lenses = await listLenses(context.services.cameraProbe);
  const selectLenses = (key: string) => lenses.filter(({ testKey }) => testKey === key);
  for (const testKey of context.testKeys) {
    const verdict = await (testKey === 'autofocus'
      ? testAutofocus(context, selectLenses('camera_main')[0])
      : testLenses(context, selectLenses(testKey)));
    context.reportVerdict(testKey, verdict);
    await waitForAbort(context.getTestSignal(testKey));
    if (context.signal.aborted) return;
  }
}

export const rearLensesStep: Step<LensProgress> = {
  id: 'rearLenses',
  stage: 'look',
  isSequential: true,
  getInstruction: () => 'lookAround',
  runProcedure: testCameras,
};

export const frontLensStep: Step<LensProgress> = {
  id: 'frontLens',
  stage: 'face',
  getInstruction: () => 'faceScreen',
  runProcedure: testCameras,
};
