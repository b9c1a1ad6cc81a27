import { useRuntime } from '@/contexts/RuntimeContext';
import type { DepthProgress } from '@/diagnostics/depth/analyzeStream';
import type { DepthCameraSide } from '@/services/depth/depthServices';

import { hasPanel } from '../runner/hasPanel';
import type { StepViewProps } from '../runner/stepPresentation';

import { CheckList } from './CheckList';
import { DepthStage } from './DepthStage';

type DepthViewProps = StepViewProps<DepthProgress | null>;

function DepthView({ side, state, progress }: DepthViewProps & { side: DepthCameraSide }) {
  const isApple = useRuntime().services.device.info.platform === 'ios';
  const hasPrompt = hasPanel(state);
  return (
    <>
      <DepthStage side={side} progress={progress} hasPrompt={hasPrompt} />
      <CheckList side={side} hasTracking={isApple} hasPrompt={hasPrompt} progress={progress} />
    </>
  );
}

export function DepthSensorView(props: DepthViewProps) {
  return <DepthView side="rear" {...props} />;
}

export function FaceMappingView(props: DepthViewProps) {
  return <DepthView side="front" {...props} />;
}
