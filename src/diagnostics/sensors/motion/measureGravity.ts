import type { Vector } from '@/services/sensors/sensorsServices';
import { computeMean } from '@/utils/math';

import { computeRms, listMovingMeans, subtractMean } from '../series';
import { computeMagnitude } from '../vector';

import { MAX_SLOW_DEVIATION_FRACTION, SAMPLES_PER_SECOND } from './thresholds';

export interface GravityMeasurement {
  meanG: number;
  /** Whether the hand adds little acceleration of its own. */
  isGestureSlow: boolean;
  /** The standard deviation of the magnitude, smoothed over 1 s so that the hand's part cancels. */
  deviationG: number;
}

export function measureGravity(samples: readonly Vector[]): GravityMeasurement {
  const magnitudes = samples.map(computeMagnitude);
  const meanG = computeMean(magnitudes);
  return {
    meanG,
    isGestureSlow: computeRms(subtractMean(magnitudes)) <= MAX_SLOW_DEVIATION_FRACTION * meanG,
    deviationG: computeRms(subtractMean(listMovingMeans(magnitudes, SAMPLES_PER_SECOND))),
  };
}
