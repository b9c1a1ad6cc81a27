import type { TestKey } from '@probewise/core';

import { waitForDuration } from '@/utils/async';
import type { Unsubscribe } from '@/utils/emitter';

import { isFinalVerdict, type Verdicts } from '../runner/verdict';

const UPDATE_INTERVAL_MS = 100;

interface JudgeOptions {
  testKeys: readonly TestKey[];
  signal: AbortSignal;
  /** Each starts a sensor that feeds `judgeReadings`. All have stopped when the promise settles. */
  subscribers: readonly (() => Unsubscribe)[];
  /** The verdicts that hold if no further reading arrives. */
  judgeReadings: () => Verdicts;
}

/** For tests that share a gesture: resolves when each has a final verdict, or `signal` aborts. */
export async function judgeUntilSettled({
  testKeys,
  signal,
  subscribers,
  judgeReadings,
}: JudgeOptions): Promise<Verdicts> {
  const isSettled = (verdicts: Verdicts) =>
    testKeys.flatMap(testKey => verdicts[testKey] ?? []).every(isFinalVerdict);
  const subscriptions: Unsubscribe[] = [];
  try {
    for (const subscribe of subscribers) subscriptions.push(subscribe());
    let verdicts = judgeReadings();
    while (!isSettled(verdicts) && !signal.aborted) {
      await waitForDuration(UPDATE_INTERVAL_MS, signal);
      verdicts = judgeReadings();
    }
    return verdicts;
  } finally {
    for (const unsubscribe of subscriptions) unsubscribe();
  }
}
