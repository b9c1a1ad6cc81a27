import type { Measured } from '@probewise/core';

import { observeUntil } from '@/utils/async';

import type { StepContext } from '../runner/step';
import type { Verdict } from '../runner/verdict';

export interface TouchPoint {
  /** The same for as long as one finger stays down. */
  id: string;
  /** Fractions of the touch surface's width and height. */
  x: number;
  y: number;
}

/** Every finger that is down, sent each time one lands, moves or lifts. */
export interface TouchesInput {
  type: 'touches';
  points: readonly TouchPoint[];
}

/** With less than this fraction of a test done at its timeout, the user may have stopped. */
const MIN_ATTEMPTED_FRACTION = 0.5;

export function startClockAtFirstTouch(context: StepContext<never, { type: string }>): void {
  void context.waitUntimed(
    observeUntil(context.subscribeToInput, context.signal, input => input.type === 'touches')
  );
}

export function judgeTouchTimeout(completedFraction: number, measured: Measured): Verdict {
  return completedFraction < MIN_ATTEMPTED_FRACTION
    ? { status: 'suspect', reason: 'touch_unfinished', faultReason: 'timeout', measured }
    : { status: 'fail', reason: 'timeout', measured };
}
