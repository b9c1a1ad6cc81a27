import type { Reason, TestKey } from '@probewise/core';

import type { PermissionKind } from '@/services/permissions/permissionService';

import type { Step } from './step';
import type { BlockedVerdict, ResultUpdate } from './verdict';

export type RunnerPhase =
  | { kind: 'starting' }
  | { kind: 'permission'; permission: PermissionKind; isDenied: boolean }
  | { kind: 'measuring' }
  | { kind: 'prompt'; testKey: TestKey; reason: Reason | undefined }
  | { kind: 'blocked'; verdict: BlockedVerdict }
  | { kind: 'error' }
  | { kind: 'failed' }
  | { kind: 'passed' };

export type RunnerCommand = 'continue' | 'retry' | 'replay' | 'skip' | 'pass' | 'fail';

export interface RunnerState {
  /** Every test of this run, in order. */
  runTestKeys: readonly TestKey[];
  step: Step;
  /** The tests of this run that `step` covers. */
  stepTestKeys: readonly TestKey[];
  phase: RunnerPhase;
  /** The tests that `phase` concerns. */
  activeTestKeys: readonly TestKey[];
  /** The time left before the attempt times out. */
  remainingSec: number;
  /** What this run has recorded so far. */
  results: Partial<Record<TestKey, ResultUpdate>>;
}
