import type { Measured, Reason } from '@probewise/core';

import type { BlockedVerdict } from '../runner/verdict';

/** Blocked for `reason`, unless the user rules that reason out and so confirms `fault`. */
export function askAboutFault(
  reason: Reason,
  fault: Reason = reason,
  measured?: Measured
): BlockedVerdict {
  const failure = { status: 'fail', reason: fault, method: 'manual' } as const;
  return { status: 'blocked', reason, measured, failure };
}
