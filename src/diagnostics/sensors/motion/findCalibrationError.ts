import { SENSOR_LIMITS, type Measured } from '@probewise/core';

import type { Vector } from '@/services/sensors/sensorsServices';

import { computeRms, fitSlope, listMovingMeans } from '../series';
import { addScaled, AXES, computeMagnitude, createAxisVector, mapAxes } from '../vector';

import { MAX_CORRECTED_ERROR_RATIO, SAMPLES_PER_SECOND } from './thresholds';

const OFFSET_ITERATION_COUNT = 3;
const AXIS_SCALE_FACTORS = [0.5, 2];

export interface CalibrationError {
  reason: 'accelerometer_offset' | 'accelerometer_scale';
  measured?: Measured;
  /** The accelerations with the error removed. */
  correctedSamples: Vector[];
}

/** The magnitude minus 1 g, smoothed over 1 s. */
function listGravityErrors(samples: readonly Vector[]): number[] {
  const errorsG = samples.map(sample => computeMagnitude(sample) - 1);
  return listMovingMeans(errorsG, SAMPLES_PER_SECOND);
}

/** Fits the centre of a sphere of radius 1 g by coordinate descent. Empty for an allowed offset. */
function listOffsetCandidates(samples: readonly Vector[]): CalibrationError[] {
  const offset = mapAxes(() => 0);
  let correctedSamples = [...samples];
  for (let iteration = 0; iteration < OFFSET_ITERATION_COUNT; iteration += 1) {
    for (const axis of AXES) {
      const cosines = correctedSamples.map(
        sample => sample[axis] / (computeMagnitude(sample) || 1)
      );
      const errorsG = listGravityErrors(correctedSamples);
      offset[axis] += fitSlope(listMovingMeans(cosines, SAMPLES_PER_SECOND), errorsG).slope;
      correctedSamples = samples.map(sample => addScaled(sample, offset, -1));
    }
  }
  const accelerometerOffsetG = Number(computeMagnitude(offset).toFixed(2));
  return accelerometerOffsetG > SENSOR_LIMITS.maxOffsetG
    ? [{ reason: 'accelerometer_offset', measured: { accelerometerOffsetG }, correctedSamples }]
    : [];
}

function listScaleCandidates(samples: readonly Vector[]): CalibrationError[] {
  return AXES.flatMap(axis =>
    AXIS_SCALE_FACTORS.map(factor => ({
      reason: 'accelerometer_scale',
      correctedSamples: samples.map(sample =>
        addScaled(sample, createAxisVector(axis, sample[axis]), factor - 1)
      ),
    }))
  );
}

/** An error of the accelerometer whose removal brings the magnitude clearly nearer to 1 g. */
export function findCalibrationError(samples: readonly Vector[]): CalibrationError | undefined {
  const maxErrorG = MAX_CORRECTED_ERROR_RATIO * computeRms(listGravityErrors(samples));
  return [...listOffsetCandidates(samples), ...listScaleCandidates(samples)].find(
    ({ correctedSamples }) => computeRms(listGravityErrors(correctedSamples)) < maxErrorG
  );
}
