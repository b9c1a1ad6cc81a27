import type { DepthCameraSide, DepthFrame, DepthReading } from '@/services/depth/depthServices';
import type { Services } from '@/services/services';
import { waitForDuration } from '@/utils/async';

import { LIVE_LIMITS } from './thresholds';

export type StreamEnd = 'complete' | 'aborted' | Exclude<DepthReading['state'], 'running'>;

/**
 * Opens the camera and passes each new frame to `isComplete` until it returns true. While frames
 * are overdue it passes null at the same rate. The camera is closed when the promise settles.
 */
export async function streamFrames(
  { depthCamera, lifecycle }: Services,
  side: DepthCameraSide,
  signal: AbortSignal,
  isComplete: (frame: DepthFrame | null) => boolean
): Promise<StreamEnd> {
  if (!lifecycle.isForeground()) return 'interrupted';
  // Timers stop in the background, so only this event can release the camera there.
  const backgroundController = new AbortController();
  const unsubscribe = lifecycle.subscribeToForeground(isForeground => {
    if (!isForeground) backgroundController.abort();
  });
  const streamSignal = AbortSignal.any([signal, backgroundController.signal]);

  try {
    await depthCamera.startCapture(side);
    let lastFrameTimeMs = Date.now();
    while (!streamSignal.aborted) {
      const pollTimeMs = Date.now();
      const { state, frame } = await depthCamera.readFrame();
      if (state !== 'running') return state;
      if (frame !== null) lastFrameTimeMs = pollTimeMs;
      const isOverdue = pollTimeMs - lastFrameTimeMs > LIVE_LIMITS.maxFrameGapMs;
      if ((frame !== null || isOverdue) && isComplete(frame)) return 'complete';
      await waitForDuration(LIVE_LIMITS.pollIntervalMs, streamSignal);
    }
    return signal.aborted ? 'aborted' : 'interrupted';
  } finally {
    unsubscribe();
    await depthCamera.stopCapture();
  }
}
