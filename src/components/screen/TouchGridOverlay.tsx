import { useTranslation } from 'react-i18next';

import { measureGrid, type TouchGrid } from '@/diagnostics/screen/touchGrid';
import type { TouchGridInput, TouchGridProgress } from '@/diagnostics/screen/touchGridStep';

import { Button } from '../common/Button';
import { FaultButton } from '../runner/FaultButton';
import type { StepViewProps } from '../runner/stepPresentation';

import { TouchGridDrawing } from './TouchGridDrawing';
import { TouchSurface } from './TouchSurface';
import { TouchTestFrame, type ControlsPosition } from './TouchTestFrame';

/** The controls move to a finished third of the grid: they hide nothing there, and touch works. */
function findControlsPosition({ touchedCells }: TouchGrid): ControlsPosition {
  const thirdLength = Math.ceil(touchedCells.length / 3);
  if (!touchedCells.slice(0, thirdLength).includes(false)) return 'flex-start';
  if (!touchedCells.slice(thirdLength, -thirdLength).includes(false)) return 'center';
  return 'flex-end';
}

export function TouchGridOverlay({
  state,
  progress: grid,
  sendInput,
  sendTap,
}: StepViewProps<TouchGridProgress, TouchGridInput>) {
  const { t } = useTranslation();
  if (grid === null) return null;
  const actions = {
    filling: (
      <Button
        variant="link"
        label={t('screen.touchGrid.deadArea')}
        onPress={() => sendTap({ type: 'reportDeadArea' })}
      />
    ),
    finishing: (
      <FaultButton
        variant="link"
        title={t('screen.touchGrid.deadAreaTitle', { count: measureGrid(grid).missedCellCount })}
        advice={t('screen.touchGrid.deadAreaAdvice')}
        onConfirm={() => sendTap({ type: 'confirmDeadArea' })}
      />
    ),
    handsOff: null,
  };
  return (
    <TouchTestFrame
      state={state}
      controlsPosition={findControlsPosition(grid)}
      action={actions[grid.stage]}
    >
      <TouchSurface
        label={t('screen.touchGrid.surface')}
        onTouches={points => sendInput({ type: 'touches', points })}
        onRotate={() => sendInput({ type: 'rotate' })}
      >
        {size => <TouchGridDrawing grid={grid} isFinal={false} {...size} />}
      </TouchSurface>
    </TouchTestFrame>
  );
}
