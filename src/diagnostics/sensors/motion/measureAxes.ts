import type { MotionSample } from '@/services/sensors/sensorsServices';

import {
  computeMinRms,
  computeSpan,
  listDifferences,
  listMovingMeans,
  type Series,
} from '../series';
import { AXES } from '../vector';

import {
  MAX_DEAD_SPAN_FRACTION,
  MIN_SPAN_TO_NOISE_RATIO,
  MIN_SAMPLE_COUNT,
  MIN_STUCK_SAMPLE_COUNT,
  MIN_WIDE_SPAN_RATIO,
  SAMPLES_PER_SECOND,
  SMOOTHING_SAMPLE_COUNT,
  type AxisLimits,
} from './thresholds';

/** The second differences of white noise have this many times its standard deviation. */
const SECOND_DIFFERENCE_GAIN = Math.sqrt(6);

export interface AxesMeasurement {
  /** For each axis, the fraction of `minSpan` that it has covered, at most 1. Noise covers none. */
  spanFractions: number[];
  /** The axes that have covered `minSpan`. */
  respondingCount: number;
  /** The axes without any signal, as on a device at rest. */
  flatCount: number;
  /** Whether one axis has moved so far that the other two cannot have stayed flat. */
  hasWideSpan: boolean;
  /** The axes that repeat exactly one value. */
  constantCount: number;
  /** The noise of the noisiest axis, as a multiple of `maxNoise`. */
  noiseRatio: number;
}

/** Whether `values` ever holds one value while another of `axes` covers `minSpan`. */
function hasStuckRun(values: Series, axes: readonly Series[], minSpan: number): boolean {
  let startIndex = 0;
  for (let endIndex = 1; endIndex <= values.length; endIndex += 1) {
    if (values[endIndex] === values[startIndex]) continue;
    const isStuck =
      endIndex - startIndex >= MIN_STUCK_SAMPLE_COUNT &&
      axes.some(axis => computeSpan(axis.slice(startIndex, endIndex)) >= minSpan);
    if (isStuck) return true;
    startIndex = endIndex;
  }
  return false;
}

/** Movement adds to the second differences only at times, and noise always, so the minimum counts. */
function measureNoise(values: Series): number {
  const secondDifferences = listDifferences(listDifferences(values));
  return computeMinRms(secondDifferences, SAMPLES_PER_SECOND) / SECOND_DIFFERENCE_GAIN;
}

/** Null for a sensor with too few samples to measure. */
export function measureAxes(
  samples: readonly MotionSample[],
  { minSpan, maxNoise }: AxisLimits
): AxesMeasurement | null {
  if (samples.length < MIN_SAMPLE_COUNT) return null;
  const axes = AXES.map(axis => samples.map(sample => sample[axis]));
  const noises = axes.map(measureNoise);
  const spanRatios = axes.map((values, index) => {
    const span = computeSpan(listMovingMeans(values, SMOOTHING_SAMPLE_COUNT));
    const isNoise = span < MIN_SPAN_TO_NOISE_RATIO * (noises[index] ?? 0);
    return isNoise || hasStuckRun(values, axes, minSpan) ? 0 : span / minSpan;
  });
  const spanFractions = spanRatios.map(ratio => Math.min(1, ratio));
  return {
    spanFractions,
    respondingCount: spanFractions.filter(fraction => fraction === 1).length,
    flatCount: spanFractions.filter(fraction => fraction <= MAX_DEAD_SPAN_FRACTION).length,
    hasWideSpan: Math.max(...spanRatios) >= MIN_WIDE_SPAN_RATIO,
    constantCount: axes.filter(values => computeSpan(values) === 0).length,
    noiseRatio: Math.max(...noises) / maxNoise,
  };
}
