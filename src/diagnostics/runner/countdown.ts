import { getTestDefinition, type TestKey } from '@probewise/core';

const TICK_MS = 100;

/** A longer gap between two ticks means that the process was suspended, which does not count. */
const MAX_TICK_MS = 1000;

interface CountdownOptions {
  isPaused: () => boolean;
  /** Called when the number of whole seconds left changes, down to 0. */
  onChange: (remainingSec: number) => void;
}

export function getTimeoutSec(testKeys: readonly TestKey[]): number {
  return Math.max(...testKeys.map(testKey => getTestDefinition(testKey).timeoutSec));
}

/** The countdown has nothing to count until `resetCountdown` is called. */
export function startCountdown({ isPaused, onChange }: CountdownOptions) {
  let remainingMs = 0;
  let previousTickTimeMs = Date.now();

  const timer = setInterval(() => {
    const elapsedMs = Math.min(Math.abs(Date.now() - previousTickTimeMs), MAX_TICK_MS);
    previousTickTimeMs = Date.now();
    if (isPaused()) return;

    const previousSec = Math.ceil(remainingMs / 1000);
    remainingMs = Math.max(0, remainingMs - elapsedMs);
    const remainingSec = Math.ceil(remainingMs / 1000);
    if (remainingSec !== previousSec) onChange(remainingSec);
  }, TICK_MS);

  return {
    resetCountdown: (durationSec: number) => {
      remainingMs = durationSec * 1000;
      onChange(durationSec);
    },
    stopCountdown: () => clearInterval(timer),
  };
}
