import type { Reason } from '@probewise/core';

import type { Verdict } from '../runner/verdict';

import { analyzeFrame, type FrameAnalysis } from './analyzeFrame';
import { pollFrames, type CameraSession } from './cameraSession';

const REQUIRED_FRAME_COUNT = 3;

/** Long enough for the exposure to settle. */
const PICTURE_TIMEOUT_MS = 2500;

function selectPictureReason({ isDark, hasDetail }: FrameAnalysis): Reason {
  if (isDark) return 'picture_black';
  return hasDetail ? 'picture_frozen' : 'picture_flat';
}

/** Passes the open lens on consecutive frames that show detail and differ from the one before. */
export async function checkPicture(session: CameraSession): Promise<Verdict> {
  const analyses: FrameAnalysis[] = [];
  let previousLuma: Uint8Array | undefined;
  let liveFrameCount = 0;
  const lastFrame = await pollFrames(session, PICTURE_TIMEOUT_MS, frame => {
    const analysis = analyzeFrame(frame);
    const hasChanged = previousLuma?.some((value, index) => value !== frame.luma[index]) === true;
    liveFrameCount = hasChanged && analysis.hasDetail && !analysis.isDark ? liveFrameCount + 1 : 0;
    previousLuma = frame.luma;
    analyses.push(analysis);
    return liveFrameCount >= REQUIRED_FRAME_COUNT;
  });

  const analysis = analyses.at(-1);
  if (analysis === undefined) {
    return { status: 'suspect', reason: 'picture_missing', measured: { pictureCount: 0 } };
  }
  const measured = {
    pictureCount: analyses.length,
    pictureBrightnessPercent: Math.round((100 * analysis.brightness) / 255),
    pictureDetail: Math.floor(10 * analysis.detail) / 10,
  };
  if (lastFrame !== null) return { status: 'pass', measured };
  return { status: 'suspect', reason: selectPictureReason(analysis), measured };
}
