import type { TestKey } from '@probewise/core';

import type { Step } from '@/diagnostics/runner/step';

/** The assumptions behind the simulated checkup's duration. */
export const USER_DURATIONS_MS = {
  reading: 2500,
  tap: 800,
  gesture: 2000,
  touchGrid: 8000,
  charger: 4000,
  call: 10_000,
} as const;

export interface UserContext<Progress, Input> {
  testKeys: readonly TestKey[];
  /** Aborts when the runner moves on. The waits below then reject, which ends the script. */
  signal: AbortSignal;
  getProgress: () => Progress | null;
  waitFor: (durationMs: number) => Promise<void>;
  waitForProgress: (isReady: (progress: Progress) => boolean) => Promise<void>;
  /** Sends input that needs fingers, which the preview also simulates. */
  sendGesture: (input: Input) => void;
  /** Presses one of the view's buttons. In the preview it waits for the real person to press one. */
  tapButton: (input: Input) => Promise<void>;
}

/** What a person does with the phone during one step, after reading the screen. */
export interface UserScript<Progress = unknown, Input = unknown> {
  stepId: string;
  performStep?(context: UserContext<Progress, Input>): Promise<void>;
  /**
   * Resolves to whether the person passes the test at its manual prompt, from what the fake
   * hardware did. Without it they pass a part that works.
   */
  judgePrompt?(testKey: TestKey, context: UserContext<Progress, Input>): Promise<boolean>;
}

export function defineUserScript<Progress, Input>(
  step: Step<Progress, Input>,
  script: Omit<UserScript<NoInfer<Progress>, NoInfer<Input>>, 'stepId'>
): UserScript {
  return { ...script, stepId: step.id } as UserScript;
}
