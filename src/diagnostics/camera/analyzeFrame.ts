import { CAMERA_LIMITS } from '@probewise/core';

import type { CameraFrame } from '@/services/camera/cameraServices';

const { ceil, floor, min, round, sqrt } = Math;

export type LumaFrame = Pick<CameraFrame, 'luma' | 'width' | 'height'>;

const MAX_LUMA = 255;

/** Along the frame's short side. The smallest spot of interest is three cells wide. */
const CELL_COUNT = 24;

/**
 * The variance of the cell means, over that of independent pixels. A broken sensor's static gives 1;
 * in a real texture, however fine, neighbouring pixels are correlated.
 */
const MIN_CELL_VARIANCE_RATIO = 1.4;

/** A prime, so that the sampled pixels do not line up in columns. */
const VARIANCE_STRIDE = 17;

/** The mean luma of square cells, row-major. */
export interface CellGrid {
  means: Float64Array;
  columnCount: number;
  rowCount: number;
  cellSizePx: number;
}

/** A rectangle in a frame's pixels. */
export interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface FrameAnalysis {
  problem: 'picture_black' | 'picture_flat' | 'picture_frozen' | null;
  brightnessPercent: number;
  detail: number;
  blocks: CellGrid;
}

/** Uses every `stride`th value. */
function computeMoments(values: Uint8Array | Float64Array, stride = 1) {
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < values.length; index += stride) {
    const value = values[index] ?? 0;
    sum += value;
    squareSum += value * value;
  }
  const count = ceil(values.length / stride);
  return { mean: sum / count, variance: squareSum / count - (sum / count) ** 2 };
}

export function computeCellGrid({ luma, width, height }: LumaFrame, cellSizePx: number): CellGrid {
  const columnCount = floor(width / cellSizePx);
  const rowCount = floor(height / cellSizePx);
  const sums = new Uint32Array(columnCount * rowCount);
  for (let y = 0; y < rowCount * cellSizePx; y += 1) {
    const endCell = (floor(y / cellSizePx) + 1) * columnCount;
    let index = y * width;
    for (let cell = endCell - columnCount; cell < endCell; cell += 1) {
      let sum = sums[cell] ?? 0;
      for (const end = index + cellSizePx; index < end; index += 1) sum += luma[index] ?? 0;
      sums[cell] = sum;
    }
  }
  const pixelCount = cellSizePx ** 2;
  const means = new Float64Array(sums).map(sum => sum / pixelCount);
  return { means, columnCount, rowCount, cellSizePx };
}

/** The means of overlapping blocks of 2 × 2 cells. */
function computeBlockGrid({ means, columnCount, rowCount, cellSizePx }: CellGrid): CellGrid {
  const blockMeans = new Float64Array((columnCount - 1) * (rowCount - 1)).map((_, blockIndex) => {
    const index = blockIndex + floor(blockIndex / (columnCount - 1));
    const upperSum = (means[index] ?? 0) + (means[index + 1] ?? 0);
    const lowerSum = (means[index + columnCount] ?? 0) + (means[index + columnCount + 1] ?? 0);
    return (upperSum + lowerSum) / 4;
  });
  return { means: blockMeans, columnCount: columnCount - 1, rowCount: rowCount - 1, cellSizePx };
}

/**
 * The RMS of the mixed second difference between adjoining blocks, which is zero for a gradient and
 * for a failed sensor's stripes.
 */
function measureDetail({ means, columnCount, rowCount }: CellGrid): number {
  let squareSum = 0;
  for (let index = 2 * columnCount; index < means.length; index += 1) {
    if (index % columnCount < 2) continue;
    const upperIndex = index - 2 * columnCount;
    const step = (means[index] ?? 0) - (means[index - 2] ?? 0);
    const upperStep = (means[upperIndex] ?? 0) - (means[upperIndex - 2] ?? 0);
    squareSum += (step - upperStep) * (step - upperStep);
  }
  return sqrt(squareSum / ((columnCount - 2) * (rowCount - 2))) / 2;
}

/** Tells whether `frame` shows a live scene, which every other check of the picture needs. */
export function analyzeFrame(frame: LumaFrame, previousFrame: LumaFrame | null): FrameAnalysis {
  const cells = computeCellGrid(frame, round(min(frame.width, frame.height) / CELL_COUNT));
  const blocks = computeBlockGrid(cells);
  const { mean, variance: cellVariance } = computeMoments(cells.means);
  const staticVariance =
    computeMoments(frame.luma, VARIANCE_STRIDE).variance / cells.cellSizePx ** 2;
  const detail =
    cellVariance >= MIN_CELL_VARIANCE_RATIO * staticVariance ? measureDetail(blocks) : 0;
  const analysis = { brightnessPercent: (100 * mean) / MAX_LUMA, detail, blocks };

  if (analysis.brightnessPercent < CAMERA_LIMITS.minBrightnessPercent) {
    return { ...analysis, problem: 'picture_black' };
  }
  if (detail < CAMERA_LIMITS.minDetail) return { ...analysis, problem: 'picture_flat' };
  const isFrozen = previousFrame?.luma.every((value, index) => value === frame.luma[index]);
  return { ...analysis, problem: isFrozen === true ? 'picture_frozen' : null };
}

export function measureBrightnessPercent({ luma }: LumaFrame): number {
  return (100 * computeMoments(luma).mean) / MAX_LUMA;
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
