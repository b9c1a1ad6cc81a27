import type { DepthFrame } from '@/services/depth/depthServices';

import { listCellCenters } from './frameGeometry';
import { DISTANCE_LIMITS, SIGNAL_LIMITS } from './thresholds';

/** A LiDAR frame that can be compared with another. */
export type TrackedFrame = DepthFrame & {
  [Field in 'pose' | 'confidence' | 'focalLengthPx']: NonNullable<DepthFrame[Field]>;
};

/** A measured depth is the true one times `scale` at the frame's centre, and `scale + bow` at a corner. */
export interface Distortion {
  scale: number;
  bow: number;
}

type Vector = readonly [x: number, y: number, z: number];

/** A sample of the source frame. At depth d it lies at d × (x, y, z), in the target camera's axes. */
interface Ray {
  x: number;
  y: number;
  z: number;
  depthMm: number;
  /** The squared distance from the source frame's centre, in pixels. */
  radiusSquared: number;
}

const { sampleColumnCount, sampleRowCount, minMatchCount, maxSampleError } = DISTANCE_LIMITS;
const { minConfidence } = SIGNAL_LIMITS;
const SAMPLE_COLUMNS = listCellCenters(sampleColumnCount);
const SAMPLE_ROWS = listCellCenters(sampleRowCount);
const TRANSLATION_COLUMN = 3;

export function isTracked(frame: DepthFrame): frame is TrackedFrame {
  return frame.pose !== null && frame.confidence !== null && frame.focalLengthPx !== null;
}

function getPoseColumn({ pose }: TrackedFrame, column: number): Vector {
  return [pose[column] ?? 0, pose[4 + column] ?? 0, pose[8 + column] ?? 0];
}

/** Expresses a vector in world axes in the axes of `frame`'s camera. */
function rotateToCamera(frame: TrackedFrame, [x, y, z]: Vector): Vector {
  const projectOntoAxis = (column: number) => {
    const axis = getPoseColumn(frame, column);
    return x * axis[0] + y * axis[1] + z * axis[2];
  };
  return [projectOntoAxis(0), projectOntoAxis(1), projectOntoAxis(2)];
}

/** The position of `source`'s camera as `target`'s camera sees it. */
function computeOffsetMm(source: TrackedFrame, target: TrackedFrame): Vector {
  const [x, y, z] = getPoseColumn(source, TRANSLATION_COLUMN);
  const [originX, originY, originZ] = getPoseColumn(target, TRANSLATION_COLUMN);
  return rotateToCamera(target, [1000 * (x - originX), 1000 * (y - originY), 1000 * (z - originZ)]);
}

export function computeBaselineMm(source: TrackedFrame, target: TrackedFrame): number {
  return Math.hypot(...computeOffsetMm(source, target));
}

function listRays(source: TrackedFrame, target: TrackedFrame): Ray[] {
  const { width, height, focalLengthPx, depthMm, confidence } = source;
  const right = rotateToCamera(target, getPoseColumn(source, 0));
  const down = rotateToCamera(target, getPoseColumn(source, 1));
  const forward = rotateToCamera(target, getPoseColumn(source, 2));
  const columns = SAMPLE_COLUMNS.map(position => Math.floor(position * width));
  const rows = SAMPLE_ROWS.map(position => Math.floor(position * height));

  const rays: Ray[] = [];
  for (const row of rows) {
    const y = row + 0.5 - height / 2;
    for (const column of columns) {
      const pixelIndex = row * width + column;
      if ((confidence[pixelIndex] ?? 0) < minConfidence) continue;
      const x = column + 0.5 - width / 2;
      rays.push({
        x: (x * right[0] + y * down[0]) / focalLengthPx + forward[0],
        y: (x * right[1] + y * down[1]) / focalLengthPx + forward[1],
        z: (x * right[2] + y * down[2]) / focalLengthPx + forward[2],
        depthMm: depthMm[pixelIndex] ?? 0,
        radiusSquared: x * x + y * y,
      });
    }
  }
  return rays;
}

function measureError(
  rays: Ray[],
  [offsetX, offsetY, offsetZ]: Vector,
  target: TrackedFrame,
  { scale, bow }: Distortion
): number | null {
  const { width, height, focalLengthPx, depthMm, confidence } = target;
  const centerX = width / 2;
  const centerY = height / 2;
  const bowPerSquarePx = bow / (centerX ** 2 + centerY ** 2);

  let errorSum = 0;
  let matchCount = 0;
  for (const ray of rays) {
    const sourceMm = ray.depthMm / (scale + bowPerSquarePx * ray.radiusSquared);
    const expectedMm = ray.z * sourceMm + offsetZ;
    const pxPerMm = focalLengthPx / expectedMm;
    const x = (ray.x * sourceMm + offsetX) * pxPerMm;
    const y = (ray.y * sourceMm + offsetY) * pxPerMm;
    const isInView = expectedMm > 0 && x > -centerX && x < centerX && y > -centerY && y < centerY;
    if (!isInView) continue;

    const pixelIndex = ((y + centerY) | 0) * width + ((x + centerX) | 0);
    if ((confidence[pixelIndex] ?? 0) < minConfidence) continue;
    const targetMm = (depthMm[pixelIndex] ?? 0) / (scale + bowPerSquarePx * (x * x + y * y));
    const error =
      (targetMm > expectedMm ? targetMm - expectedMm : expectedMm - targetMm) / expectedMm;
    errorSum += error < maxSampleError ? error : maxSampleError;
    matchCount += 1;
  }
  return matchCount < minMatchCount ? null : errorSum / matchCount;
}

/**
 * Moves samples of `source` into `target`'s camera, with each of `distortions` removed from both
 * frames in turn. An error is the mean relative difference in depth, or null when fewer than
 * `minMatchCount` samples are in view. Both frames must have the same size.
 */
export function measureReprojectionErrors(
  source: TrackedFrame,
  target: TrackedFrame,
  distortions: readonly Distortion[]
): (number | null)[] {
  const rays = listRays(source, target);
  const offsetMm = computeOffsetMm(source, target);
  return distortions.map(distortion => measureError(rays, offsetMm, target, distortion));
}
