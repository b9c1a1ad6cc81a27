import type { Services } from '@/services/services';
import { observeUntil, raceWithTimeout, runInScope } from '@/utils/async';

/** An event sent as the app was suspended arrives just after it resumes. */
const LATE_EVENT_TIMEOUT_MS = 1000;

/**
 * Resolves to whether the system reported a lock. It waits until the user is back in the app, so
 * that the next test does not start behind the lock screen.
 */
export function detectScreenLock(
  { lifecycle, subscribeToScreenLock }: Services,
  parentSignal: AbortSignal
): Promise<boolean> {
  return runInScope(parentSignal, async signal => {
    const lock = observeUntil(subscribeToScreenLock, signal, () => true).then(
      () => !signal.aborted
    );
    const resumption = observeUntil(lifecycle.subscribeToForeground, signal, isActive => isActive);

    await Promise.race([lock, resumption]);
    if (!lifecycle.isForeground()) await resumption;
    return (await raceWithTimeout(lock, LATE_EVENT_TIMEOUT_MS)) === true;
  });
}
