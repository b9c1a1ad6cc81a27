import type { DepthCameraSide, DepthReading } from '@/services/depth/depthServices';
import type { Services } from '@/services/services';
import { waitForDuration } from '@/utils/async';

import { LIVE_LIMITS } from './thresholds';

export type StreamEnd = 'abandoned' | 'aborted' | Exclude<DepthReading['state'], 'running'>;

export interface StreamSource {
  side: DepthCameraSide;
  formatIndex: number;
}

/**
 * Opens the camera and passes each reading that has a frame to `handleReading`, until `signal`
 * aborts or `handleReading` returns true to abandon the stream. While frames are overdue it passes
 * the empty readings too. The camera is closed when the promise settles.
 */
export async function streamFrames(
  { depthCamera, lifecycle, crashReporter }: Services,
  { side, formatIndex }: StreamSource,
  signal: AbortSignal,
  handleReading: (reading: DepthReading, elapsedMs: number) => boolean
): Promise<StreamEnd> {
  if (signal.aborted) return 'aborted';
  if (!lifecycle.isForeground()) return 'interrupted';
  // Timers stop in the background, so only this event can release the camera there.
  const backgroundController = new AbortController();
  const unsubscribe = lifecycle.subscribeToForeground(isForeground => {
    if (!isForeground) backgroundController.abort();
  });
  const streamSignal = AbortSignal.any([signal, backgroundController.signal]);

  try {
    await depthCamera.startCapture(side, formatIndex);
    const startTimeMs = Date.now();
    let lastFrameMs = 0;
    while (!streamSignal.aborted) {
      const elapsedMs = Date.now() - startTimeMs;
      const reading = await depthCamera.readFrame();
      if (reading.error !== null) crashReporter.reportError(reading.error, `${side} depth camera`);
      if (reading.state !== 'running') return reading.state;
      if (reading.frame !== null) lastFrameMs = elapsedMs;
      const isOverdue = elapsedMs - lastFrameMs > LIVE_LIMITS.maxFrameGapMs;
      if ((reading.frame !== null || isOverdue) && handleReading(reading, elapsedMs))
        return 'abandoned';
      await waitForDuration(LIVE_LIMITS.pollIntervalMs, streamSignal);
    }
    return backgroundController.signal.aborted ? 'interrupted' : 'aborted';
  } finally {
    unsubscribe();
    await depthCamera.stopCapture();
  }
}
