import { install } from '@sinonjs/fake-timers';

const MAX_DURATION_MS = 60 * 60 * 1000;

/** Runs `task` with timers that fire at once, in order. Rejects when the task hangs. */
export async function runOnVirtualClock<Result>(task: () => Promise<Result>): Promise<Result> {
  const clock = install({
    now: Date.now(),
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date'],
  });
  const deadlineMs = clock.now + MAX_DURATION_MS;
  try {
    const status = { isSettled: false };
    const result = task();
    const markSettled = () => (status.isSettled = true);
    result.then(markSettled, markSettled);
    while (!status.isSettled) {
      if (clock.now > deadlineMs)
        throw new Error(`task is still pending after ${MAX_DURATION_MS} virtual ms`);
      await clock.tickAsync(1000);
    }
    return await result;
  } finally {
    clock.uninstall();
  }
}
