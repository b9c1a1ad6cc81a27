import { setTimeout } from 'node:timers/promises';

/** Polls `isReady` on the real clock, and rejects after 20 s. */
export async function waitUntil(isReady) {
  const signal = AbortSignal.timeout(20_000);
  while (!(await isReady())) await setTimeout(10, undefined, { signal });
}
