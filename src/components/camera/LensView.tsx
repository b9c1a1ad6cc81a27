import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/RuntimeContext';
import type { LensProgress } from '@/diagnostics/camera/lensSteps';

import { Icon } from '../common/Icon';
import { Stage } from '../common/Stage';
import { Checklist } from '../runner/Checklist';
import type { StepViewProps } from '../runner/stepPresentation';

import { SampledFrames } from './SampledFrames';
import { StageLabel } from './StageLabel';
import { ViewfinderMarks } from './ViewfinderMarks';

export function LensView({ state, progress: lastProgress }: StepViewProps<LensProgress>) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { cameraPreview } = useServices();
  // The last picture can be from another lens than the one that failed or is blocked.
  const isFocusing = state.activeTestKeys.includes('autofocus');
  const isCurrent = isFocusing || state.activeTestKeys[0] === lastProgress?.lens.testKey;
  const progress = isCurrent ? lastProgress : null;
  return (
    <>
      <Stage label={t('camera.lenses.viewfinder')}>
        {size => (
          <>
            <Icon name="aperture-outline" size={48} color="borderStrong" />
            <SampledFrames
              frames={progress?.frames ?? []}
              isMirrored={progress?.lens.facing === 'front'}
              {...size}
            />
            <cameraPreview.View />
            <ViewfinderMarks isFocusing={isFocusing} {...size} />
            {progress !== null && (
              <StageLabel
                icon={isFocusing ? 'scan-outline' : 'camera-outline'}
                color="accent"
                text={
                  isFocusing
                    ? t('camera.lenses.focusing')
                    : tResult(`tests.${progress.lens.testKey}.name`)
                }
              />
            )}
          </>
        )}
      </Stage>
      <Checklist state={state} scope="step" />
    </>
  );
}
