import type { TestKey } from '@probewise/core';

import { observeUntil, raceWithTimeout } from '@/utils/async';

import type { RunnerCommand } from './runnerState';
import { recordResult, RELEASE_GRACE_MS, showPhase, waitForCommand, type StepRun } from './stepRun';
import type { InconclusiveVerdict, ResultUpdate } from './verdict';

function createAnswer(
  testKey: TestKey,
  { reason, measured }: InconclusiveVerdict,
  command: RunnerCommand
): ResultUpdate {
  const outcome = command === 'pass' || command === 'fail' ? command : 'skipped';
  return { testKey, outcome, method: 'manual', measured, reason };
}

/**
 * Resolves to false when the user asks for another automatic attempt instead of answering. Rejects
 * when the demonstration throws: an answer about a tone that never played is no verdict.
 */
export async function askManualPrompt(
  run: StepRun,
  testKey: TestKey,
  verdict: InconclusiveVerdict
): Promise<boolean> {
  const { runDemonstration } = verdict;
  const { lifecycle } = run.services;
  // The system takes the hardware away in the background, so the demonstration restarts on return.
  const waitForLifecycle = (signal: AbortSignal) =>
    observeUntil(lifecycle.subscribeToForeground, signal, () => runDemonstration !== undefined);

  for (;;) {
    showPhase(run, { kind: 'prompt', testKey, reason: verdict.reason }, [testKey]);
    const controller = new AbortController();
    const signal = AbortSignal.any([run.signal, controller.signal]);
    const demonstration = Promise.resolve(
      lifecycle.isForeground() ? runDemonstration?.(signal) : undefined
    );
    const answer = waitForCommand(
      { ...run, signal },
      ['pass', 'fail', 'skip', 'replay', 'retry'],
      waitForLifecycle
    );
    try {
      const command = await Promise.race([answer, demonstration.then(() => answer)]);
      if (command === 'replay' || command === 'changed') continue;
      if (command === 'retry') return false;
      await recordResult(run, createAnswer(testKey, verdict, command));
      return true;
    } finally {
      controller.abort();
      await raceWithTimeout(Promise.allSettled([demonstration]), RELEASE_GRACE_MS);
    }
  }
}
