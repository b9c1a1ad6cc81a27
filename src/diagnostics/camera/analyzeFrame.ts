import { CAMERA_LIMITS } from '@probewise/core';

import type { CameraFrame } from '@/services/camera/cameraServices';

type LumaFrame = Pick<CameraFrame, 'luma' | 'width' | 'height'>;

/** Static from a broken sensor averages out within each block; a scene does not. */
const MIN_BLOCK_VARIANCE_SHARE = 0.2;

const BLOCK_COLUMN_COUNT = 16;

export interface FrameAnalysis {
  isDark: boolean;
  hasDetail: boolean;
  brightness: number;
  detail: number;
}

function computeMoments(values: Uint8Array | Float64Array) {
  let sum = 0;
  let squareSum = 0;
  for (const value of values) {
    sum += value;
    squareSum += value * value;
  }
  const mean = sum / values.length;
  return { mean, variance: squareSum / values.length - mean * mean };
}

function computeBlockMeans({ luma, width, height }: LumaFrame): Float64Array {
  const blockSize = Math.floor(width / BLOCK_COLUMN_COUNT);
  const blockCount = BLOCK_COLUMN_COUNT * Math.floor(height / blockSize);
  return new Float64Array(blockCount).map((_, index) => {
    const left = (index % BLOCK_COLUMN_COUNT) * blockSize;
    const top = Math.floor(index / BLOCK_COLUMN_COUNT) * blockSize;
    let sum = 0;
    for (let y = top; y < top + blockSize; y += 1) {
      for (let x = left; x < left + blockSize; x += 1) sum += luma[y * width + x] ?? 0;
    }
    return sum / blockSize ** 2;
  });
}

/** The mixed second difference, which is zero for a gradient and for a failed sensor's stripes. */
function measureDetail(blockMeans: Float64Array): number {
  const getStep = (index: number) => (blockMeans[index] ?? 0) - (blockMeans[index - 1] ?? 0);
  const differences: number[] = [];
  for (let index = BLOCK_COLUMN_COUNT; index < blockMeans.length; index += 1) {
    if (index % BLOCK_COLUMN_COUNT === 0) continue;
    differences.push((getStep(index) - getStep(index - BLOCK_COLUMN_COUNT)) / 2);
  }
  return Math.hypot(...differences) / Math.sqrt(differences.length);
}

export function analyzeFrame(frame: LumaFrame): FrameAnalysis {
  const { mean: brightness, variance } = computeMoments(frame.luma);
  const blockMeans = computeBlockMeans(frame);
  const isScene = computeMoments(blockMeans).variance >= MIN_BLOCK_VARIANCE_SHARE * variance;
  const detail = isScene ? measureDetail(blockMeans) : 0;
  return {
    isDark: brightness < (255 * CAMERA_LIMITS.minBrightnessPercent) / 100,
    hasDetail: detail >= CAMERA_LIMITS.minDetail,
    brightness,
    detail,
  };
}

/** The gradient energy relative to the brightness, so that a change of exposure leaves it alone. */
export function measureSharpness({ luma, width }: LumaFrame): number {
  let energy = 0;
  for (let index = width; index < luma.length; index += 1) {
    if (index % width === 0) continue;
    const value = luma[index] ?? 0;
    energy += (value - (luma[index - 1] ?? 0)) ** 2 + (value - (luma[index - width] ?? 0)) ** 2;
  }
  return (1 + energy / luma.length) / (1 + computeMoments(luma).mean) ** 2;
}
