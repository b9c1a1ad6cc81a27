import type { CameraFrame, OpenStatus, PreviewTarget } from '@/services/camera/cameraServices';
import type { Services } from '@/services/services';
import { raceWithAbort, runInScope, waitForDuration } from '@/utils/async';

const FRAME_INTERVAL_MS = 40;

/** The previous holder of a camera may still be releasing it. */
const BUSY_RETRY_DELAY_MS = 500;

export interface CameraSession {
  services: Services;
  signal: AbortSignal;
  showFrame: (frame: CameraFrame) => void;
}

/** Runs `task` while the probe holds the lens. A session that is aborted first counts as `busy`. */
export async function runWithLens<Result>(
  { services: { cameraProbe }, signal }: CameraSession,
  lensId: string,
  task: () => Promise<Result>
): Promise<Result | Exclude<OpenStatus, 'opened'>> {
  const openLens = async () =>
    signal.aborted ? null : raceWithAbort(cameraProbe.openLens(lensId), signal, 0);
  try {
    let status = await openLens();
    if (status === 'busy')
      status = await waitForDuration(BUSY_RETRY_DELAY_MS, signal).then(openLens);
    if (status !== 'opened') return status ?? 'busy';
    const result = await task();
    return (await cameraProbe.wasInterrupted()) ? 'busy' : result;
  } finally {
    await cameraProbe.closeLens();
  }
}

/** Runs `task` while the live preview is open. Resolves to false when it did not open. */
export async function runWithPreview(
  { services: { cameraPreview }, signal }: Omit<CameraSession, 'showFrame'>,
  target: PreviewTarget,
  task: () => Promise<void>
): Promise<boolean> {
  try {
    const isOpen = await runInScope(signal, scopeSignal =>
      cameraPreview.openPreview(target, scopeSignal)
    );
    if (!isOpen) return false;
    await task();
    return true;
  } finally {
    await cameraPreview.closePreview();
  }
}

/**
 * Shows each new frame until `isComplete` accepts one. Resolves to null after `timeoutMs`, or when
 * the system takes the lens away.
 */
export async function pollFrames(
  { services, signal, showFrame }: CameraSession,
  timeoutMs: number,
  isComplete: (frame: CameraFrame) => boolean
): Promise<CameraFrame | null> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!signal.aborted && Date.now() < deadlineMs) {
    const frame = await services.cameraProbe.readFrame();
    if (frame !== null) {
      showFrame(frame);
      if (isComplete(frame)) return frame;
    } else if (await services.cameraProbe.wasInterrupted()) {
      return null;
    }
    await waitForDuration(FRAME_INTERVAL_MS, signal);
  }
  return null;
}
