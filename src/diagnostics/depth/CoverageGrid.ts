import type { RegionSamples } from './sampleRegion';
import { COVERAGE_LIMITS } from './thresholds';

const { minStreak, maxAgeMs, minAreaFraction } = COVERAGE_LIMITS;

/**
 * Which cells of the sensor have measured within the last `maxAgeMs`. Holes in the scene move
 * across the grid; a dead zone does not.
 */
export class CoverageGrid {
  /** Consecutive frames with a measurement, up to `minStreak`. */
  private readonly streaks: Uint8Array;
  /** A cell is covered while `timeMs` is below its expiry time. */
  private readonly expiryTimesMs: Uint32Array;
  private timeMs = 0;

  constructor(private readonly gridSize: number) {
    this.streaks = new Uint8Array(gridSize * gridSize);
    this.expiryTimesMs = new Uint32Array(gridSize * gridSize);
  }

  addSamples({ cellIndexes, depthsMm }: RegionSamples, timeMs: number): void {
    const { streaks, expiryTimesMs } = this;
    this.timeMs = timeMs;
    const sampleCount = cellIndexes.length;
    for (let index = 0; index < sampleCount; index += 1) {
      const cellIndex = cellIndexes[index] ?? 0;
      const streak = depthsMm[index] === 0 ? 0 : (streaks[cellIndex] ?? 0) + 1;
      if (streak <= minStreak) streaks[cellIndex] = streak;
      if (streak >= minStreak) expiryTimesMs[cellIndex] = timeMs + maxAgeMs;
    }
  }

  isCovered(cellIndex: number): boolean {
    return this.timeMs < (this.expiryTimesMs[cellIndex] ?? 0);
  }

  /** The fraction of `cellIndexes` in large areas without coverage that reach `innerCellIndexes`. */
  computeBlindFraction(cellIndexes: readonly number[], innerCellIndexes = cellIndexes): number {
    const { expiryTimesMs, timeMs } = this;
    const mask = new Uint8Array(expiryTimesMs.length);
    for (const cellIndex of cellIndexes) {
      if ((expiryTimesMs[cellIndex] ?? 0) <= timeMs) mask[cellIndex] = 1;
    }

    let blindFraction = 0;
    for (const cellIndex of innerCellIndexes) {
      if (mask[cellIndex] === 0) continue;
      const areaFraction = this.clearArea(mask, cellIndex) / cellIndexes.length;
      if (areaFraction >= minAreaFraction) blindFraction += areaFraction;
    }
    return blindFraction;
  }

  /** Clears the area of `mask` that is connected to `startIndex`, and returns its cell count. */
  private clearArea(mask: Uint8Array, startIndex: number): number {
    const { gridSize } = this;
    const area = [startIndex];
    mask[startIndex] = 0;
    for (const cellIndex of area) {
      const column = cellIndex % gridSize;
      const leftIndex = column === 0 ? cellIndex : cellIndex - 1;
      const rightIndex = column === gridSize - 1 ? cellIndex : cellIndex + 1;
      // Corners connect too: the cells of a narrow slanted band touch nowhere else.
      for (let rowOffset = -gridSize; rowOffset <= gridSize; rowOffset += gridSize) {
        for (let index = leftIndex + rowOffset; index <= rightIndex + rowOffset; index += 1) {
          if (mask[index] !== 1) continue;
          mask[index] = 0;
          area.push(index);
        }
      }
    }
    return area.length;
  }
}
