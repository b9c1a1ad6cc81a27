import type { TestKey } from '@probewise/core';

import { raceWithTimeout, waitForAbort } from '@/utils/async';

import { judgeMissingComponent } from '../capabilities/judgeMissingComponent';

import { Attempt } from './Attempt';
import type { CheckupRun } from './CheckupRun';
import { obtainPermissions } from './permissions';
import type { Step, StepContext } from './step';

/** How long an attempt may take to release the hardware and to save before the runner moves on. */
const RELEASE_GRACE_MS = 3000;

function createContext(
  run: CheckupRun,
  attempt: Attempt,
  testKeys: readonly TestKey[]
): StepContext<unknown> {
  const { channel, services, sessionId } = run;
  const { signal } = attempt;
  return {
    services,
    sessionId,
    testKeys,
    signal,
    getTestSignal: attempt.getTestSignal,
    getResults: () => run.results,
    reportVerdict: attempt.reportVerdict,
    reportProvisionalVerdict: attempt.reportProvisionalVerdict,
    withdrawPrompt: attempt.withdrawPrompt,
    waitUntimed: attempt.waitUntimed,
    isCovered: run.isCovered,
    subscribeToInput: channel.subscribeToInput,
    showInstruction: instruction => {
      const isChanged = channel.getState()?.instruction !== instruction;
      if (isChanged && !signal.aborted) channel.updateState({ instruction });
    },
    reportProgress: progress => {
      if (!signal.aborted) channel.setProgress(progress);
    },
  };
}

/** Reports the tests whose component the system does not list, and resolves to the others. */
async function listPresentKeys(run: CheckupRun, attempt: Attempt, testKeys: readonly TestKey[]) {
  const keyLists = await Promise.all(
    run.listPendingKeys(testKeys).map(async testKey => {
      try {
        const verdict = await judgeMissingComponent(run.services, testKey, attempt.signal);
        if (verdict === null) return [testKey];
        attempt.reportVerdict(testKey, verdict);
      } catch (error) {
        // The part may not be fitted, and measuring it would then fail it.
        attempt.reportError(error, [testKey]);
      }
      return [];
    })
  );
  return run.listPendingKeys(keyLists.flat());
}

/** Runs the step's procedure once. Resolves when `testKeys` have results, on retry and on exit. */
export async function runAttempt(run: CheckupRun, step: Step, testKeys: readonly TestKey[]) {
  const attempt = new Attempt(run, step, testKeys);
  const measureTests = async () => {
    await obtainPermissions(run, attempt, testKeys);
    const presentKeys = await listPresentKeys(run, attempt, testKeys);
    if (presentKeys.length === 0 || attempt.signal.aborted) return;

    attempt.startMeasuring();
    await step.runProcedure(createContext(run, attempt, presentKeys));
    attempt.applyProvisionalVerdicts(presentKeys);
  };
  const measurement = measureTests().catch((error: unknown) =>
    attempt.reportError(error, testKeys)
  );

  await waitForAbort(attempt.signal);
  const release = Promise.all([measurement, attempt.stimulusPlayer.playback]);
  await raceWithTimeout(
    release.then(() => run.pendingWrites),
    RELEASE_GRACE_MS
  );
}
