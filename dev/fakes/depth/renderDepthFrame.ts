import type { Bounds, DepthFrame, DepthSensorKind } from '@/services/depth/depthServices';

import { createRandom, type Random } from '../../random';

import type { DepthScene, SceneCamera } from './depthScene';

export interface SensorModel {
  kind: DepthSensorKind;
  width: number;
  height: number;
}

const FOCAL_LENGTH_FRACTION = 0.82;
const NOISE_FRACTIONS: Record<DepthSensorKind, number> = {
  lidar: 0.001,
  tof: 0.004,
  truedepth: 0.0013,
};
const TOF_MARGIN_FRACTION = 0.04;

/** Beyond this, a LiDAR has low confidence and a time-of-flight sensor no reading. */
const MAX_RANGE_MM = 5000;

/** A time-of-flight pixel whose noise exceeds this many standard deviations gives no reading. */
const TOF_DROPOUT_DEVIATION = 1.9;

/** A step of this fraction of the distance between two pixels lowers a LiDAR's confidence. */
const EDGE_STEP_FRACTION = 0.1;

/** Drawn once, because fresh Gaussian values would cost more than the scene. */
const NOISE_TABLE = Float32Array.from({ length: 32_749 }, createRandom(7).nextGaussian);

function computeConfidence(depthMm: Uint16Array): Uint8Array {
  return new Uint8Array(depthMm.length).map((_, index) => {
    if ((depthMm[index] ?? 0) > MAX_RANGE_MM) return 0;
    const stepFraction = (depthMm[index + 1] ?? 0) / (depthMm[index] ?? 1) - 1;
    return stepFraction > EDGE_STEP_FRACTION || stepFraction < -EDGE_STEP_FRACTION ? 1 : 2;
  });
}

function projectFaceBox({ faceBox }: DepthScene, { width, height }: SensorModel): Bounds | null {
  if (faceBox === undefined) return null;
  const scaleY = (FOCAL_LENGTH_FRACTION * width) / height;
  return {
    x: 0.5 + (faceBox.centerY - faceBox.size / 2) * FOCAL_LENGTH_FRACTION,
    y: 0.5 - (faceBox.centerX + faceBox.size / 2) * scaleY,
    width: faceBox.size * FOCAL_LENGTH_FRACTION,
    height: faceBox.size * scaleY,
  };
}

/** The sensor lies on its side: its x is the upright camera's down, and its y that camera's left. */
function convertToPose({ position, right, down, forward }: SceneCamera): number[] {
  const rows = ([0, 1, 2] as const).map(axis => [
    down[axis],
    -right[axis],
    forward[axis],
    position[axis] / 1000,
  ]);
  return [...rows.flat(), 0, 0, 0, 1];
}

/** What a healthy sensor delivers. As in a real phone, it is mounted on its side. */
export function renderDepthFrame(
  sensor: SensorModel,
  scene: DepthScene,
  timestampMs: number,
  random: Random
): DepthFrame {
  const { kind, width, height } = sensor;
  const focalLengthPx = FOCAL_LENGTH_FRACTION * width;
  const marginPx = kind === 'tof' ? Math.round(TOF_MARGIN_FRACTION * height) : 0;
  const noiseOffset = Math.floor(random.nextUniform() * NOISE_TABLE.length);
  const noiseFraction = NOISE_FRACTIONS[kind];

  const depthMm = new Uint16Array(width * height);
  for (let row = marginPx; row < height - marginPx; row += 1) {
    const slopeX = (height / 2 - row - 0.5) / focalLengthPx;
    for (let column = marginPx; column < width - marginPx; column += 1) {
      const index = row * width + column;
      const deviation = NOISE_TABLE[(noiseOffset + index) % NOISE_TABLE.length] ?? 0;
      if (kind === 'tof' && deviation > TOF_DROPOUT_DEVIATION) continue;
      const slopeY = (column + 0.5 - width / 2) / focalLengthPx;
      const trueDepthMm = scene.traceRay(slopeX, slopeY);
      if (kind === 'tof' && trueDepthMm > MAX_RANGE_MM) continue;
      depthMm[index] = trueDepthMm * (1 + noiseFraction * deviation);
    }
  }
  return {
    ...sensor,
    timestampMs,
    depthMm,
    confidence: kind === 'lidar' ? computeConfidence(depthMm) : null,
    rotationDegrees: 90,
    focalLengthPx,
    faceBounds: kind === 'truedepth' ? projectFaceBox(scene, sensor) : null,
    pose: kind === 'lidar' && scene.camera !== undefined ? convertToPose(scene.camera) : null,
    hasAbsoluteScale: true,
  };
}
