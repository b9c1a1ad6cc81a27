import type { TestKey } from '@probewise/core';

import { waitForDuration } from '@/utils/async';

import { listPermissions } from './obtainPermissions';
import { runTests } from './runTests';
import type { Step } from './step';
import {
  reportStepError,
  RunAbortedError,
  showPhase,
  throwIfAborted,
  type StepRun,
} from './stepRun';

/** How long a step shows that it passed before the next one starts. */
const PASS_DISPLAY_MS = 800;

interface CheckupOptions extends Omit<StepRun, 'step'> {
  steps: readonly Step[];
  testKeys: readonly TestKey[];
}

async function startWarmUp({ step, services, signal }: StepRun): Promise<void> {
  if (step.startWarmUp === undefined) return;
  for (const permission of listPermissions(step, step.testKeys)) {
    if ((await services.permissions[permission].getStatus()) !== 'granted') return;
  }
  if (!signal.aborted) await step.startWarmUp(services, signal);
}

async function runStep(run: StepRun, testKeys: readonly TestKey[]): Promise<void> {
  const batches = run.step.isSequential === true ? testKeys.map(key => [key]) : [testKeys];
  for (const batch of batches) await runTests(run, batch);

  const state = run.channel.getState();
  if (state?.phase.kind !== 'measuring') return;
  if (state.activeTestKeys.every(testKey => state.results[testKey]?.outcome === 'pass')) {
    showPhase(run, { kind: 'passed' }, state.activeTestKeys);
    await waitForDuration(PASS_DISPLAY_MS, run.signal);
  }
}

/** Runs `testKeys` step by step. Resolves when all have a result, or soon after `signal` aborts. */
export async function runCheckup({ steps, testKeys, ...options }: CheckupOptions): Promise<void> {
  const { channel } = options;
  const queue = steps.flatMap(step => {
    const stepTestKeys = step.testKeys.filter(testKey => testKeys.includes(testKey));
    if (stepTestKeys.length === 0) return [];
    const controller = new AbortController();
    const signal = AbortSignal.any([options.signal, controller.signal]);
    return [{ run: { ...options, step, signal }, stepTestKeys, controller }];
  });
  const runTestKeys = queue.flatMap(({ stepTestKeys }) => stepTestKeys);

  for (const { run } of queue) {
    startWarmUp(run).catch((error: unknown) => reportStepError(run, error));
  }
  try {
    let results = {};
    for (const { run, stepTestKeys, controller } of queue) {
      throwIfAborted(options.signal);
      channel.replaceState({
        runTestKeys,
        step: run.step,
        stepTestKeys,
        phase: { kind: 'starting' },
        activeTestKeys: run.step.isSequential === true ? stepTestKeys.slice(0, 1) : stepTestKeys,
        remainingSec: 0,
        results,
      });
      await runStep(run, stepTestKeys);
      controller.abort();
      results = channel.getState()?.results ?? {};
    }
  } catch (error) {
    if (!(error instanceof RunAbortedError)) throw error;
  } finally {
    for (const { controller } of queue) controller.abort();
  }
}
