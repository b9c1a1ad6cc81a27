import type { Measured } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import type { TouchGrid } from '@/diagnostics/screen/touchGrid';
import { spacing } from '@/theme';

import { Stage } from '../common/Stage';
import type { StepViewProps } from '../runner/stepPresentation';

import { TouchGridDrawing } from './TouchGridDrawing';

interface TouchMapProps {
  grid: TouchGrid;
}

/** The finished grid in miniature, with the missed cells marked. */
function TouchMap({ grid }: TouchMapProps) {
  const { t } = useTranslation();
  const total = grid.touchedCells.length;
  const missed = grid.touchedCells.filter(isTouched => !isTouched).length;
  const rowCount = total / grid.columnCount;
  return (
    <Stage label={t('screen.touchGrid.map', { missed, total })} minHeight={240}>
      {({ width, height }) => {
        const cellSize = Math.min(
          (width - spacing.xl) / grid.columnCount,
          (height - spacing.xl) / rowCount
        );
        return (
          <TouchGridDrawing
            grid={grid}
            isFinal
            width={cellSize * grid.columnCount}
            height={cellSize * rowCount}
          />
        );
      }}
    </Stage>
  );
}

export function TouchGridView({ state, progress }: StepViewProps<TouchGrid>) {
  const isCovered = state.phase.kind === 'measuring';
  return progress === null || isCovered ? null : <TouchMap grid={progress} />;
}

export function TouchResultDrawing({
  measured: { columnCount, touchedCellMap },
}: {
  measured: Measured;
}) {
  if (columnCount === undefined || touchedCellMap === undefined) return null;
  const touchedCells = Array.from(touchedCellMap, flag => flag === '1');
  return <TouchMap grid={{ columnCount, touchedCells }} />;
}
