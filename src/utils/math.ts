export function roundToTenth(value: number, round = Math.round): number {
  return round(value * 10) / 10;
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** `fraction` is from 0 to below 1. Returns 0 when `values` is empty. */
export function computeQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float64Array.from(values).sort()[Math.floor(fraction * values.length)] ?? 0;
}
