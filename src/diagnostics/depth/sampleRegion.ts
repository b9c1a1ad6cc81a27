import type { Bounds, DepthFrame } from '@/services/depth/depthServices';

import { listCellCenters, mapUprightPositions } from './frameGeometry';
import { computeFraction } from './statistics';
import { SIGNAL_LIMITS } from './thresholds';

export interface Region {
  shape: 'rectangle' | 'ellipse';
  bounds: Bounds;
}

/** One pixel for each cell of a square grid over the frame that lies inside a region. */
export interface RegionSamples {
  cellIndexes: number[];
  /** Parallel to `cellIndexes`; 0 where the sensor measured nothing. */
  depthsMm: Uint16Array;
  signalFraction: number;
  /** The standard deviation of the noise, as a fraction of the distance. */
  noiseFraction: number;
}

/** The largest residuals are the edges of objects, not noise. */
const KEPT_RESIDUAL_FRACTION = 0.7;

/** The mean of the smallest 70% of |a − 2b + c| for independent standard normal a, b and c. */
const UNIT_NOISE_RESIDUAL = 1.16;

/** Android sensors can give good depth their lowest confidence, so only LiDAR's is read. */
export function getReliableConfidence(frame: DepthFrame): Uint8Array | null {
  return frame.kind === 'lidar' ? frame.confidence : null;
}

function estimateNoise(residuals: Float32Array): number {
  const keptCount = Math.floor(residuals.length * KEPT_RESIDUAL_FRACTION);
  residuals.sort();
  let sum = 0;
  for (let index = 0; index < keptCount; index += 1) sum += residuals[index] ?? 0;
  return computeFraction(sum, keptCount) / UNIT_NOISE_RESIDUAL;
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
  const widthFraction = shape === 'ellipse' ? Math.sqrt(Math.max(0, 1 - offsetY ** 2)) : 1;
  return getCellRange(bounds.x + bounds.width / 2, (bounds.width / 2) * widthFraction, gridSize);
}

/** The row-major indexes of the grid cells whose centres lie inside `region`. */
export function listRegionCells(region: Region, gridSize: number): number[] {
  const radiusY = region.bounds.height / 2;
  const rows = getCellRange(region.bounds.y + radiusY, radiusY, gridSize);
  const cellIndexes: number[] = [];
  for (let row = rows.start; row < rows.end; row += 1) {
    const { start, end } = getColumnRange(region, row, gridSize);
    for (let column = start; column < end; column += 1) cellIndexes.push(row * gridSize + column);
  }
  return cellIndexes;
}

export function sampleRegion(frame: DepthFrame, region: Region, gridSize: number): RegionSamples {
  const { width, height, depthMm } = frame;
  const { minConfidence } = SIGNAL_LIMITS;
  const confidence = getReliableConfidence(frame);
  const centers = listCellCenters(gridSize);
  const { columnOffsets, rowOffsets } = mapUprightPositions(
    { width, height, rotationDegrees: 0 },
    centers,
    centers
  );
  const cellIndexes = listRegionCells(region, gridSize);
  const sampleCount = cellIndexes.length;
  const depthsMm = new Uint16Array(sampleCount);
  const residuals = new Float32Array(sampleCount);
  let signalCount = 0;
  let residualCount = 0;

  for (let index = 0; index < sampleCount; index += 1) {
    const cellIndex = cellIndexes[index] ?? 0;
    const column = cellIndex % gridSize;
    const row = (cellIndex - column) / gridSize;
    const pixelIndex = (rowOffsets[row] ?? 0) + (columnOffsets[column] ?? 0);
    const centerMm = depthMm[pixelIndex] ?? 0;
    if (centerMm === 0 || (confidence?.[pixelIndex] ?? minConfidence) < minConfidence) continue;
    depthsMm[index] = centerMm;
    signalCount += 1;

    // Rows alternate between horizontal and vertical neighbours, so that stripes count as noise.
    const neighborOffset = row % 2 === 0 ? 1 : width;
    const previousMm = depthMm[pixelIndex - neighborOffset] ?? 0;
    const nextMm = depthMm[pixelIndex + neighborOffset] ?? 0;
    if (previousMm === 0 || nextMm === 0) continue;
    // The second difference cancels the slope of the surface.
    const residual = (previousMm + nextMm) / centerMm - 2;
    residuals[residualCount] = residual < 0 ? -residual : residual;
    residualCount += 1;
  }

  return {
    cellIndexes,
    depthsMm,
    signalFraction: computeFraction(signalCount, sampleCount),
    noiseFraction: estimateNoise(residuals.subarray(0, residualCount)),
  };
}
