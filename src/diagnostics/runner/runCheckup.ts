import type { TestKey } from '@probewise/core';

import { judgeMissingComponent } from '../capabilities/judgeMissingComponent';

import { CheckupRun, type RunOptions } from './CheckupRun';
import { listPermissions } from './permissions';
import { prepareRun } from './prepareRun';
import type { RunnerPhase } from './runnerState';
import { haveAllPassed, runStep } from './runStep';
import type { Step } from './step';

export interface PlannedStep {
  step: Step;
  testKeys: readonly TestKey[];
}

interface CheckupOptions extends Omit<RunOptions, 'testKeys'> {
  plan: readonly PlannedStep[];
  /** The tests that earlier runs of a resumed session settled. The count goes on from them. */
  settledTestKeys?: readonly TestKey[];
  /** Begins with the questions about accessories and permissions. */
  hasPreparation?: boolean;
  /** Accepts `finish` during the stage with the accessories. */
  canFinishEarly?: boolean;
}

/** The first step with pending tests, and those tests. */
function findNextStep(run: CheckupRun, plan: readonly PlannedStep[]): PlannedStep | undefined {
  return plan
    .map(({ step, testKeys }) => ({ step, testKeys: run.listPendingKeys(testKeys) }))
    .find(({ testKeys }) => testKeys.length > 0 && !run.signal.aborted);
}

function showNextStep(
  run: CheckupRun,
  options: CheckupOptions,
  phase: RunnerPhase,
  passedKeys: readonly TestKey[] = []
): void {
  const { step, testKeys = [] } = findNextStep(run, options.plan) ?? {};
  if (step === undefined) return;
  const instruction = step.getInstruction(testKeys, run.services.device.info, run.testKeys);
  run.channel.replaceState({
    countedTestKeys: [...(options.settledTestKeys ?? []), ...run.testKeys],
    runTestKeys: run.testKeys,
    results: run.results,
    step,
    stepTestKeys: testKeys,
    instruction,
    phase,
    activeTestKeys: testKeys,
    remainingSec: 0,
    canFinish: options.canFinishEarly === true && step.stage === 'accessories',
    // Under a shared instruction, the haptic of a pass would disturb the next measurement.
    previousPassKeys: instruction === run.channel.getState()?.instruction ? [] : passedKeys,
  });
}

/** Records the passes that a step measures before it is shown. */
async function measureInBackground(run: CheckupRun, { step, testKeys }: PlannedStep) {
  const { services, channel } = run;
  const isWaiting = (testKey: TestKey) =>
    !run.signal.aborted && run.results[testKey] === undefined && channel.getState()?.step !== step;
  if (step.measureInBackground === undefined) return;

  await Promise.all(
    run.listPendingKeys(testKeys).map(async testKey => {
      for (const permission of listPermissions([testKey])) {
        if ((await services.permissions[permission].getStatus()) !== 'granted') return;
      }
      const isListed = (await judgeMissingComponent(services, testKey, run.signal)) === null;
      if (!isListed || !isWaiting(testKey)) return;
      const verdict = await step.measureInBackground?.(services, testKey, run.signal);
      if (verdict?.status === 'pass' && isWaiting(testKey)) run.recordVerdict(testKey, verdict);
    })
  );
}

async function runSteps(run: CheckupRun, options: CheckupOptions): Promise<void> {
  const { plan } = options;
  if (options.hasPreparation === true) {
    await prepareRun(run, phase => showNextStep(run, options, phase));
  }
  const firstStep = findNextStep(run, plan)?.step;
  for (const plannedStep of plan.filter(({ step }) => step !== firstStep)) {
    measureInBackground(run, plannedStep).catch((error: unknown) =>
      run.services.crashReporter.reportError(error, `background ${plannedStep.step.id}`)
    );
  }

  let passedKeys: readonly TestKey[] = [];
  for (let next = findNextStep(run, plan); next !== undefined; next = findNextStep(run, plan)) {
    showNextStep(run, options, { kind: 'starting' }, passedKeys);
    await runStep(run, next.step, next.testKeys);
    const needsBadge = next.step.passDisplayMs === undefined && haveAllPassed(run, next.testKeys);
    passedKeys = needsBadge ? next.testKeys : [];
  }
}

/** Runs `plan` step by step. Resolves when every test has a result, or soon after `signal` aborts. */
export async function runCheckup(options: CheckupOptions): Promise<void> {
  const { channel, plan } = options;
  const controller = new AbortController();
  const run = new CheckupRun({
    ...options,
    testKeys: plan.flatMap(({ testKeys }) => testKeys),
    signal: AbortSignal.any([options.signal, controller.signal]),
  });
  const unsubscribe = channel.subscribeToCommands(command => {
    if (command !== 'finish' || channel.getState()?.canFinish !== true || run.signal.aborted)
      return;
    controller.abort();
    for (const testKey of run.listPendingKeys()) {
      run.recordVerdict(testKey, { status: 'skipped', reason: 'finished_early' });
    }
  });
  try {
    await runSteps(run, options);
  } finally {
    unsubscribe();
    controller.abort();
    run.savePendingEvidence();
  }
}
