import { LIVE_LIMITS } from '@/diagnostics/depth/thresholds';
import type { DepthFrame, DepthSensorKind } from '@/services/depth/depthServices';

import { createRandom } from '../../random';

import type { DepthScene } from './depthScene';
import { renderDepthFrame } from './renderDepthFrame';

/** Full-size frames from a healthy sensor, at the rate of the live test. */
export function renderDepthStream(
  kind: DepthSensorKind,
  createScene: (timeSec: number) => DepthScene,
  frameCount: number
): DepthFrame[] {
  const random = createRandom(1);
  const sensor = { kind, width: 160, height: 120 };
  return Array.from({ length: frameCount }, (_, index) => {
    const timestampMs = index * LIVE_LIMITS.pollIntervalMs;
    return renderDepthFrame(sensor, createScene(timestampMs / 1000), timestampMs, random);
  });
}
