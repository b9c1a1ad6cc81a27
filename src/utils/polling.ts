import { waitForDuration } from './async';

const POLL_INTERVAL_MS = 1000;

/** Resolves when `isReady` does so with true, or when `signal` aborts. */
export async function pollUntil(
  isReady: () => Promise<boolean>,
  signal: AbortSignal
): Promise<void> {
  do {
    await waitForDuration(POLL_INTERVAL_MS, signal);
  } while (!signal.aborted && !(await isReady()));
}

/** Reads until `isSettled` accepts the value or `maxReadCount` is reached; returns the last value. */
export async function readWithRetries<Value>(
  readValue: () => Promise<Value>,
  isSettled: (value: Value) => boolean,
  signal: AbortSignal,
  maxReadCount = 4
): Promise<Value> {
  let value = await readValue();
  for (let readCount = 1; readCount < maxReadCount && !isSettled(value); readCount += 1) {
    await waitForDuration(POLL_INTERVAL_MS, signal);
    value = await readValue();
  }
  return value;
}
