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

export interface AnswerLabels {
  passLabel: string;
  failLabel: string;
  /** Defaults to "Can’t tell here". */
  cannotTellLabel?: string;
  /** Adds a button that plays the stimulus again. */
  replayLabel?: string;
}

export interface QuestionTexts extends AnswerLabels {
  question: string;
  hint?: string;
}

export interface StepPresentation<Progress = unknown, Input = unknown> {
  /** The live view. It stays mounted through prompts and failures. */
  View: ComponentType<StepViewProps<Progress, Input>>;
  /** The step's own buttons, shown below the view while it measures. */
  Actions?: ComponentType<StepViewProps<Progress, Input>>;
  /** Drawn over the whole screen while the step measures. */
  Overlay?: ComponentType<StepViewProps<Progress, Input>>;
  /** Limits `Overlay` to a part of the measurement. */
  needsOverlay?: (progress: Progress) => boolean;
  /** Keeps the instruction as the headline during a live prompt, instead of the test's name. */
  keepsInstruction?: boolean;
  /** Needed by a step that reports a `question`. */
  getQuestion?: (
    t: AppTranslator,
    testKey: TestKey,
    reason: Reason | undefined,
    device: DeviceInfo
  ) => QuestionTexts;
}

/** Drawings for a result's detail view, above its measurements. */
export type ResultDrawings = Partial<Record<TestKey, ComponentType<{ measured: Measured }>>>;

/** Checks that a presentation takes its step's progress and input, then erases both types. */
export function presentStep<Progress, Input>(
  _step: Step<Progress, Input>,
  presentation: StepPresentation<NoInfer<Progress>, NoInfer<Input>>
): StepPresentation {
  return presentation as StepPresentation;
}
