import { useSyncExternalStore } from 'react';

import { MaxFontScaleContext } from '@/components/common/AppText';
import { Screen } from '@/components/common/Screen';
import { STEP_PRESENTATIONS } from '@/components/presentations';
import { InterimGradeCard } from '@/components/runner/InterimGradeCard';
import { PassBadge } from '@/components/runner/PassBadge';
import { PermissionView } from '@/components/runner/PermissionView';
import { PhaseFooter } from '@/components/runner/PhaseFooter';
import { RunnerHeader } from '@/components/runner/RunnerHeader';
import { StepHeading } from '@/components/runner/StepHeading';
import { StepSlot } from '@/components/runner/StepSlot';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { RunnerState } from '@/diagnostics/runner/runnerState';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { maxFontScales } from '@/theme';

interface StepScreenProps {
  state: RunnerState;
  sessionId: string;
}

export function StepScreen({ state, sessionId }: StepScreenProps) {
  const { phase, step, previousPassKeys } = state;
  const presentation = STEP_PRESENTATIONS[step.id];
  const { Overlay } = presentation;
  const { subscribeToChanges, getProgress } = useRuntime().runnerChannel;
  const needsOverlay = useSyncExternalStore(
    subscribeToChanges,
    () => getProgress() !== null && (presentation.needsOverlay?.(getProgress()) ?? true)
  );
  const isCovered = Overlay !== undefined && phase.kind === 'measuring' && needsOverlay;
  const prompt = phase.kind === 'prompt' ? phase.prompt : null;
  // A prompt with a reason concerns the live view, which large text pushes below the heading.
  const isViewPinned =
    useIsLargeText() && prompt?.reason !== undefined && prompt.status !== 'permission';
  return (
    <>
      <Screen
        header={<RunnerHeader state={state} />}
        footer={<PhaseFooter state={state} presentation={presentation} />}
        contentKey={step.id}
        isCovered={isCovered}
        isEndPinned={isViewPinned}
      >
        {state.canFinish && (
          <MaxFontScaleContext value={maxFontScales.confined}>
            <InterimGradeCard sessionId={sessionId} />
          </MaxFontScaleContext>
        )}
        <StepHeading state={state} presentation={presentation} />
        {prompt?.status === 'permission' ? (
          <PermissionView {...prompt} />
        ) : (
          <MaxFontScaleContext value={maxFontScales.pinned}>
            <StepSlot Component={presentation.View} state={state} />
          </MaxFontScaleContext>
        )}
      </Screen>
      {isCovered && <StepSlot Component={Overlay} state={state} />}
      {previousPassKeys.length > 0 && <PassBadge key={step.id} state={state} />}
    </>
  );
}
