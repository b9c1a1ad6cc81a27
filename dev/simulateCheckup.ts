import { TEST_KEYS, type TestKey } from '@probewise/core';

import type { Services } from '@/services/services';
import { createAppRuntime, type AppRuntime } from '@/store/appRuntime';
import { selectRecord } from '@/store/selectors/sessionSelectors';
import { createSession, runSession } from '@/store/thunks/checkup';

import type { Simulator } from './simulator';
import { attachSimulatedUser } from './user/simulatedUser';
import { runOnVirtualClock } from './virtualClock';

/** Starts the app without screens, and resolves once its stored data has loaded. */
export function launchRuntime(services: Services): Promise<AppRuntime> {
  const runtime = createAppRuntime(services);
  return new Promise(resolve => {
    const unsubscribe = runtime.store.subscribe(() => {
      if (!runtime.store.getState().status.isLoaded) return;
      unsubscribe();
      resolve(runtime);
    });
  });
}

/** Has the simulated user run `testKeys` through the real runner and store, on a virtual clock. */
export function simulateCheckup(simulator: Simulator, testKeys: readonly TestKey[] = TEST_KEYS) {
  return runOnVirtualClock(async () => {
    const { store, runnerChannel } = await launchRuntime(simulator.services);
    const detachUser = attachSimulatedUser(simulator, runnerChannel, 'everything');
    const startTimeMs = Date.now();
    const sessionId = await store.dispatch(createSession(testKeys));
    await store.dispatch(runSession({ sessionId }, new AbortController().signal));
    detachUser();

    const record = selectRecord(store.getState(), sessionId);
    if (record === undefined) throw new Error(`session ${sessionId} is not in the store`);
    return { record, durationSec: (Date.now() - startTimeMs) / 1000 };
  });
}
