import { observeUntil, raceWithTimeout } from '@/utils/async';

import type { StepContext } from '../runner/step';

/** An event sent as the app was suspended arrives just after it resumes. */
const LATE_EVENT_TIMEOUT_MS = 1000;

/** Passes on a reported lock, once the user is back, so that no test starts behind the lock screen. */
export async function watchPowerButton(context: StepContext): Promise<void> {
  const { lifecycle, subscribeToScreenLock, device } = context.services;
  const signal = context.getTestSignal('button_power');
  const waitForForeground = (expected: boolean) =>
    observeUntil(
      lifecycle.subscribeToForeground,
      signal,
      isForeground => isForeground === expected
    );
  const lock = observeUntil(subscribeToScreenLock, signal, () => true).then(() => !signal.aborted);

  while (!signal.aborted) {
    await Promise.race([lock, waitForForeground(false)]);
    if (!lifecycle.isForeground()) await waitForForeground(true);
    if ((await raceWithTimeout(lock, LATE_EVENT_TIMEOUT_MS)) === true) {
      context.reportVerdict('button_power', { status: 'pass' });
      return;
    }
    // Without a passcode, iOS reports only that the app left the foreground.
    if (device.info.platform === 'ios')
      context.reportVerdict('button_power', { status: 'question' });
  }
}
