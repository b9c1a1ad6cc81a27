import type { CloudPoint, PointCloud } from './pointCloud';

/** The length of one cloud unit in the paths, whose origin is the cloud's centre. */
export const CLOUD_RADIUS = 500;

export const CLOUD_DISPLAY_MS = 2000;

const LIFT_END_PROGRESS = 0.3;
const MAX_YAW_RADIANS = 0.5;
const VIEWER_DISTANCE = 6;

/**
 * SVG path data for each band of `cloud`. As `progress` goes from 0 to 1, the flat picture lifts
 * into three dimensions, turns to one side and then to the other.
 */
export function projectPointCloud(cloud: PointCloud, progress: number): string[] {
  const flatWeight = (1 - Math.min(1, progress / LIFT_END_PROGRESS)) ** 2;
  const liftWeight = 1 - flatWeight;
  const yaw = MAX_YAW_RADIANS * Math.sin(progress * 1.5 * Math.PI);
  const [sine, cosine] = [Math.sin(yaw), Math.cos(yaw)];

  const formatDot = (point: CloudPoint) => {
    const x = point.flatX * flatWeight + point.x * liftWeight;
    const y = point.flatY * flatWeight + point.y * liftWeight;
    const z = point.z * liftWeight;
    const scale = (CLOUD_RADIUS * VIEWER_DISTANCE) / (VIEWER_DISTANCE + z * cosine - x * sine);
    return `M${((x * cosine + z * sine) * scale) | 0} ${(y * scale) | 0}h.1`;
  };
  return cloud.map(points => points.map(formatDot).join(''));
}
