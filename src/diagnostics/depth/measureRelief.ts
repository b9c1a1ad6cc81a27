import type { Bounds } from '@/services/depth/depthServices';

import type { RegionSamples } from './sampleRegion';
import { getQuantile } from './statistics';
import { FACE_LIMITS } from './thresholds';

interface Point {
  x: number;
  y: number;
  z: number;
}

const OUTLIER_FRACTION = 0.03;

/** The span of a standard normal distribution without `OUTLIER_FRACTION` at each end. */
const UNIT_NOISE_SPAN = 3.76;

/** The middle of the face. `z` is the depth in millimetres. */
function listCorePoints(samples: RegionSamples, bounds: Bounds, distanceMm: number): Point[] {
  const { cellIndexes, depthsMm } = samples;
  const { gridSize, innerExtent, maxSurfaceOffsetFraction } = FACE_LIMITS;
  const centerColumn = (bounds.x + bounds.width / 2) * gridSize - 0.5;
  const centerRow = (bounds.y + bounds.height / 2) * gridSize - 0.5;
  const radiusX = (bounds.width / 2) * gridSize * innerExtent;
  const radiusY = (bounds.height / 2) * gridSize * innerExtent;
  const nearMm = distanceMm * (1 - maxSurfaceOffsetFraction);
  const farMm = distanceMm * (1 + maxSurfaceOffsetFraction);
  const sampleCount = cellIndexes.length;

  const points: Point[] = [];
  for (let index = 0; index < sampleCount; index += 1) {
    const depthMm = depthsMm[index] ?? 0;
    if (depthMm < nearMm || depthMm > farMm) continue;
    const cellIndex = cellIndexes[index] ?? 0;
    const column = cellIndex % gridSize;
    const x = (column - centerColumn) / radiusX;
    const y = ((cellIndex - column) / gridSize - centerRow) / radiusY;
    if (x * x + y * y <= 1) points.push({ x, y, z: depthMm });
  }
  return points;
}

/** The slopes of the least-squares plane through `points`; null when they span no plane. */
function fitPlane(points: Point[]) {
  let [sumX, sumY, sumZ, sumXX, sumXY, sumYY, sumXZ, sumYZ] = [0, 0, 0, 0, 0, 0, 0, 0];
  for (const { x, y, z } of points) {
    sumX += x;
    sumY += y;
    sumZ += z;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
    sumXZ += x * z;
    sumYZ += y * z;
  }
  const count = points.length;
  const varianceX = sumXX - (sumX * sumX) / count;
  const varianceY = sumYY - (sumY * sumY) / count;
  const covarianceXY = sumXY - (sumX * sumY) / count;
  const covarianceXZ = sumXZ - (sumX * sumZ) / count;
  const covarianceYZ = sumYZ - (sumY * sumZ) / count;
  const determinant = varianceX * varianceY - covarianceXY ** 2;
  if (count < 3 || determinant <= 0) return null;
  return {
    slopeX: (covarianceXZ * varianceY - covarianceYZ * covarianceXY) / determinant,
    slopeY: (covarianceYZ * varianceX - covarianceXZ * covarianceXY) / determinant,
  };
}

function measureResidualSpanMm(points: Point[]): number {
  const plane = fitPlane(points);
  if (plane === null) return 0;

  const { slopeX, slopeY } = plane;
  const offsetsMm = new Float32Array(points.map(({ x, y, z }) => z - slopeX * x - slopeY * y));
  offsetsMm.sort();
  return getQuantile(offsetsMm, 1 - OUTLIER_FRACTION) - getQuantile(offsetsMm, OUTLIER_FRACTION);
}

/** How far the face departs from its best-fitting plane, beyond what noise accounts for. */
export function measureReliefMm(
  samples: RegionSamples,
  bounds: Bounds,
  distanceMm: number
): number {
  const points = listCorePoints(samples, bounds, distanceMm);
  // Under perspective a real plane is linear in inverse depth. A ramp in depth is no face either.
  const inversePoints = points.map(({ x, y, z }) => ({ x, y, z: (distanceMm * distanceMm) / z }));
  const spanMm = Math.min(measureResidualSpanMm(inversePoints), measureResidualSpanMm(points));
  const noiseSpanMm = UNIT_NOISE_SPAN * samples.noiseFraction * distanceMm;
  return Math.sqrt(Math.max(0, spanMm ** 2 - noiseSpanMm ** 2));
}
