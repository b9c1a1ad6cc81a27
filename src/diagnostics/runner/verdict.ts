import type { Measured, Reason, ResultContent, TestKey, TestResult } from '@probewise/core';

/** A result as the runner hands it over for saving. */
export type ResultUpdate = ResultContent & { testKey: TestKey };

interface Evidence {
  measured?: Measured;
}

interface PassVerdict extends Evidence {
  status: 'pass';
  /** `manual` when a person judged it in the step's own view. Defaults to `auto`. */
  method?: TestResult['method'];
}

/** Needs evidence against the part. A procedure that is cut short returns `inconclusive`. */
export interface FailVerdict extends Evidence {
  status: 'fail';
  reason?: Reason;
  method?: TestResult['method'];
}

/** The user's own answer in the step's view, such as "I don't have a charger". */
interface DeclinedVerdict extends Evidence {
  status: 'skipped' | 'unsupported';
  reason?: Reason;
}

/** Leads to the manual prompt, or to a failure with the reason `timeout` if the test has none. */
export interface InconclusiveVerdict extends Evidence {
  status: 'inconclusive';
  reason?: Reason;
  /**
   * Drives the hardware while the manual prompt is open: plays a tone, streams a live view. It runs
   * again for each replay, and must release the hardware and return when `signal` aborts. It
   * rejects with `DemonstrationBlockedError` when the user would not be judging the part itself.
   */
  runDemonstration?: (signal: AbortSignal) => Promise<void>;
}

/** A precondition is unmet, which says nothing about the part. */
export interface BlockedVerdict extends Evidence {
  status: 'blocked';
  reason: Reason;
  /** Opens the settings that can clear the precondition. */
  openSettings?: () => Promise<void>;
  /** Resolves when the precondition has changed, or when `signal` aborts. The runner then retries. */
  waitForChange?: (signal: AbortSignal) => Promise<unknown>;
  /** Recorded if the user says that the part itself is the cause ("It won't work"). */
  failure?: FailVerdict;
  /** Tests with the same `reason` share one screen and one answer, unless this is true. */
  isPartSpecific?: boolean;
}

/** Replaces a manual prompt with the blocked screen for `reason`. */
export class DemonstrationBlockedError extends Error {
  constructor(readonly reason: Reason) {
    super(`demonstration is blocked with reason "${reason}"`);
  }
}

/** An unexpected exception, which is not a hardware verdict. */
export interface ErrorVerdict {
  status: 'error';
  error: unknown;
}

export type FinalVerdict = PassVerdict | FailVerdict | DeclinedVerdict;
export type Verdict = FinalVerdict | InconclusiveVerdict | BlockedVerdict | ErrorVerdict;

/** A requested test without an entry has timed out. */
export type Verdicts = Partial<Record<TestKey, Verdict>>;

export function isFinalVerdict(verdict: Verdict): verdict is FinalVerdict {
  return ['pass', 'fail', 'skipped', 'unsupported'].includes(verdict.status);
}

export function createResultUpdate(testKey: TestKey, verdict: FinalVerdict): ResultUpdate {
  const isMeasured = verdict.status === 'pass' || verdict.status === 'fail';
  return {
    testKey,
    outcome: verdict.status,
    method: isMeasured ? (verdict.method ?? 'auto') : 'manual',
    measured: verdict.measured,
    reason: verdict.status === 'pass' ? undefined : verdict.reason,
  };
}
