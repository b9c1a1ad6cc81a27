export function roundToTenth(value: number, round = Math.round): number {
  return round(value * 10) / 10;
}

export function computeMean(values: readonly number[] | Float64Array): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum / values.length;
}

/** `fraction` is from 0 to below 1. Returns 0 when `values` is empty. */
export function computeQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float64Array.from(values).sort()[Math.floor(fraction * values.length)] ?? 0;
}
