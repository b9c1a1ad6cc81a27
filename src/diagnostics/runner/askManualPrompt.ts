import type { TestKey } from '@probewise/core';

import { raceWithTimeout } from '@/utils/async';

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

/** Rejects when the demonstration throws: an answer about a tone that never played is no verdict. */
export async function askManualPrompt(
  run: StepRun,
  testKey: TestKey,
  verdict: InconclusiveVerdict
): Promise<void> {
  let command: RunnerCommand;
  do {
    showPhase(run, { kind: 'prompt', testKey, reason: verdict.reason }, [testKey]);
    const controller = new AbortController();
    const signal = AbortSignal.any([run.signal, controller.signal]);
    const demonstration = verdict.runDemonstration?.(signal) ?? Promise.resolve();
    const answer = waitForCommand({ ...run, signal }, ['pass', 'fail', 'skip', 'replay']);
    try {
      command = await Promise.race([answer, demonstration.then(() => answer)]);
      if (command !== 'replay') await recordResult(run, createAnswer(testKey, verdict, command));
    } finally {
      controller.abort();
      await raceWithTimeout(Promise.allSettled([demonstration]), RELEASE_GRACE_MS);
    }
  } while (command === 'replay');
}
