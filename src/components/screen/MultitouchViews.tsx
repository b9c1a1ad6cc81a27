import { useTranslation } from 'react-i18next';

import type { MultitouchInput, MultitouchProgress } from '@/diagnostics/screen/multitouchStep';

import { Stage } from '../common/Stage';
import type { StepViewProps } from '../runner/stepPresentation';

import { FingerRings } from './FingerRings';
import { TouchSurface } from './TouchSurface';
import { TouchTestFrame } from './TouchTestFrame';

type MultitouchProps = StepViewProps<MultitouchProgress, MultitouchInput>;

export function MultitouchOverlay({ state, progress, sendInput }: MultitouchProps) {
  const { t } = useTranslation();
  return (
    <TouchTestFrame state={state} controlsPosition="flex-start">
      <TouchSurface
        label={t('screen.multitouch.surface')}
        onTouches={points => sendInput({ type: 'touches', points })}
        onCancel={() => sendInput({ type: 'cancel' })}
      >
        {size =>
          progress !== null && (
            <FingerRings {...progress} {...size} touchCount={progress.points.length} />
          )
        }
      </TouchSurface>
    </TouchTestFrame>
  );
}

/** Shows the peak count once the touch area has closed. */
export function MultitouchView({ state, progress }: MultitouchProps) {
  const { t } = useTranslation();
  if (progress === null || state.phase.kind === 'measuring') return null;
  const { peakTouchCount, requiredTouchCount } = progress;
  return (
    <Stage
      label={`${peakTouchCount} ${t('screen.multitouch.count', { required: requiredTouchCount })}`}
    >
      {size => (
        <FingerRings
          {...size}
          points={[]}
          touchCount={peakTouchCount}
          requiredTouchCount={requiredTouchCount}
        />
      )}
    </Stage>
  );
}
