import type { TestKey } from '@probewise/core';

import type { Services } from '@/services/services';
import { observeUntil, runInScope } from '@/utils/async';

import type { RunnerChannel } from './RunnerChannel';
import type { RunnerCommand, RunnerPhase } from './runnerState';
import type { Step } from './step';
import { createResultUpdate, type FinalVerdict, type ResultUpdate } from './verdict';

/** How long aborted work may take to release the hardware before the runner moves on. */
export const RELEASE_GRACE_MS = 3000;

/** What every part of the runner needs while one step runs. */
export interface StepRun {
  step: Step;
  services: Services;
  channel: RunnerChannel;
  /** Aborts when the user leaves the runner, and when the step ends. */
  signal: AbortSignal;
  saveResult: (update: ResultUpdate) => Promise<void>;
}

/** Unwinds a run that the user has left. */
export class RunAbortedError extends Error {}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new RunAbortedError();
}

export function showPhase(run: StepRun, phase: RunnerPhase, testKeys: readonly TestKey[]): void {
  throwIfAborted(run.signal);
  run.channel.updateState({ phase, activeTestKeys: testKeys });
}

export function reportStepError(
  { services, step }: Pick<StepRun, 'services' | 'step'>,
  error: unknown
): void {
  services.crashReporter.reportError(error, `step ${step.id}`);
}

/**
 * Resolves to the first of `acceptedCommands` that the user sends, or to `changed` when
 * `waitForChange` resolves first.
 */
export function waitForCommand(
  run: StepRun,
  acceptedCommands: readonly RunnerCommand[],
  waitForChange?: (signal: AbortSignal) => Promise<unknown>
): Promise<RunnerCommand | 'changed'> {
  return runInScope(run.signal, async signal => {
    const userCommand = observeUntil(run.channel.subscribeToCommands, signal, command =>
      acceptedCommands.includes(command)
    );
    const change = waitForChange?.(signal).then(
      () => 'changed' as const,
      (error: unknown) => {
        reportStepError(run, error);
        return userCommand;
      }
    );
    const command = await Promise.race([userCommand, change ?? userCommand]);
    if (command === null || run.signal.aborted) throw new RunAbortedError();
    return command;
  });
}

export async function recordResult(run: StepRun, update: ResultUpdate): Promise<void> {
  await run.saveResult(update);
  const results = { ...run.channel.getState()?.results, [update.testKey]: update };
  run.channel.updateState({ results });
}

export function recordVerdict(run: StepRun, testKey: TestKey, verdict: FinalVerdict) {
  return recordResult(run, createResultUpdate(testKey, verdict));
}
