import type { Measured, Reason, TestKey } from '@probewise/core';
import type { ComponentType } from 'react';

import type { RunnerState } from '@/diagnostics/runner/runnerState';
import type { Step } from '@/diagnostics/runner/step';
import type { AppTranslator } from '@/i18n';
import type { DeviceInfo } from '@/services/device/deviceService';

export interface StepViewProps<Progress, Input = never> {
  state: RunnerState;
  /** What the procedure reported last; null before its first report. */
  progress: Progress | null;
  /** For continuous input, such as touch points. */
  sendInput: (input: Input) => void;
  /** For input from a button. The second tap of a double tap is dropped. */
  sendTap: (input: Input) => void;
}

export interface PromptTexts {
  question: string;
  hint?: string;
  passLabel: string;
  failLabel: string;
  /** Adds a button that runs the demonstration again. */
  replayLabel?: string;
}

export interface StepPresentation<Progress = unknown, Input = unknown> {
  /** The live view. It stays mounted through prompts, blocked states and failures. */
  View: ComponentType<StepViewProps<Progress, Input>>;
  /** The step's own buttons, shown below the view while it measures. */
  Actions?: ComponentType<StepViewProps<Progress, Input>>;
  /** Drawn over the whole screen while the step measures. */
  Overlay?: ComponentType<StepViewProps<Progress, Input>>;
  /** Limits `Overlay` to a part of the measurement. */
  isOverlayOpen?: (progress: Progress | null) => boolean;
  /** The title while several tests are active. A single test is titled with its name. */
  getTitle?: (t: AppTranslator) => string;
  getInstruction: (t: AppTranslator, testKeys: readonly TestKey[], device: DeviceInfo) => string;
  /** Needed by a step with a test that has a manual prompt. */
  getPrompt?: (
    t: AppTranslator,
    testKey: TestKey,
    reason: Reason | undefined,
    device: DeviceInfo
  ) => PromptTexts;
}

interface PresentedStep extends StepPresentation {
  stepId: string;
}

/** Drawings for a result's detail view, above its figures. */
export type ResultDrawings = Partial<Record<TestKey, ComponentType<{ measured: Measured }>>>;

export interface AreaPresentation {
  steps: readonly PresentedStep[];
  resultDrawings?: ResultDrawings;
}

/** Checks that a presentation takes its step's progress and input, then erases both types. */
export function presentStep<Progress, Input>(
  step: Step<Progress, Input>,
  presentation: StepPresentation<NoInfer<Progress>, NoInfer<Input>>
): PresentedStep {
  return { ...(presentation as StepPresentation), stepId: step.id };
}
