import type { Subscribe, Unsubscribe } from './emitter';

/**
 * Passes each value to `isComplete` until it returns true, then resolves to that value. Resolves
 * to null when `signal` aborts first. The subscription has ended by the time the promise settles.
 */
export async function observeUntil<Value>(
  subscribe: Subscribe<Value>,
  signal: AbortSignal,
  isComplete: (value: Value) => boolean
): Promise<Value | null> {
  if (signal.aborted) return null;
  const cleanups: Unsubscribe[] = [];
  try {
    return await new Promise<Value | null>((resolve, reject) => {
      const handleAbort = () => resolve(null);
      signal.addEventListener('abort', handleAbort);
      cleanups.push(() => signal.removeEventListener('abort', handleAbort));

      let isSettled = false;
      const handleValue = (value: Value) => {
        if (isSettled || signal.aborted) return;
        try {
          isSettled = isComplete(value);
          if (isSettled) resolve(value);
        } catch (error) {
          reject(convertToError(error));
        }
      };
      cleanups.push(subscribe(handleValue));
    });
  } finally {
    for (const cleanup of cleanups) cleanup();
  }
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export async function waitForDuration(durationMs: number, signal: AbortSignal): Promise<void> {
  const subscribeToTimer: Subscribe<void> = listener => {
    const timer = setTimeout(listener, durationMs);
    return () => clearTimeout(timer);
  };
  await observeUntil(subscribeToTimer, signal, () => true);
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', () => resolve(), { once: true });
  });
}

/** Runs `task` with a signal that aborts when `parentSignal` does, and once `task` settles. */
export async function runInScope<Result>(
  parentSignal: AbortSignal,
  task: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController();
  try {
    return await task(AbortSignal.any([parentSignal, controller.signal]));
  } finally {
    controller.abort();
  }
}

/** Resolves like `promise`, or to null when it is still pending after `timeoutMs`. */
export async function raceWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number
): Promise<Result | null> {
  const controller = new AbortController();
  const timeout = waitForDuration(timeoutMs, controller.signal).then(() => null);
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    controller.abort();
  }
}

/** Resolves like `promise`, or to null when it is still pending `graceMs` after `signal` aborts. */
export function raceWithAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
  graceMs: number
): Promise<Result | null> {
  return runInScope(signal, scopeSignal =>
    Promise.race([promise, waitForAbort(scopeSignal).then(() => raceWithTimeout(promise, graceMs))])
  );
}

export function convertToError(thrown: unknown): Error {
  return thrown instanceof Error ? thrown : new Error(String(thrown));
}

/** Like `observeUntil`, and also resolves to null after `timeoutMs`. */
export function observeWithTimeout<Value>(
  subscribe: Subscribe<Value>,
  signal: AbortSignal,
  timeoutMs: number,
  isComplete: (value: Value) => boolean = () => true
): Promise<Value | null> {
  return runInScope(signal, scopeSignal =>
    raceWithTimeout(observeUntil(subscribe, scopeSignal, isComplete), timeoutMs)
  );
}
