import { EVIDENCE_LIMITS } from './thresholds';

/** 0 when `total` is 0. */
export function computeFraction(count: number, total: number): number {
  return total === 0 ? 0 : count / total;
}

/** 0 when `sortedValues` is empty. */
export function getQuantile(sortedValues: ArrayLike<number>, fraction: number): number {
  return sortedValues[Math.round(fraction * (sortedValues.length - 1))] ?? 0;
}

/** The non-zero values of `depthsMm`, in ascending order. */
export function sortMeasuredDepths(depthsMm: Uint16Array): Uint16Array {
  const sortedDepthsMm = depthsMm.slice().sort();
  return sortedDepthsMm.subarray(sortedDepthsMm.lastIndexOf(0) + 1);
}

/** One metric of each of the most recent usable frames. An empty window gives 0. */
export class RollingWindow {
  private readonly values: number[] = [];

  addValue(value: number): void {
    this.values.push(value);
    if (this.values.length > EVIDENCE_LIMITS.windowFrameCount) this.values.shift();
  }

  /** The lowest value, apart from `maxDefectiveFraction` of the window. */
  getLow(): number {
    return this.getQuantile(EVIDENCE_LIMITS.maxDefectiveFraction);
  }

  /** The highest value, apart from `maxDefectiveFraction` of the window. */
  getHigh(): number {
    return this.getQuantile(1 - EVIDENCE_LIMITS.maxDefectiveFraction);
  }

  private getQuantile(fraction: number): number {
    return getQuantile(new Float64Array(this.values).sort(), fraction);
  }
}
