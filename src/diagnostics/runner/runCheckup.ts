import type { TestKey } from '@probewise/core';

import { runInScope } from '@/utils/async';

import { ACCESSORY_DEFINITIONS } from './accessories';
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
  /** Offers to finish before the first step that needs an accessory. */
  hasCheckpoint?: boolean;
}

async function startWarmUp({ services, signal }: CheckupRun, { step, testKeys }: PlannedStep) {
  if (step.startWarmUp === undefined) return;
  for (const permission of listPermissions(testKeys)) {
    if ((await services.permissions[permission].getStatus()) !== 'granted') return;
  }
  if (!signal.aborted) await step.startWarmUp(services, signal);
}

function needsAccessory({ step, testKeys }: PlannedStep): boolean {
  const accessoryKeys = Object.values(ACCESSORY_DEFINITIONS).flatMap(({ testKeys: keys }) => keys);
  return step.stage === 'accessories' && testKeys.some(key => accessoryKeys.includes(key));
}

async function runPlan(run: CheckupRun, options: CheckupOptions): Promise<void> {
  const { channel, services } = run;
  const runTestKeys = run.listPendingKeys();
  const countedTestKeys = [...(options.settledTestKeys ?? []), ...runTestKeys];

  const findNextStep = (): PlannedStep | undefined =>
    options.plan
      .map(({ step, testKeys }) => ({ step, testKeys: run.listPendingKeys(testKeys) }))
      .find(({ testKeys }) => testKeys.length > 0 && !run.signal.aborted);

  const showNextStep = (phase: RunnerPhase, passedKeys: readonly TestKey[] = []) => {
    const { step, testKeys = [] } = findNextStep() ?? {};
    if (step === undefined) return;
    const instruction = step.getInstruction(testKeys, services.device.info);
    channel.replaceState({
      countedTestKeys,
      runTestKeys,
      results: run.results,
      step,
      stepTestKeys: testKeys,
      instruction,
      phase,
      activeTestKeys: testKeys,
      remainingSec: 0,
      // Under a shared instruction, the haptic of a pass would disturb the next measurement.
      previousPassKeys: instruction === channel.getState()?.instruction ? [] : passedKeys,
    });
  };

  if (options.hasPreparation === true) await prepareRun(run, showNextStep);
  for (const plannedStep of options.plan) {
    startWarmUp(run, plannedStep).catch((error: unknown) =>
      services.crashReporter.reportError(error, `warm-up ${plannedStep.step.id}`)
    );
  }

  let isCheckpointDue = options.hasCheckpoint === true;
  let passedKeys: readonly TestKey[] = [];
  for (let next = findNextStep(); next !== undefined; next = findNextStep()) {
    if (isCheckpointDue && needsAccessory(next)) {
      isCheckpointDue = false;
      showNextStep({ kind: 'checkpoint' });
      await offerFinish(run);
      passedKeys = [];
    } else {
      showNextStep({ kind: 'starting' }, passedKeys);
      await runStep(run, next.step, next.testKeys);
      const isPassUnshown = next.step.passDisplayMs === undefined;
      passedKeys = isPassUnshown && haveAllPassed(run, next.testKeys) ? next.testKeys : [];
    }
  }
}

async function offerFinish(run: CheckupRun): Promise<void> {
  if ((await run.waitForCommand(['continue', 'finish'])) !== 'finish') return;
  for (const testKey of run.listPendingKeys()) {
    run.recordVerdict(testKey, { status: 'skipped', reason: 'finished_early' });
  }
}

/** Runs `plan` step by step. Resolves when every test has a result, or soon after `signal` aborts. */
export function runCheckup(options: CheckupOptions): Promise<void> {
  const testKeys = options.plan.flatMap(plannedStep => plannedStep.testKeys);
  return runInScope(options.signal, signal =>
    runPlan(new CheckupRun({ ...options, testKeys, signal }), options)
  );
}
