import { getTestDefinition, type TestKey } from '@probewise/core';

import { raceWithAbort } from '@/utils/async';

import { isComponentMissing } from '../capabilities/detectCapabilities';
import { readKnownComponents } from '../capabilities/knownComponents';

import { getTimeoutSec, startCountdown } from './countdown';
import type { StepContext } from './step';
import { RELEASE_GRACE_MS, showPhase, throwIfAborted, type StepRun } from './stepRun';
import type { Verdict, Verdicts } from './verdict';

const TIMEOUT_VERDICT: Verdict = { status: 'inconclusive', reason: 'timeout' };

/** Null when the test can run. */
async function judgeMissingComponent(
  { services, signal }: StepContext<unknown, unknown>,
  testKey: TestKey
): Promise<Verdict | null> {
  const { component, mode } = getTestDefinition(testKey);
  if (!(await isComponentMissing(services, component, signal))) return null;
  const isExpected = (await readKnownComponents(services.device))[component] === true;
  if (isExpected) return { status: 'fail', reason: 'not_detected' };
  // Its probe gave no answer when the session began. Without a prompt, the timeout would fail it.
  return mode === 'auto' ? { status: 'unsupported' } : null;
}

/** Settles the tests whose component is missing, and runs the procedure for the others. */
async function measureTests(run: StepRun, context: StepContext<unknown, unknown>) {
  const verdicts: Verdicts = {};
  await Promise.all(
    context.testKeys.map(async testKey => {
      const verdict = await judgeMissingComponent(context, testKey);
      if (verdict !== null) verdicts[testKey] = verdict;
    })
  );

  const testKeys = context.testKeys.filter(testKey => !(testKey in verdicts));
  if (testKeys.length === 0 || context.signal.aborted) return verdicts;
  showPhase(run, { kind: 'measuring' }, testKeys);
  return { ...(await run.step.runProcedure({ ...context, testKeys })), ...verdicts };
}

function applySkip(verdict: Verdict): Verdict {
  if (verdict.status === 'error') return { status: 'skipped' };
  if (verdict.status === 'inconclusive') return { status: 'skipped', measured: verdict.measured };
  if (verdict.status !== 'blocked') return verdict;
  return { status: 'skipped', measured: verdict.measured, reason: verdict.reason };
}

/** A test without a manual prompt fails when its automatic attempt settles nothing. */
function applyTimeout(testKey: TestKey, verdict: Verdict): Verdict {
  return verdict.status === 'inconclusive' && getTestDefinition(testKey).mode === 'auto'
    ? { status: 'fail', reason: 'timeout', measured: verdict.measured }
    : verdict;
}

/** Runs the step's procedure once, under the timeout and the Skip button. */
export async function runAttempt(
  run: StepRun,
  testKeys: readonly TestKey[]
): Promise<Map<TestKey, Verdict>> {
  const { services, channel } = run;
  const timeoutController = new AbortController();
  const skipController = new AbortController();
  const signal = AbortSignal.any([run.signal, timeoutController.signal, skipController.signal]);
  const timeoutSec = getTimeoutSec(testKeys);
  let untimedWaitCount = 0;

  showPhase(run, { kind: 'starting' }, testKeys);
  channel.updateState({ remainingSec: timeoutSec });
  const stopCountdown = startCountdown({
    durationSec: timeoutSec,
    isPaused: () => untimedWaitCount > 0 || channel.isPaused || !services.lifecycle.isForeground(),
    onChange: remainingSec => {
      channel.updateState({ remainingSec });
      if (remainingSec === 0) timeoutController.abort();
    },
  });
  const unsubscribeFromCommands = channel.subscribeToCommands(command => {
    if (command === 'skip') skipController.abort();
  });

  try {
    const measurement = measureTests(run, {
      services,
      testKeys,
      signal,
      subscribeToInput: channel.subscribeToInput,
      reportProgress: progress => {
        if (!run.signal.aborted) channel.setProgress(progress);
      },
      waitUntimed: promise => {
        untimedWaitCount += 1;
        return promise.finally(() => (untimedWaitCount -= 1));
      },
    });
    const verdicts = await raceWithAbort(measurement, signal, RELEASE_GRACE_MS);
    throwIfAborted(run.signal);
    return new Map(
      testKeys.map(testKey => {
        const verdict = verdicts?.[testKey] ?? TIMEOUT_VERDICT;
        const isSkipped = skipController.signal.aborted;
        return [testKey, isSkipped ? applySkip(verdict) : applyTimeout(testKey, verdict)];
      })
    );
  } finally {
    stopCountdown();
    unsubscribeFromCommands();
    // Ends whatever the procedure left subscribed.
    timeoutController.abort();
  }
}
