import { CAMERA_LIMITS } from '@probewise/core';

import { observeUntil, runInScope } from '@/utils/async';

import type { Verdict } from '../runner/verdict';

import { measureSharpness } from './analyzeFrame';
import { pollFrames, type CameraSession } from './cameraSession';

const FOCUS_LOCK_TIMEOUT_MS = 3000;
const FRAME_TIMEOUT_MS = 500;

/** The lens's travel, and the frames that were already in the camera's pipeline. */
const LENS_SETTLING_MS = 240;

/** Resolves to the lens position at the focus lock, or to null without one. */
function lockFocus(session: CameraSession): Promise<number | null> {
  const { cameraProbe } = session.services;
  return runInScope(session.signal, async signal => {
    const focusLock = observeUntil(cameraProbe.subscribeToFocusLock, signal, () => true);
    await cameraProbe.startAutofocus();
    const timeout = pollFrames({ ...session, signal }, FOCUS_LOCK_TIMEOUT_MS, () => false);
    return (await Promise.race([focusLock, timeout.then(() => null)]))?.lensPosition ?? null;
  });
}

/** NaN when no frame arrives. */
async function readSharpness(session: CameraSession): Promise<number> {
  const frame = await pollFrames(session, FRAME_TIMEOUT_MS, () => true);
  return frame === null ? NaN : measureSharpness(frame);
}

async function readSharpnessAt(session: CameraSession, lensPosition: number): Promise<number> {
  await session.services.cameraProbe.setLensPosition(lensPosition);
  await pollFrames(session, LENS_SETTLING_MS, () => false);
  return readSharpness(session);
}

/**
 * A stuck actuator still reports a lock, so the picture must blur when the lens moves away. It must
 * also recover when the lens returns, which a change of scene would not do.
 */
export async function checkAutofocus(session: CameraSession): Promise<Verdict> {
  const focusedPosition = await lockFocus(session);
  if (focusedPosition === null) {
    return {
      status: 'question',
      reason: 'focus_not_locked',
      measured: { isFocusLocked: false },
    };
  }
  const initialSharpness = await readSharpness(session);
  const defocusedSharpness = await readSharpnessAt(session, focusedPosition < 0.5 ? 1 : 0);
  const restoredSharpness = await readSharpnessAt(session, focusedPosition);

  const ratio = Math.min(initialSharpness, restoredSharpness) / defocusedSharpness;
  if (Number.isNaN(ratio)) return { status: 'question', measured: { isFocusLocked: true } };
  const measured = { isFocusLocked: true, sharpnessRatio: Math.floor(10 * ratio) / 10 };
  if (ratio >= CAMERA_LIMITS.minSharpnessRatio) return { status: 'pass', measured };
  return { status: 'question', reason: 'focus_unchanged', measured };
}
