import type { Bounds, DepthFrame, DepthSensorKind } from '@/services/depth/depthServices';

import { createRandom, type Random } from '../../random';

import type { DepthScene } from './depthScenes';

export interface SensorModel {
  kind: DepthSensorKind;
  width: number;
  height: number;
}

const FOCAL_LENGTH_SHARE = 0.82;
const NOISE_SHARES: Record<DepthSensorKind, number> = {
  lidar: 0.001,
  tof: 0.004,
  truedepth: 0.0013,
};
const TOF_MARGIN_SHARE = 0.04;

/** A time-of-flight pixel whose noise exceeds this many standard deviations gives no reading. */
const TOF_DROPOUT_DEVIATION = 1.9;

/** A step of this share of the distance between two pixels lowers a LiDAR's confidence. */
const EDGE_STEP_SHARE = 0.1;

/** Drawn once, because fresh Gaussian values would cost more than the scene. */
const NOISE_TABLE = Float32Array.from({ length: 32_749 }, createRandom(7).nextGaussian);

function computeConfidence(depthMm: Uint16Array): Uint8Array {
  return new Uint8Array(depthMm.length).map((_, index) => {
    const stepShare = (depthMm[index + 1] ?? 0) / (depthMm[index] ?? 1) - 1;
    return stepShare > EDGE_STEP_SHARE || stepShare < -EDGE_STEP_SHARE ? 1 : 2;
  });
}

function projectFaceBox({ faceBox }: DepthScene, { width, height }: SensorModel): Bounds | null {
  if (faceBox === undefined) return null;
  const scaleY = (FOCAL_LENGTH_SHARE * width) / height;
  return {
    x: 0.5 + (faceBox.centerY - faceBox.height / 2) * FOCAL_LENGTH_SHARE,
    y: 0.5 - (faceBox.centerX + faceBox.width / 2) * scaleY,
    width: faceBox.height * FOCAL_LENGTH_SHARE,
    height: faceBox.width * scaleY,
  };
}

/** What a healthy sensor delivers. As in a real phone, it is mounted on its side. */
export function renderDepthFrame(
  sensor: SensorModel,
  scene: DepthScene,
  timestampMs: number,
  random: Random
): DepthFrame {
  const { kind, width, height } = sensor;
  const focalLengthPx = FOCAL_LENGTH_SHARE * width;
  const marginPx = kind === 'tof' ? Math.round(TOF_MARGIN_SHARE * height) : 0;
  const noiseOffset = Math.floor(random.nextUniform() * NOISE_TABLE.length);
  const noiseShare = NOISE_SHARES[kind];

  const depthMm = new Uint16Array(width * height);
  for (let row = marginPx; row < height - marginPx; row += 1) {
    const slopeX = (height / 2 - row - 0.5) / focalLengthPx;
    for (let column = marginPx; column < width - marginPx; column += 1) {
      const index = row * width + column;
      const deviation = NOISE_TABLE[(noiseOffset + index) % NOISE_TABLE.length] ?? 0;
      if (kind === 'tof' && deviation > TOF_DROPOUT_DEVIATION) continue;
      const slopeY = (column + 0.5 - width / 2) / focalLengthPx;
      depthMm[index] = scene.traceRay(slopeX, slopeY) * (1 + noiseShare * deviation);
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
  };
}
