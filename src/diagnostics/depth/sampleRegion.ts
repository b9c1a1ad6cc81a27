import type { Bounds, DepthFrame } from '@/services/depth/depthServices';

import { computeShare } from './statistics';
import { SIGNAL_LIMITS } from './thresholds';

export interface Region {
  shape: 'rectangle' | 'ellipse';
  bounds: Bounds;
}

/** One pixel for each cell of a square grid over the frame that lies inside a region. */
export interface RegionSamples {
  cellIndexes: Uint16Array;
  /** Parallel to `cellIndexes`; 0 where the sensor measured nothing. */
  depthsMm: Uint16Array;
  signalShare: number;
  /** The standard deviation of the noise, as a share of the distance. */
  noiseShare: number;
}

/** The largest residuals are the edges of objects, not noise. */
const KEPT_RESIDUAL_SHARE = 0.7;

/** The mean of the smallest 70% of |a − 2b + c| for independent standard normal a, b and c. */
const UNIT_NOISE_RESIDUAL = 1.16;

/** Android sensors can give good depth their lowest confidence, so only LiDAR's is read. */
export function getReliableConfidence(frame: DepthFrame): Uint8Array | null {
  return frame.kind === 'lidar' ? frame.confidence : null;
}

function estimateNoise(residuals: Float32Array): number {
  const keptCount = Math.floor(residuals.length * KEPT_RESIDUAL_SHARE);
  residuals.sort();
  let sum = 0;
  for (let index = 0; index < keptCount; index += 1) sum += residuals[index] ?? 0;
  return computeShare(sum, keptCount) / UNIT_NOISE_RESIDUAL;
}

/** The cells whose centres lie within `radius` of `center`. The end is exclusive. */
function getCellRange(center: number, radius: number, gridSize: number) {
  return {
    start: Math.max(0, Math.round((center - radius) * gridSize)),
    end: Math.min(gridSize, Math.round((center + radius) * gridSize)),
  };
}

function getColumnRange({ shape, bounds }: Region, row: number, gridSize: number) {
  const offsetY = (((row + 0.5) / gridSize - bounds.y) / bounds.height) * 2 - 1;
  const widthShare = shape === 'ellipse' ? Math.sqrt(Math.max(0, 1 - offsetY ** 2)) : 1;
  return getCellRange(bounds.x + bounds.width / 2, (bounds.width / 2) * widthShare, gridSize);
}

export function sampleRegion(frame: DepthFrame, region: Region, gridSize: number): RegionSamples {
  const { width, height, depthMm } = frame;
  const { minCoverageConfidence, minSignalConfidence } = SIGNAL_LIMITS;
  const confidence = getReliableConfidence(frame);
  const cellIndexes = new Uint16Array(gridSize * gridSize);
  const depthsMm = new Uint16Array(cellIndexes.length);
  const residuals = new Float32Array(cellIndexes.length);
  let sampleCount = 0;
  let signalCount = 0;
  let residualCount = 0;

  const radiusY = region.bounds.height / 2;
  const rows = getCellRange(region.bounds.y + radiusY, radiusY, gridSize);
  for (let row = rows.start; row < rows.end; row += 1) {
    const rowOffset = Math.floor(((row + 0.5) * height) / gridSize) * width;
    const { start, end } = getColumnRange(region, row, gridSize);
    // Rows alternate between horizontal and vertical neighbours, so that stripes count as noise.
    const neighborOffset = row % 2 === 0 ? 1 : width;
    for (let column = start; column < end; column += 1, sampleCount += 1) {
      cellIndexes[sampleCount] = row * gridSize + column;
      const pixelIndex = rowOffset + ((((column + 0.5) * width) / gridSize) | 0);
      const centerMm = depthMm[pixelIndex] ?? 0;
      const level = confidence?.[pixelIndex] ?? minSignalConfidence;
      if (centerMm === 0 || level < minCoverageConfidence) continue;
      depthsMm[sampleCount] = centerMm;
      if (level >= minSignalConfidence) signalCount += 1;

      const previousMm = depthMm[pixelIndex - neighborOffset] ?? 0;
      const nextMm = depthMm[pixelIndex + neighborOffset] ?? 0;
      if (previousMm === 0 || nextMm === 0) continue;
      // The second difference cancels the slope of the surface.
      const residual = (previousMm + nextMm) / centerMm - 2;
      residuals[residualCount] = residual < 0 ? -residual : residual;
      residualCount += 1;
    }
  }

  return {
    cellIndexes: cellIndexes.subarray(0, sampleCount),
    depthsMm: depthsMm.subarray(0, sampleCount),
    signalShare: computeShare(signalCount, sampleCount),
    noiseShare: estimateNoise(residuals.subarray(0, residualCount)),
  };
}
