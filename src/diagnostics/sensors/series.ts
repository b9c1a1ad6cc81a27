import { computeMean } from '@/utils/math';

export type Series = readonly number[];

/** The least-squares fit of `response = slope × predictor`. */
export interface Fit {
  slope: number;
  /** The fraction of the response's sum of squares that the fit accounts for. */
  explainedFraction: number;
}

function computeDotProduct(first: Series, second: Series): number {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) {
    sum += (first[index] ?? 0) * (second[index] ?? 0);
  }
  return sum;
}

export function computeRms(values: Series): number {
  return Math.sqrt(computeDotProduct(values, values) / values.length);
}

/** The maximum minus the minimum; 0 without values. */
export function computeSpan(values: Series): number {
  return values.length === 0 ? 0 : Math.max(...values) - Math.min(...values);
}

export function subtractMean(values: Series): number[] {
  const mean = computeMean(values);
  return values.map(value => value - mean);
}

export function listDifferences(values: Series): number[] {
  return values.slice(1).map((value, index) => value - (values[index] ?? value));
}

/** The mean of each run of `windowLength` values, or of all values if there are fewer. */
export function listMovingMeans(values: Series, windowLength: number): number[] {
  const length = Math.min(windowLength, values.length);
  const means: number[] = [];
  let sum = 0;
  for (let index = 0; index < values.length; index += 1) {
    sum += values[index] ?? 0;
    if (index < length - 1) continue;
    means.push(sum / length);
    sum -= values[index - length + 1] ?? 0;
  }
  return means;
}

/** The lowest RMS of any run of `windowLength` values. */
export function computeMinRms(values: Series, windowLength: number): number {
  const meanSquares = listMovingMeans(
    values.map(value => value * value),
    windowLength
  );
  // Rounding in the running sum can leave a mean just below 0.
  return Math.sqrt(Math.max(0, Math.min(...meanSquares)));
}

export function fitSlope(predictor: Series, response: Series): Fit {
  const product = computeDotProduct(predictor, response);
  if (product === 0) return { slope: 0, explainedFraction: 0 };
  const slope = product / computeDotProduct(predictor, predictor);
  return { slope, explainedFraction: (slope * product) / computeDotProduct(response, response) };
}

/** The fit of the one among `predictors` that explains most of `response`. */
export function findBestFit(predictors: readonly Series[], response: Series): Fit {
  return predictors
    .map(predictor => fitSlope(predictor, response))
    .reduce((best, fit) => (fit.explainedFraction > best.explainedFraction ? fit : best));
}
