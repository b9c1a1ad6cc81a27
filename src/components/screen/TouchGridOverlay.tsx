import { useTranslation } from 'react-i18next';

import type { TouchGrid, TouchGridInput } from '@/diagnostics/screen/touchGridStep';

import { Button } from '../common/Button';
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
}: StepViewProps<TouchGrid, TouchGridInput>) {
  const { t } = useTranslation();
  if (grid === null) return null;
  return (
    <TouchTestFrame
      state={state}
      instruction={t('screen.touchGrid.instruction')}
      controlsPosition={findControlsPosition(grid)}
      action={
        <Button
          variant="link"
          label={t('screen.touchGrid.deadArea')}
          onPress={() => sendTap({ type: 'reportDeadArea' })}
        />
      }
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
