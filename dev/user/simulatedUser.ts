import { getTestDefinition, type TestKey } from '@probewise/core';

import type { RunnerChannel } from '@/diagnostics/runner/RunnerChannel';
import type { RunnerCommand, RunnerPhase, RunnerState } from '@/diagnostics/runner/runnerState';
import { RunAbortedError, throwIfAborted } from '@/diagnostics/runner/stepRun';
import { observeUntil, waitForDuration } from '@/utils/async';
import type { Unsubscribe } from '@/utils/emitter';

import type { Simulator } from '../simulator';

import { USER_DURATIONS_MS, type UserContext, type UserScript } from './userScript';

/** `gestures` leaves every button to a real person; `everything` presses those too. */
export type UserRole = 'gestures' | 'everything';

type Context = UserContext<unknown, unknown>;

function createContext(
  channel: RunnerChannel,
  role: UserRole,
  testKeys: readonly TestKey[],
  signal: AbortSignal
): Context {
  const waitFor = async (durationMs: number) => {
    await waitForDuration(durationMs, signal);
    throwIfAborted(signal);
  };
  return {
    testKeys,
    signal,
    waitFor,
    getProgress: channel.getProgress,
    sendGesture: channel.sendInput,
    waitForProgress: async isReady => {
      const isProgressReady = () =>
        channel.getProgress() !== null && isReady(channel.getProgress());
      if (!isProgressReady())
        await observeUntil(channel.subscribeToChanges, signal, isProgressReady);
      throwIfAborted(signal);
    },
    tapButton: async input => {
      if (role === 'gestures') await observeUntil(channel.subscribeToInput, signal, () => true);
      else await waitFor(USER_DURATIONS_MS.tap).then(() => channel.sendTap(input));
      throwIfAborted(signal);
    },
  };
}

async function chooseCommand(
  { phone }: Simulator,
  phase: RunnerPhase,
  script: UserScript | undefined,
  context: Context
): Promise<RunnerCommand> {
  const isWorking = (testKey: TestKey) =>
    !phone.brokenComponents.has(getTestDefinition(testKey).component);
  switch (phase.kind) {
    case 'permission':
      return phase.isDenied ? 'skip' : 'continue';
    case 'prompt': {
      const isPassed =
        (await script?.judgePrompt?.(phase.testKey, context)) ?? isWorking(phase.testKey);
      return isPassed ? 'pass' : 'fail';
    }
    case 'blocked':
      return phase.verdict.failure === undefined || context.testKeys.every(isWorking)
        ? 'skip'
        : 'fail';
    case 'failed':
      return 'continue';
    default:
      return 'skip';
  }
}

/** Has a simulated person follow the runner's screens. */
export function attachSimulatedUser(
  simulator: Simulator,
  channel: RunnerChannel,
  role: UserRole
): Unsubscribe {
  let previousState: RunnerState | null = null;
  let phaseController = new AbortController();
  let readingEndTimeMs = 0;

  async function followPhase({ step, phase, activeTestKeys }: RunnerState, signal: AbortSignal) {
    const script = simulator.userScripts.find(({ stepId }) => stepId === step.id);
    const context = createContext(channel, role, activeTestKeys, signal);
    await context.waitFor(Math.max(0, readingEndTimeMs - Date.now()));
    if (phase.kind === 'measuring') return script?.performStep?.(context);

    const command = await chooseCommand(simulator, phase, script, context);
    await context.waitFor(USER_DURATIONS_MS.tap);
    if (role === 'everything') channel.sendCommand(command);
  }

  const unsubscribe = channel.subscribeToChanges(() => {
    const state = channel.getState();
    if (state?.phase === previousState?.phase) return;
    const isNewStep = state?.step !== previousState?.step;
    previousState = state;
    phaseController.abort();
    phaseController = new AbortController();
    if (state === null || state.phase.kind === 'passed') return;

    const isQuestion = state.phase.kind !== 'starting' && state.phase.kind !== 'measuring';
    if (isNewStep || isQuestion) readingEndTimeMs = Date.now() + USER_DURATIONS_MS.reading;
    if (state.phase.kind === 'starting') return;
    void followPhase(state, phaseController.signal).catch((error: unknown) => {
      if (!(error instanceof RunAbortedError)) throw error;
    });
  });

  return () => {
    unsubscribe();
    phaseController.abort();
  };
}
