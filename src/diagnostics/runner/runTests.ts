import type { TestKey } from '@probewise/core';

import { askManualPrompt } from './askManualPrompt';
import { obtainPermissions } from './obtainPermissions';
import { runAttempt } from './runAttempt';
import {
  recordVerdict,
  reportStepError,
  showPhase,
  throwIfAborted,
  waitForCommand,
  type StepRun,
} from './stepRun';
import {
  DemonstrationBlockedError,
  isFinalVerdict,
  type BlockedVerdict,
  type InconclusiveVerdict,
  type Verdict,
} from './verdict';

interface BlockedTest {
  testKey: TestKey;
  verdict: BlockedVerdict;
}

/** The tests of an attempt that are blocked for the same cause as `test`, which is among them. */
function listBlockedGroup(verdicts: Map<TestKey, Verdict>, test: BlockedTest): BlockedTest[] {
  if (test.verdict.isPartSpecific === true) return [test];
  return [...verdicts].flatMap(([testKey, verdict]) =>
    verdict.status === 'blocked' && verdict.reason === test.verdict.reason
      ? { testKey, verdict }
      : []
  );
}

/** Asks once about `shownVerdict`. Each of `tests` keeps its own figures and its own failure. */
async function resolveBlocked(
  run: StepRun,
  shownVerdict: BlockedVerdict,
  tests: readonly BlockedTest[]
) {
  const testKeys = tests.map(({ testKey }) => testKey);
  showPhase(run, { kind: 'blocked', verdict: shownVerdict }, testKeys);
  const command = await waitForCommand(run, ['retry', 'skip', 'fail'], shownVerdict.waitForChange);
  if (command === 'retry' || command === 'changed') return runTests(run, testKeys);

  for (const { testKey, verdict } of tests) {
    const { reason, measured, failure } = verdict;
    const isFailure = command === 'fail' && failure !== undefined;
    const answer = isFailure ? failure : ({ status: 'skipped', reason } as const);
    await recordVerdict(run, testKey, { measured, ...answer });
  }
}

async function resolveError(run: StepRun, testKeys: readonly TestKey[], error: unknown) {
  throwIfAborted(run.signal);
  reportStepError(run, error);
  const results = run.channel.getState()?.results ?? {};
  const openKeys = testKeys.filter(testKey => !(testKey in results));
  showPhase(run, { kind: 'error' }, openKeys);
  if ((await waitForCommand(run, ['retry', 'skip'])) === 'retry') return runTests(run, openKeys);

  for (const testKey of openKeys) {
    await recordVerdict(run, testKey, { status: 'skipped', reason: 'internal_error' });
  }
}

async function resolveInconclusive(run: StepRun, testKey: TestKey, verdict: InconclusiveVerdict) {
  try {
    if (await askManualPrompt(run, testKey, verdict)) return;
  } catch (error) {
    if (!(error instanceof DemonstrationBlockedError)) return resolveError(run, [testKey], error);
    const { measured } = verdict;
    const blockedVerdict = { status: 'blocked', reason: error.reason, measured } as const;
    return resolveBlocked(run, blockedVerdict, [{ testKey, verdict: blockedVerdict }]);
  }
  await runTests(run, [testKey]);
}

async function resolveFailures(run: StepRun, failedKeys: readonly TestKey[]) {
  showPhase(run, { kind: 'failed' }, failedKeys);
  if ((await waitForCommand(run, ['retry', 'continue'])) === 'continue') return;

  // The saved failures stand until a new attempt replaces them; only the screen forgets them.
  const results = Object.entries(run.channel.getState()?.results ?? {});
  run.channel.updateState({
    results: Object.fromEntries(results.filter(([, { testKey }]) => !failedKeys.includes(testKey))),
  });
  await runTests(run, failedKeys);
}

/** Takes `testKeys` from their permissions to their saved results, through any number of retries. */
export async function runTests(run: StepRun, testKeys: readonly TestKey[]): Promise<void> {
  let verdicts: Map<TestKey, Verdict>;
  try {
    const permittedKeys = await obtainPermissions(run, testKeys);
    if (permittedKeys.length === 0) return;
    verdicts = await runAttempt(run, permittedKeys);
  } catch (error) {
    return resolveError(run, testKeys, error);
  }

  for (const [testKey, verdict] of verdicts) {
    if (isFinalVerdict(verdict)) await recordVerdict(run, testKey, verdict);
  }
  for (const [testKey, verdict] of verdicts) {
    if (verdict.status === 'error') await resolveError(run, [testKey], verdict.error);
    if (verdict.status === 'blocked') {
      const group = listBlockedGroup(verdicts, { testKey, verdict });
      if (group[0]?.testKey === testKey) await resolveBlocked(run, verdict, group);
    }
    if (verdict.status === 'inconclusive') await resolveInconclusive(run, testKey, verdict);
  }
  const failedKeys = testKeys.filter(testKey => {
    const verdict = verdicts.get(testKey);
    return verdict?.status === 'fail' && verdict.method !== 'manual';
  });
  if (failedKeys.length > 0) await resolveFailures(run, failedKeys);
}
