import { TEST_KEYS, type TestKey } from '@probewise/core';

import type { RunnerChannel } from '@/diagnostics/runner/RunnerChannel';
import type { Services } from '@/services/services';
import { createAppRuntime, type AppRuntime } from '@/store/appRuntime';
import { selectRecord } from '@/store/selectors/sessionSelectors';
import { createSession, runSession } from '@/store/thunks/checkup';

import type { Simulator } from './simulator';
import type { UserRole } from './user/createUserContext';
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

/** The returned durations grow as the run goes on. */
function trackStageDurations(channel: RunnerChannel): Record<string, number> {
  const durationsMs: Record<string, number> = {};
  let stage = 'preparation';
  let changeTimeMs = Date.now();
  channel.subscribeToChanges(() => {
    durationsMs[stage] = (durationsMs[stage] ?? 0) + Date.now() - changeTimeMs;
    changeTimeMs = Date.now();
    const state = channel.getState();
    if (state !== null && state.phase.kind !== 'preparation') stage = state.step.stage;
  });
  return durationsMs;
}

/** Has the simulated user run `testKeys` through the real runner and store, on a virtual clock. */
export function simulateCheckup(
  simulator: Simulator,
  testKeys: readonly TestKey[] = TEST_KEYS,
  role: UserRole = 'truthful'
) {
  return runOnVirtualClock(async () => {
    const { store, runnerChannel } = await launchRuntime(simulator.services);
    const { counts, detachUser } = attachSimulatedUser(simulator, runnerChannel, role);
    const stageDurationsMs = trackStageDurations(runnerChannel);
    const startTimeMs = Date.now();
    const sessionId = await store.dispatch(createSession(testKeys));
    await store.dispatch(runSession({ sessionId }, new AbortController().signal));
    detachUser();

    const record = selectRecord(store.getState(), sessionId);
    if (record === undefined) throw new Error(`session ${sessionId} is not in the store`);
    return { record, ...counts, stageDurationsMs, durationSec: (Date.now() - startTimeMs) / 1000 };
  });
}
