import type { RegionSamples } from './sampleRegion';
import { computeShare } from './statistics';
import { SIGNAL_LIMITS } from './thresholds';

const { minCoverageStreak, minBlindSpotShare } = SIGNAL_LIMITS;

/**
 * Which cells of the sensor have ever measured. Holes in the scene move across the grid and fill
 * in; a dead zone does not.
 */
export class CoverageGrid {
  /** Consecutive frames with a measurement. A cell that reaches `minCoverageStreak` keeps it. */
  private readonly streaks: Uint8Array;
  private regionCellCount = 0;
  private unmeasuredCells: number[] = [];

  constructor(private readonly gridSize: number) {
    this.streaks = new Uint8Array(gridSize * gridSize);
  }

  addSamples({ cellIndexes, depthsMm }: RegionSamples): void {
    const { streaks } = this;
    const sampleCount = cellIndexes.length;
    this.regionCellCount = sampleCount;
    this.unmeasuredCells = [];
    for (let index = 0; index < sampleCount; index += 1) {
      const cellIndex = cellIndexes[index] ?? 0;
      const previousStreak = streaks[cellIndex] ?? 0;
      if (previousStreak === minCoverageStreak) continue;
      const streak = depthsMm[index] === 0 ? 0 : previousStreak + 1;
      streaks[cellIndex] = streak;
      if (streak < minCoverageStreak) this.unmeasuredCells.push(cellIndex);
    }
  }

  isCovered(cellIndex: number): boolean {
    return this.streaks[cellIndex] === minCoverageStreak;
  }

  /** The share of the newest region that lies in large connected areas without a measurement. */
  computeBlindShare(): number {
    const unvisitedCells = new Set(this.unmeasuredCells);
    let blindShare = 0;
    for (const cellIndex of unvisitedCells) {
      const share = computeShare(this.removeArea(unvisitedCells, cellIndex), this.regionCellCount);
      if (share >= minBlindSpotShare) blindShare += share;
    }
    return blindShare;
  }

  /** Removes the area connected to `startIndex` from `cells`, and returns its cell count. */
  private removeArea(cells: Set<number>, startIndex: number): number {
    const { gridSize } = this;
    const area: number[] = [];
    const visitCell = (cellIndex: number) => {
      if (cells.delete(cellIndex)) area.push(cellIndex);
    };
    visitCell(startIndex);
    for (const cellIndex of area) {
      const column = cellIndex % gridSize;
      // Corners connect too: the cells of a narrow slanted band touch nowhere else.
      for (const middleIndex of [cellIndex - gridSize, cellIndex, cellIndex + gridSize]) {
        if (column > 0) visitCell(middleIndex - 1);
        visitCell(middleIndex);
        if (column < gridSize - 1) visitCell(middleIndex + 1);
      }
    }
    return area.length;
  }
}
