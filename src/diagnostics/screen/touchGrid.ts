import type { Measured } from '@probewise/core';

import type { TouchPoint } from './touches';

export interface TouchGrid {
  columnCount: number;
  /** Row-major; true once a touch was reported inside the cell. */
  touchedCells: readonly boolean[];
}

/** About 9 mm a cell on a phone. The tablet's grid is square, to suit both orientations. */
const PHONE_GRID = { columnCount: 7, rowCount: 14 };
const TABLET_GRID = { columnCount: 14, rowCount: 14 };

export function createEmptyGrid(isTablet: boolean): TouchGrid {
  const { columnCount, rowCount } = isTablet ? TABLET_GRID : PHONE_GRID;
  return { columnCount, touchedCells: new Array<boolean>(columnCount * rowCount).fill(false) };
}

/** Only reported points fill cells: joining them with lines would paint over a dead strip. */
export function applyTouches(grid: TouchGrid, points: readonly TouchPoint[]): TouchGrid {
  const { columnCount, touchedCells } = grid;
  const rowCount = touchedCells.length / columnCount;
  const newIndexes = points
    .filter(({ x, y }) => x >= 0 && x < 1 && y >= 0 && y < 1)
    .map(({ x, y }) => Math.floor(y * rowCount) * columnCount + Math.floor(x * columnCount))
    .filter(index => touchedCells[index] === false);
  if (newIndexes.length === 0) return grid;
  return {
    columnCount,
    touchedCells: touchedCells.map((isTouched, index) => isTouched || newIndexes.includes(index)),
  };
}

export function measureGrid({ columnCount, touchedCells }: TouchGrid) {
  const missedCellCount = touchedCells.filter(isTouched => !isTouched).length;
  const counts = { cellCount: touchedCells.length, missedCellCount } satisfies Measured;
  if (missedCellCount === 0) return counts;
  const touchedCellMap = touchedCells.map(Number).join('');
  return { ...counts, columnCount, touchedCellMap } satisfies Measured;
}
