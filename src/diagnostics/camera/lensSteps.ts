import type { TestKey } from '@probewise/core';

import type { InstructionId } from '@/i18n/en/instructions';
import { waitForAbort, waitForDuration } from '@/utils/async';

import type { Step } from '../runner/step';
import type { Verdict } from '../runner/verdict';

import {
  CameraSession,
  OPEN_FAILURE_PROMPTS,
  type LensContext,
  type LensProgress,
} from './CameraSession';
import { checkAutofocus } from './checkAutofocus';
import { checkFlash } from './checkFlash';
import { checkPicture } from './checkPicture';
import { listLenses, type Lens } from './lenses';

/** How long a lens that is tested by itself shows its full preview after a pass. */
const PREVIEW_DURATION_MS = 1500;

function selectInstruction(testKeys: readonly TestKey[]): InstructionId {
  if (testKeys.includes('camera_front')) return 'faceScreen';
  const needsSweep = testKeys.some(testKey => testKey !== 'autofocus' && testKey !== 'flash');
  return needsSweep ? 'lookAround' : 'aimAtDetail';
}

/** A test that covers several lenses passes only when each of them does. */
async function testLenses(session: CameraSession, lenses: readonly Lens[]): Promise<Verdict> {
  const { context } = session;
  const isSingleTest = context.testKeys.length + Object.keys(context.getResults()).length === 1;
  let verdict: Verdict = OPEN_FAILURE_PROMPTS.refused;
  for (const lens of lenses) {
    verdict = await checkPicture(session, lens);
    session.updateProgress({ finding: undefined });
    if (verdict.status !== 'pass') break;
    context.withdrawPrompt(lens.testKey);
    // Replaces this lens's earlier findings, which a skip would otherwise keep.
    const isLastLens = lens === lenses.at(-1);
    context.reportProvisionalVerdict(lens.testKey, isLastLens ? verdict : { status: 'skipped' });
    if (!isSingleTest) continue;
    const signal = context.getTestSignal(lens.testKey);
    await session.runWithPreview(lens, signal, () => waitForDuration(PREVIEW_DURATION_MS, signal));
  }
  return verdict;
}

async function runTest(
  session: CameraSession,
  lenses: readonly Lens[],
  testKey: TestKey
): Promise<Verdict> {
  const selectLenses = (key: TestKey) => lenses.filter(lens => lens.testKey === key);
  if (testKey !== 'autofocus' && testKey !== 'flash') {
    return testLenses(session, selectLenses(testKey));
  }
  const [mainLens] = selectLenses('camera_main');
  if (mainLens === undefined) return { status: 'skipped', reason: 'needs_main_camera' };
  return testKey === 'flash' ? checkFlash(session, mainLens) : checkAutofocus(session, mainLens);
}

async function testCameras(context: LensContext): Promise<void> {
  const session = new CameraSession(context);
  const lenses = await listLenses(context.services.cameraProbe);
  try {
    for (const testKey of context.testKeys) {
      const signal = context.getTestSignal(testKey);
      if (signal.aborted) continue;
      // Replaces a hint about the previous lens.
      context.showInstruction(selectInstruction(context.testKeys));
      context.reportVerdict(testKey, await runTest(session, lenses, testKey));
      await waitForAbort(signal);
    }
  } finally {
    await session.closeLens();
  }
}

export const rearLensesStep: Step<LensProgress> = {
  id: 'rearLenses',
  stage: 'look',
  isSequential: true,
  getInstruction: selectInstruction,
  runProcedure: testCameras,
};

export const frontLensStep: Step<LensProgress> = {
  id: 'frontLens',
  stage: 'face',
  getInstruction: selectInstruction,
  runProcedure: testCameras,
};
