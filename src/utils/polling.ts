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

/** Reads until `isSettled` accepts a value, `maxReadCount` is reached or `signal` aborts. */
export async function readWithRetries<Value>(
  readValue: () => Promise<Value>,
  isSettled: (value: Value) => boolean,
  signal: AbortSignal,
  maxReadCount = 4
): Promise<Value> {
  let value = await readValue();
  for (let readCount = 1; readCount < maxReadCount && !isSettled(value); readCount += 1) {
    await waitForDuration(POLL_INTERVAL_MS, signal);
    if (signal.aborted) break;
    value = await readValue();
  }
  return value;
}
