import type { TestKey } from '@probewise/core';

import type { InstructionId } from '@/i18n/en/instructions';
import type { PermissionKind } from '@/services/permissions/permissionService';

import type { AccessoryRow } from './accessories';
import type { Answer } from './answers';
import type { RunResults, Step } from './step';
import type { Prompt } from './verdict';

export interface PreparationPhase {
  kind: 'preparation';
  accessories: readonly AccessoryRow[];
  /** The permissions whose system dialogs follow `continue`. */
  permissions: readonly PermissionKind[];
  isRequesting: boolean;
}

export interface PromptPhase {
  kind: 'prompt';
  prompt: Prompt;
  /** The answers that the runner accepts now. */
  answers: readonly Answer[];
  /** The active tests that a recorded fault fails. It skips the others. */
  faultTestKeys: readonly TestKey[];
}

export type RunnerPhase =
  | PreparationPhase
  | { kind: 'starting' }
  | { kind: 'measuring' }
  | PromptPhase
  | { kind: 'failed' }
  | { kind: 'passed' };

export type RunnerCommand = Answer | 'continue' | 'retry' | 'replay' | 'finish';

export interface RunnerState {
  /** The tests that the count covers: those of this run and, after a resume, the earlier ones. */
  countedTestKeys: readonly TestKey[];
  /** Every test of this run, in order. */
  runTestKeys: readonly TestKey[];
  results: RunResults;
  /** During the preparation, the step that comes next. */
  step: Step;
  /** The tests of this run that `step` covers. */
  stepTestKeys: readonly TestKey[];
  instruction: InstructionId;
  phase: RunnerPhase;
  /** The tests that `phase` concerns. */
  activeTestKeys: readonly TestKey[];
  /** The time left before the active tests time out. */
  remainingSec: number;
  /** Whether `finish` is accepted, which skips the remaining tests. */
  canFinish: boolean;
  /** The tests of the previous step, if they all passed and the instruction has changed since. */
  previousPassKeys: readonly TestKey[];
}
