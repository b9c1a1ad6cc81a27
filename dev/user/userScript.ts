import type { TestKey } from '@probewise/core';

import type { RunnerCommand } from '@/diagnostics/runner/runnerState';
import type { Step, StepId } from '@/diagnostics/runner/step';
import type { QuestionPrompt, SuspectPrompt } from '@/diagnostics/runner/verdict';
import type { InstructionId } from '@/i18n/en/instructions';

/** The assumptions behind the simulated checkup's duration. */
export const USER_DURATIONS_MS = {
  reading: 2500,
  preparationReading: 5000,
  systemDialog: 1500,
  tap: 800,
  gesture: 2000,
  figureOfEight: 4500,
  touchGrid: 8000,
  charger: 4000,
  call: 10_000,
} as const;

export interface UserContext<Progress, Input> {
  /** The tests that the screen concerns. */
  testKeys: readonly TestKey[];
  /** The tests of the step that have no result yet. */
  pendingKeys: readonly TestKey[];
  instruction: InstructionId;
  /** An affirming user passes whatever can be passed, and skips the rest. */
  isAffirming: boolean;
  /** Aborts when the screen moves on. The waits below then reject, which ends the script. */
  signal: AbortSignal;
  getProgress: () => Progress | null;
  waitFor: (durationMs: number) => Promise<void>;
  waitForProgress: (isReady: (progress: Progress) => boolean) => Promise<Progress>;
  /** Sends input that needs fingers, which the preview also simulates. */
  sendGesture: (input: Input) => void;
  /** Presses one of the view's buttons. In the preview it waits for the real person to press one. */
  tapButton: (input: Input) => Promise<void>;
}

/**
 * What a person does during one step. They judge only from their surroundings and from what the fake
 * hardware showed or played, never from the list of broken components.
 */
export interface UserScript<Progress = unknown, Input = unknown> {
  stepId: StepId;
  /** Limits the script to some tests of its step. */
  testKeys?: readonly TestKey[];
  /** Runs after each instruction has been read, and again for each new attempt. */
  performStep?(context: UserContext<Progress, Input>): Promise<void>;
  /** The truthful answer. Without it, the person records a suspect part and cannot tell otherwise. */
  answerPrompt?(
    prompt: QuestionPrompt | SuspectPrompt,
    context: UserContext<Progress, Input>
  ): RunnerCommand | Promise<RunnerCommand>;
}

export function defineUserScript<Progress, Input>(
  step: Step<Progress, Input>,
  script: Omit<UserScript<NoInfer<Progress>, NoInfer<Input>>, 'stepId'>
): UserScript {
  return { ...script, stepId: step.id } as UserScript;
}
