import type { TestKey } from '@probewise/core';

import type { InstructionId } from '@/i18n/en/instructions';
import type { DeviceInfo } from '@/services/device/deviceService';
import type { Services } from '@/services/services';
import type { Subscribe } from '@/utils/emitter';

import type { ResultUpdate, Verdict } from './verdict';

/** A stage groups the steps for which the device is held the same way. */
export const STAGES = ['still', 'look', 'face', 'buttons', 'screen', 'accessories'] as const;
export type Stage = (typeof STAGES)[number];

export type StepId =
  | 'quickChecks'
  | 'vibration'
  | 'loopback'
  | 'depthSensor'
  | 'rearLenses'
  | 'motion'
  | 'faceMapping'
  | 'frontLens'
  | 'cover'
  | 'biometrics'
  | 'buttons'
  | 'touchGrid'
  | 'multitouch'
  | 'display'
  | 'headphones'
  | 'cable'
  | 'pad'
  | 'call'
  | 'gps';

export type RunResults = Partial<Record<TestKey, ResultUpdate>>;

export interface StepContext<Progress = never, Input = unknown> {
  /** Each call rejects when it does not settle in time. */
  services: Services;
  sessionId: string;
  /** The tests to measure in this attempt, in the order of the checkup. */
  testKeys: readonly TestKey[];
  /**
   * Aborts when every test has a result, on retry and on exit, but not on timeout. The procedure
   * then releases the hardware and returns; what it still reports is ignored.
   */
  signal: AbortSignal;
  /** Like `signal`, and also aborts when `testKey` has a result. */
  getTestSignal: (testKey: TestKey) => AbortSignal;
  /** The results of this run so far, from all of its steps. */
  getResults: () => RunResults;
  /** Saves a final verdict at once, or shows a prompt. A later verdict replaces the prompt. */
  reportVerdict: (testKey: TestKey, verdict: Verdict) => void;
  /**
   * Sets the verdict that applies when the time runs out or the procedure returns; a test without
   * one then shows an app error. If the test already shows a prompt, a new prompt replaces it.
   */
  reportProvisionalVerdict: (testKey: TestKey, verdict: Verdict) => void;
  /** For a prompt that later readings have disproved. A skip then no longer keeps its reason. */
  withdrawPrompt: (testKey: TestKey) => void;
  /** Replaces the headline. All text that tells the user what to do goes through it or a prompt. */
  showInstruction: (instruction: InstructionId) => void;
  reportProgress: (progress: Progress) => void;
  subscribeToInput: Subscribe<Input>;
  /** True in the background and under the exit dialog, where no touch reaches the step. */
  isCovered: () => boolean;
  /** Stops the timeout clock until `promise` settles, for waits that depend on the user. */
  waitUntimed: <Result>(promise: Promise<Result>) => Promise<Result>;
}

/** One view of the checkup, and the procedure that measures its tests. */
export interface Step<Progress = unknown, Input = unknown> {
  id: StepId;
  stage: Stage;
  /** The name, the prompt, Skip and the timeout then concern only the first pending test. */
  isSequential?: boolean;
  /** How long the view stays after a pass. Without it, the next step starts at once. */
  passDisplayMs?: number;
  /** Consecutive steps that return the same id share one instruction. */
  getInstruction(
    testKeys: readonly TestKey[],
    device: DeviceInfo,
    runTestKeys: readonly TestKey[]
  ): InstructionId;
  /**
   * Measures one test from the start of the run, without a view, if its permission is granted. A pass
   * is recorded; after any other verdict the step runs as usual. `signal` aborts when the run ends.
   */
  measureInBackground?(
    services: Services,
    testKey: TestKey,
    signal: AbortSignal
  ): Promise<Verdict | undefined>;
  runProcedure(context: StepContext<Progress, Input>): Promise<void>;
}
