import { useSyncExternalStore, type ComponentType } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { RunnerState } from '@/diagnostics/runner/runnerState';

import type { StepViewProps } from './stepPresentation';

interface StepSlotProps {
  Component: ComponentType<StepViewProps<unknown, unknown>>;
  state: RunnerState;
}

/** Connects one of a step's components to its procedure. Only it renders again on progress. */
export function StepSlot({ Component, state }: StepSlotProps) {
  const { subscribeToChanges, getProgress, sendInput, sendTap } = useRuntime().runnerChannel;
  const progress = useSyncExternalStore(subscribeToChanges, getProgress);
  return (
    <Component
      key={state.step.id}
      state={state}
      progress={progress}
      sendInput={sendInput}
      sendTap={sendTap}
    />
  );
}
