import type { MotionSample, Vector } from '@/services/sensors/sensorsServices';

import { findBestFit, fitSlope, listMovingMeans, subtractMean, type Series } from '../series';
import {
  addScaled,
  AXES,
  computeCrossProduct,
  computeMagnitude,
  createAxisVector,
  scaleVector,
} from '../vector';

import {
  COMPARISON_SAMPLE_COUNT,
  HAND_ACCELERATION_G,
  MAX_SAMPLE_GAP_SEC,
  MIN_AGREEMENT_FRACTION,
  MIN_AXIS_SCALE_EXPLAINED_FRACTION,
  MIN_BIAS_EXPLAINED_FRACTION,
  SMOOTHING_SAMPLE_COUNT,
} from './thresholds';

const RADIANS_PER_DEGREE = Math.PI / 180;

export interface RotationComparison {
  /** Whether gravity moved as the gyroscope predicts, at any scale. */
  isCorrelated: boolean;
  /** The gyroscope's rates over the true ones, on all axes or on the one that is wrong. */
  rateRatio: number;
  /** The bias of one axis; 0 unless it accounts for the prediction's error. */
  biasDps: number;
}

/** The time between two accelerometer samples. */
interface Interval {
  durationSec: number;
  magnitudeG: number;
  /** The mean of gravity's unit vector, and its change. */
  direction: Vector;
  directionChange: Vector;
  rateDps: Vector;
}

function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / (computeMagnitude(vector) || 1));
}

function interpolateVector(start: Vector, end: Vector, fraction: number): Vector {
  return addScaled(start, addScaled(end, start, -1), fraction);
}

/** Leaves out the intervals in which either sensor has a gap. */
function listIntervals(accelerations: readonly MotionSample[], rates: readonly MotionSample[]) {
  let rateIndex = 1;
  return accelerations.flatMap((end, index): Interval[] => {
    const start = accelerations[index - 1];
    if (start === undefined) return [];
    const middleSec = (start.timestampSec + end.timestampSec) / 2;
    while ((rates[rateIndex]?.timestampSec ?? Infinity) < middleSec) rateIndex += 1;
    const earlierRate = rates[rateIndex - 1];
    const laterRate = rates[rateIndex];
    if (earlierRate === undefined || laterRate === undefined) return [];

    const durationSec = end.timestampSec - start.timestampSec;
    const rateGapSec = laterRate.timestampSec - earlierRate.timestampSec;
    const rateFraction = (middleSec - earlierRate.timestampSec) / rateGapSec;
    if (rateFraction < 0 || Math.max(durationSec, rateGapSec) > MAX_SAMPLE_GAP_SEC) return [];
    const startDirection = normalizeVector(start);
    const directionChange = addScaled(normalizeVector(end), startDirection, -1);
    return [
      {
        durationSec,
        magnitudeG: computeMagnitude(end),
        direction: addScaled(startDirection, directionChange, 0.5),
        directionChange,
        rateDps: interpolateVector(earlierRate, laterRate, rateFraction),
      },
    ];
  });
}

function smoothSeries(values: Series): number[] {
  return listMovingMeans(listMovingMeans(values, SMOOTHING_SAMPLE_COUNT), COMPARISON_SAMPLE_COUNT);
}

/** The accelerometer shows gravity only as far as the hand adds no acceleration, as in a knock. */
function listWeights(intervals: readonly Interval[]): number[] {
  const deviationsG = subtractMean(intervals.map(({ magnitudeG }) => magnitudeG)).map(Math.abs);
  return smoothSeries(deviationsG).map(deviationG => 1 / (HAND_ACCELERATION_G + deviationG));
}

/** Compares the movement of gravity's direction `g` with the prediction `g × ω` from the rates `ω`. */
export function compareRotation(
  accelerations: readonly MotionSample[],
  rates: readonly MotionSample[]
): RotationComparison {
  const intervals = listIntervals(accelerations, rates);
  const weights = listWeights(intervals);
  const joinAxes = (vectors: readonly Vector[]) =>
    AXES.flatMap(axis =>
      smoothSeries(vectors.map(vector => vector[axis])).map(
        (value, index) => value * (weights[index] ?? 0)
      )
    );
  const predictChanges = (getRateDps: (interval: Interval) => Vector) =>
    joinAxes(
      intervals.map(interval => {
        const changeDps = computeCrossProduct(interval.direction, getRateDps(interval));
        return scaleVector(changeDps, RADIANS_PER_DEGREE * interval.durationSec);
      })
    );

  const observed = joinAxes(intervals.map(({ directionChange }) => directionChange));
  const predicted = predictChanges(({ rateDps }) => rateDps);
  const errors = predicted.map((value, index) => value - (observed[index] ?? 0));
  const overallFit = fitSlope(predicted, observed);
  const axisFit = findBestFit(
    AXES.map(axis => predictChanges(({ rateDps }) => createAxisVector(axis, rateDps[axis]))),
    errors
  );
  const biasFit = findBestFit(
    AXES.map(axis => predictChanges(() => createAxisVector(axis, 1))),
    errors
  );

  const isOneAxisWrong =
    axisFit.explainedFraction >=
    Math.max(
      MIN_AXIS_SCALE_EXPLAINED_FRACTION,
      biasFit.explainedFraction,
      fitSlope(predicted, errors).explainedFraction
    );
  return {
    isCorrelated: overallFit.explainedFraction >= MIN_AGREEMENT_FRACTION,
    rateRatio: 1 / (isOneAxisWrong ? 1 - axisFit.slope : overallFit.slope),
    biasDps: biasFit.explainedFraction >= MIN_BIAS_EXPLAINED_FRACTION ? Math.abs(biasFit.slope) : 0,
  };
}
