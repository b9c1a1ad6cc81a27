import type { Measured, Reason, ResultContent, TestKey, TestResult } from '@probewise/core';

import type { PermissionKind } from '@/services/permissions/permissionService';

export interface Evidence {
  reason?: Reason;
  measured?: Measured;
  /** True when an idle user gives the same readings. Only a pass or a failure then keeps `reason`. */
  dependsOnUser?: boolean;
}

/** Becomes the test's result. A failure needs evidence against the part. */
export interface FinalVerdict extends Evidence {
  status: 'pass' | 'fail' | 'skipped' | 'unsupported';
  /** `manual` when a person decided. Defaults to `manual` for a skip and to `auto` otherwise. */
  method?: TestResult['method'];
}

interface Obstacle extends Evidence {
  reason: Reason;
  /** True when the procedure goes on measuring, so that the prompt needs no retry button. */
  isLive?: boolean;
  /** Tests with the same `reason` share one prompt and one answer, unless this is true. */
  isPartSpecific?: boolean;
  openSettings?: () => Promise<void>;
}

/** A precondition is unmet, and no fault of the part can be the cause. */
export interface BlockedPrompt extends Obstacle {
  status: 'blocked';
}

/** A fault is one possible cause of the readings. The person can record it, but cannot pass. */
export interface SuspectPrompt extends Obstacle {
  status: 'suspect';
  /** The reason of a recorded fault. Defaults to `reason`. */
  faultReason?: Reason;
  /** Lets the person state that the device has no such part. */
  canBeAbsent?: boolean;
}

/** The person judges what the app cannot sense, or cannot be sure of. */
export interface QuestionPrompt extends Evidence {
  status: 'question';
  /**
   * Plays what the person judges; the answers are enabled once it has ended. It must release the
   * hardware when `signal` aborts, and may replace the question by reporting another verdict.
   */
  playStimulus?: (signal: AbortSignal) => Promise<void>;
}

export interface PermissionPrompt extends Evidence {
  status: 'permission';
  permission: PermissionKind;
  /** False while the system's dialog is still due. */
  isDenied: boolean;
}

export type Prompt = BlockedPrompt | SuspectPrompt | QuestionPrompt | PermissionPrompt;
export type Verdict = FinalVerdict | Prompt;
export type Verdicts = Partial<Record<TestKey, Verdict>>;

/** A result as the runner passes it on for saving. */
export type ResultUpdate = ResultContent & { testKey: TestKey };

/** An exception or a call that timed out, which says nothing about the hardware. */
export const APP_ERROR_PROMPT: BlockedPrompt = { status: 'blocked', reason: 'internal_error' };

export function isFinalVerdict(verdict: Verdict): verdict is FinalVerdict {
  return ['pass', 'fail', 'skipped', 'unsupported'].includes(verdict.status);
}
