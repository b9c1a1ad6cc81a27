import type { TestKey } from '@probewise/core';

import { waitForDuration } from '@/utils/async';

import type { CheckupRun } from './CheckupRun';
import { runAttempt } from './runAttempt';
import type { Step } from './step';

export function haveAllPassed(run: CheckupRun, testKeys: readonly TestKey[]): boolean {
  return testKeys.every(testKey => run.results[testKey]?.outcome === 'pass');
}

/** Shows the automatic failures among `testKeys`, and makes them pending if the user tries again. */
async function offerRetry(run: CheckupRun, testKeys: readonly TestKey[]): Promise<void> {
  const failedKeys = testKeys.filter(testKey => {
    const result = run.results[testKey];
    return result?.outcome === 'fail' && result.method === 'auto';
  });
  if (failedKeys.length === 0) return;
  run.showPhase({ kind: 'failed' }, failedKeys);
  if ((await run.waitForCommand(['retry', 'continue'])) === 'retry') run.resetResults(failedKeys);
}

/** Repeats the step's procedure for its pending tests until none is left or the user exits. */
export async function runStep(run: CheckupRun, step: Step, testKeys: readonly TestKey[]) {
  const listPendingKeys = () => run.listPendingKeys(testKeys);
  while (listPendingKeys().length > 0 && !run.signal.aborted) {
    const instruction = step.getInstruction(
      listPendingKeys(),
      run.services.device.info,
      run.testKeys
    );
    run.channel.updateState({ instruction });
    await runAttempt(run, step, listPendingKeys());
    if (listPendingKeys().length === 0) await offerRetry(run, testKeys);
  }

  if (step.passDisplayMs !== undefined && haveAllPassed(run, testKeys)) {
    run.showPhase({ kind: 'passed' }, testKeys);
    await waitForDuration(step.passDisplayMs, run.signal);
  }
}
