import type { MotionSample, Vector } from '@/services/sensors/sensorsServices';

import {
  computeMean,
  computeRms,
  fitSlope,
  listMovingMeans,
  subtractMean,
  type Series,
} from '../series';
import { addScaled, AXES, computeMagnitude, createAxisVector } from '../vector';

import {
  MAX_CORRECTED_ERROR_RATIO,
  SAMPLES_PER_SECOND,
  SMOOTHING_SAMPLE_COUNT,
} from './thresholds';

export interface GravityMeasurement {
  meanG: number;
  /** The standard deviation of the magnitude, which includes the hand's acceleration. */
  rawDeviationG: number;
  /** The same after smoothing over 1 s, in which a slow gesture's acceleration cancels. */
  smoothedDeviationG: number;
  /** The offset of one axis; 0 unless removing it brings the magnitude clearly nearer to 1 g. */
  offsetG: number;
}

function listSmoothedDeviations(values: Series): number[] {
  return subtractMean(listMovingMeans(values, SAMPLES_PER_SECOND));
}

function measureGravityError(vectors: readonly Vector[]): number {
  const errorsG = vectors.map(vector => computeMagnitude(vector) - 1);
  return computeRms(listMovingMeans(errorsG, SMOOTHING_SAMPLE_COUNT));
}

/** An offset changes the magnitude by its own size times the cosine between its axis and gravity. */
function estimateOffset(samples: readonly MotionSample[], deviationsG: Series): number {
  const maxErrorG = MAX_CORRECTED_ERROR_RATIO * measureGravityError(samples);
  const offsetsG = AXES.map(axis => {
    const cosines = samples.map(sample => sample[axis] / (computeMagnitude(sample) || 1));
    const offsetG = fitSlope(listSmoothedDeviations(cosines), deviationsG).slope;
    const offset = createAxisVector(axis, offsetG);
    const errorG = measureGravityError(samples.map(sample => addScaled(sample, offset, -1)));
    return errorG <= maxErrorG ? Math.abs(offsetG) : 0;
  });
  return Math.max(...offsetsG);
}

export function measureGravity(samples: readonly MotionSample[]): GravityMeasurement {
  const magnitudes = samples.map(computeMagnitude);
  const deviationsG = listSmoothedDeviations(magnitudes);
  return {
    meanG: computeMean(magnitudes),
    rawDeviationG: computeRms(subtractMean(magnitudes)),
    smoothedDeviationG: computeRms(deviationsG),
    offsetG: estimateOffset(samples, deviationsG),
  };
}
