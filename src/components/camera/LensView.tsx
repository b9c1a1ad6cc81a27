import type { TestKey } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/RuntimeContext';
import type { LensProgress } from '@/diagnostics/camera/CameraSession';

import { Icon } from '../common/Icon';
import { Stage } from '../common/Stage';
import { Checklist } from '../runner/Checklist';
import type { StepViewProps } from '../runner/stepPresentation';

import { FlashDrawing } from './FlashDrawing';
import { SampledFrames } from './SampledFrames';
import { StageLabel } from './StageLabel';
import { ViewfinderMarks } from './ViewfinderMarks';

function TestLabel({ testKey, isTorchOn }: { testKey: TestKey; isTorchOn: boolean }) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  if (testKey === 'autofocus') {
    return <StageLabel icon="scan-outline" color="accent" text={t('camera.lenses.focusing')} />;
  }
  if (testKey === 'flash') {
    return isTorchOn ? (
      <StageLabel icon="flash" color="warning" text={t('camera.flash.on')} />
    ) : (
      <StageLabel icon="flash-off-outline" color="textSecondary" text={t('camera.flash.off')} />
    );
  }
  return (
    <StageLabel icon="camera-outline" color="accent" text={tResult(`tests.${testKey}.name`)} />
  );
}

export function LensView({ state, progress: lastProgress }: StepViewProps<LensProgress>) {
  const { t } = useTranslation();
  const { cameraPreview } = useServices();
  const [testKey = 'camera_main'] = state.activeTestKeys;
  const isFlash = testKey === 'flash';
  const isFocusing = testKey === 'autofocus';
  // The last picture can be from another lens than the one that failed or is blocked.
  const lensKey = isFlash || isFocusing ? 'camera_main' : testKey;
  const progress = lastProgress?.lens?.testKey === lensKey ? lastProgress : null;
  const isTorchOn = progress?.isTorchOn === true;
  const finding = state.phase.kind === 'prompt' ? progress?.finding : undefined;
  return (
    <>
      <Stage label={t(isFlash ? 'camera.flash.drawing' : 'camera.lenses.viewfinder')}>
        {size => (
          <>
            {!isFlash && <Icon name="aperture-outline" size={48} color="borderStrong" />}
            <SampledFrames
              frames={progress?.frames ?? []}
              finding={finding}
              isMirrored={progress?.lens?.facing === 'front'}
              {...size}
            />
            <cameraPreview.View />
            {isFlash && <FlashDrawing isTorchOn={isTorchOn} {...size} />}
            {finding === undefined && (
              <>
                {!isFlash && <ViewfinderMarks isFocusing={isFocusing} {...size} />}
                {progress !== null && <TestLabel testKey={testKey} isTorchOn={isTorchOn} />}
              </>
            )}
          </>
        )}
      </Stage>
      <Checklist state={state} scope="step" />
    </>
  );
}
