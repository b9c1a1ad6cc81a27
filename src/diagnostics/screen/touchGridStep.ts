import { observeUntil } from '@/utils/async';

import type { Step } from '../runner/step';

/** A touch, as fractions of the touch surface's width and height. */
export interface TouchPoint {
  x: number;
  y: number;
}

export interface TouchGrid {
  columnCount: number;
  /** Row-major; true once a touch was reported inside the cell. */
  touchedCells: readonly boolean[];
}

export type TouchGridInput =
  | { type: 'touches'; points: readonly TouchPoint[] }
  | { type: 'rotate' }
  | { type: 'reportDeadArea' };

/** About 9 mm a cell on a phone. The tablet's grid is square, to suit both orientations. */
const PHONE_GRID = { columnCount: 7, rowCount: 14 };
const TABLET_GRID = { columnCount: 14, rowCount: 14 };

/** Only reported points fill cells: joining them with lines would paint over a dead strip. */
function applyTouches(grid: TouchGrid, points: readonly TouchPoint[]): TouchGrid {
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

function measureGrid({ columnCount, touchedCells }: TouchGrid) {
  const missedCellCount = touchedCells.filter(isTouched => !isTouched).length;
  const counts = { cellCount: touchedCells.length, missedCellCount };
  if (missedCellCount === 0) return counts;
  return { ...counts, columnCount, touchedCellMap: touchedCells.map(Number).join('') };
}

export const touchGridStep: Step<TouchGrid, TouchGridInput> = {
  id: 'touchGrid',
  testKeys: ['touch_grid'],
  async runProcedure({ services, signal, reportProgress, subscribeToInput }) {
    const { columnCount, rowCount } = services.device.info.isTablet ? TABLET_GRID : PHONE_GRID;
    const touchedCells = new Array<boolean>(columnCount * rowCount).fill(false);
    const emptyGrid: TouchGrid = { columnCount, touchedCells };
    let grid = emptyGrid;
    reportProgress(grid);

    const lastInput = await observeUntil(subscribeToInput, signal, input => {
      if (input.type === 'reportDeadArea') return true;
      // After a rotation the cells lie over other parts of the screen, so the grid starts again.
      grid = input.type === 'rotate' ? emptyGrid : applyTouches(grid, input.points);
      reportProgress(grid);
      return !grid.touchedCells.includes(false);
    });

    const measured = measureGrid(grid);
    if (lastInput === null) return { touch_grid: { status: 'inconclusive', measured } };
    if (lastInput.type === 'reportDeadArea') {
      return { touch_grid: { status: 'fail', method: 'manual', measured } };
    }
    return { touch_grid: { status: 'pass', measured } };
  },
};
