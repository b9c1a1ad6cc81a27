import { CAMERA_LIMITS, isAdverseReason } from '@probewise/core';

import { observeUntil, runInScope, waitForAbort } from '@/utils/async';

import type { Verdict } from '../runner/verdict';

import { analyzeFrame, measureSharpness, type LumaFrame } from './analyzeFrame';
import { OPEN_FAILURE_PROMPTS, type CameraSession } from './CameraSession';
import type { Lens } from './lenses';

const FOCUS_LOCK_TIMEOUT_MS = 3000;

/** Long enough for the exposure to settle. */
const SCENE_TIMEOUT_MS = 2500;

/** The lens's travel, and the frames that were already in the camera's pipeline. */
const LENS_SETTLING_MS = 240;

/** Resolves to the lens position at the focus lock, or to null without one. */
function lockFocus(session: CameraSession, testSignal: AbortSignal): Promise<number | null> {
  const { cameraProbe } = session.context.services;
  return runInScope(testSignal, async signal => {
    const focusLock = observeUntil(cameraProbe.subscribeToFocusLock, signal, () => true);
    await cameraProbe.startAutofocus();
    const timeout = session.pollFrames(signal, FOCUS_LOCK_TIMEOUT_MS);
    return (await Promise.race([focusLock, timeout.then(() => null)]))?.lensPosition ?? null;
  });
}

/**
 * A stuck actuator still reports a lock, so the picture must blur when the lens moves away. It must
 * also recover when the lens returns, which a change of scene would not do.
 */
async function measureFocus(
  session: CameraSession,
  lens: Lens,
  signal: AbortSignal
): Promise<Verdict> {
  const readSharpnessAt = async (lensPosition: number) => {
    await session.context.services.cameraProbe.setLensPosition(lensPosition);
    await session.pollFrames(signal, LENS_SETTLING_MS);
    return session.measureNextFrame(signal, measureSharpness);
  };
  const focusedPosition = await lockFocus(session, signal);
  if (focusedPosition === null) {
    return { status: 'question', reason: 'focus_not_locked', measured: { isFocusLocked: false } };
  }
  const initialSharpness = await session.measureNextFrame(signal, measureSharpness);
  const defocusedSharpness = await readSharpnessAt(focusedPosition < 0.5 ? 1 : 0);
  const restoredSharpness = await readSharpnessAt(focusedPosition);

  const ratio = Math.min(initialSharpness, restoredSharpness) / defocusedSharpness;
  const measured = { isFocusLocked: true, sharpnessRatio: Math.floor(10 * ratio) / 10 };
  if (ratio >= CAMERA_LIMITS.minSharpnessRatio) return { status: 'pass', measured };
  return lens.hasManualFocus && !Number.isNaN(ratio)
    ? { status: 'question', reason: 'focus_unchanged', measured }
    : { status: 'question', reason: 'focus_unmeasured', measured: { isFocusLocked: true } };
}

/** Resolves to whether a live scene has appeared. It asks for one while there is none. */
async function waitForScene(session: CameraSession, signal: AbortSignal): Promise<boolean> {
  let previousFrame: LumaFrame | null = null;
  const isLiveScene = (frame: LumaFrame) => {
    const isLive = previousFrame !== null && analyzeFrame(frame, previousFrame).problem === null;
    previousFrame = frame;
    return isLive;
  };
  if ((await session.pollFrames(signal, SCENE_TIMEOUT_MS, isLiveScene)) !== null) return true;

  const { reportVerdict, withdrawPrompt } = session.context;
  reportVerdict('autofocus', { status: 'blocked', reason: 'needs_main_camera', isLive: true });
  const frame = await session.pollFrames(signal, Infinity, isLiveScene);
  withdrawPrompt('autofocus');
  return frame !== null;
}

/** Measures the focus of the main `lens`, and asks the person after two measurements without a pass. */
export async function checkAutofocus(session: CameraSession, lens: Lens): Promise<Verdict> {
  const { getResults, getTestSignal, reportVerdict, reportProvisionalVerdict } = session.context;
  // Every fault of the picture but a spot distorts the sharpness, and would be counted twice.
  const mainReason = getResults().camera_main?.reason;
  if (isAdverseReason(mainReason) && mainReason !== 'picture_spot') {
    return { status: 'skipped', reason: 'needs_main_camera' };
  }

  const signal = getTestSignal('autofocus');
  const status = await session.openLens(lens, signal);
  if (status === 'refused') return { status: 'blocked', reason: 'needs_main_camera' };
  if (status === 'busy' || !(await waitForScene(session, signal))) return OPEN_FAILURE_PROMPTS.busy;

  const firstVerdict = await measureFocus(session, lens, signal);
  if (firstVerdict.status === 'pass' || signal.aborted) return firstVerdict;
  reportProvisionalVerdict('autofocus', firstVerdict);
  const verdict = await measureFocus(session, lens, signal);
  if (verdict.status === 'pass') return verdict;
  if (await session.wasInterrupted()) return OPEN_FAILURE_PROMPTS.busy;

  const hasOpened = await session.runWithPreview(lens, signal, () => {
    reportVerdict('autofocus', verdict);
    return waitForAbort(signal);
  });
  return hasOpened ? verdict : OPEN_FAILURE_PROMPTS.busy;
}
