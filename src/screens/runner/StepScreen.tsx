import { useSyncExternalStore } from 'react';

import { Screen } from '@/components/common/Screen';
import { getStepPresentation } from '@/components/presentations';
import { PassBadge } from '@/components/runner/PassBadge';
import { PermissionView } from '@/components/runner/PermissionView';
import { PhaseFooter } from '@/components/runner/PhaseFooter';
import { RunnerHeader } from '@/components/runner/RunnerHeader';
import { StepHeading } from '@/components/runner/StepHeading';
import { StepSlot } from '@/components/runner/StepSlot';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { RunnerState } from '@/diagnostics/runner/runnerState';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface StepScreenProps {
  state: RunnerState;
}

export function StepScreen({ state }: StepScreenProps) {
  const { phase, step } = state;
  const presentation = getStepPresentation(step);
  const { Overlay, isOverlayOpen } = presentation;
  const { subscribeToChanges, getProgress } = useRuntime().runnerChannel;
  const needsOverlay = useSyncExternalStore(
    subscribeToChanges,
    () => isOverlayOpen?.(getProgress()) ?? true
  );
  const isCovered = Overlay !== undefined && phase.kind === 'measuring' && needsOverlay;
  // A prompt with a reason asks about the live view, which large text pushes below the heading.
  const isViewPinned = useIsLargeText() && phase.kind === 'prompt' && phase.reason !== undefined;
  return (
    <>
      <Screen
        header={<RunnerHeader state={state} />}
        footer={<PhaseFooter state={state} presentation={presentation} />}
        contentKey={step.id}
        isCovered={isCovered}
        isEndPinned={isViewPinned}
      >
        <StepHeading state={state} presentation={presentation} />
        {phase.kind === 'permission' ? (
          <PermissionView {...phase} />
        ) : (
          <StepSlot Component={presentation.View} state={state} />
        )}
      </Screen>
      {isCovered && <StepSlot Component={Overlay} state={state} />}
      {phase.kind === 'passed' && <PassBadge />}
    </>
  );
}
