import { EVIDENCE_LIMITS } from './thresholds';

/** 0 when `total` is 0. */
export function computeShare(count: number, total: number): number {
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

/** One figure of each of the most recent usable frames. */
export class RollingWindow {
  private readonly values: number[] = [];

  addValue(value: number): void {
    this.values.push(value);
    if (this.values.length > EVIDENCE_LIMITS.windowFrameCount) this.values.shift();
  }

  getMedian(): number {
    return getQuantile(new Float64Array(this.values).sort(), 0.5);
  }

  isFrequently(isDefective: (value: number) => boolean): boolean {
    return this.getShare(isDefective) > EVIDENCE_LIMITS.maxDefectiveShare;
  }

  isPermanently(isDefective: (value: number) => boolean): boolean {
    return this.getShare(isDefective) >= EVIDENCE_LIMITS.minPermanentShare;
  }

  private getShare(isCounted: (value: number) => boolean): number {
    return computeShare(this.values.filter(isCounted).length, this.values.length);
  }
}
