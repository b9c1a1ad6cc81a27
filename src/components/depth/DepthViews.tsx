import type { DepthProgress } from '@/diagnostics/depth/depthSteps';
import type { DepthCameraSide } from '@/services/depth/depthServices';

import type { StepViewProps } from '../runner/stepPresentation';

import { CheckList } from './CheckList';
import { DepthHint } from './DepthHint';
import { DepthStage } from './DepthStage';

type DepthViewProps = StepViewProps<DepthProgress | null>;

function DepthView({ side, state, progress }: DepthViewProps & { side: DepthCameraSide }) {
  const { kind } = state.phase;
  const assessment = progress?.assessment ?? null;
  const isMeasuring = kind === 'starting' || kind === 'measuring';
  return (
    <>
      <DepthStage
        side={side}
        progress={progress}
        isStopped={state.phase.kind === 'prompt' && !('isLive' in state.phase.prompt)}
      />
      {isMeasuring && (
        <DepthHint side={side} reason={assessment === null ? 'no_frames' : assessment.reason} />
      )}
      <CheckList side={side} assessment={assessment} />
    </>
  );
}

export function DepthSensorView(props: DepthViewProps) {
  return <DepthView side="rear" {...props} />;
}

export function FaceMappingView(props: DepthViewProps) {
  return <DepthView side="front" {...props} />;
}
