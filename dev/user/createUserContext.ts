import type { RunnerChannel } from '@/diagnostics/runner/RunnerChannel';
import type { RunnerCommand, RunnerState } from '@/diagnostics/runner/runnerState';
import { observeUntil, waitForDuration } from '@/utils/async';

import { USER_DURATIONS_MS, type UserContext } from './userScript';

export const ANSWERING_ROLES = ['truthful', 'affirming'] as const;

/** `gestures` leaves every button to a real person; the other roles press those too. */
export type UserRole = (typeof ANSWERING_ROLES)[number] | 'gestures';

export interface UserCounts {
  /** Every new or changed instruction, prompt or screen that the user had to read. */
  instructionCount: number;
  tapCount: number;
}

export interface ScreenContext extends UserContext<unknown, unknown> {
  tapCommand: (command: RunnerCommand) => Promise<void>;
}

/** Ends a script whose screen has moved on. */
export class ScriptAbortedError extends Error {}

export function createUserContext(
  channel: RunnerChannel,
  role: UserRole,
  counts: UserCounts,
  state: RunnerState,
  signal: AbortSignal
): ScreenContext {
  const throwIfAborted = () => {
    if (signal.aborted) throw new ScriptAbortedError();
  };
  const waitFor = (durationMs: number) => waitForDuration(durationMs, signal).then(throwIfAborted);
  const performTap = async (sendTap: () => void) => {
    await waitFor(USER_DURATIONS_MS.tap);
    counts.tapCount += 1;
    sendTap();
  };
  return {
    testKeys: state.activeTestKeys,
    pendingKeys: state.stepTestKeys.filter(testKey => state.results[testKey] === undefined),
    instruction: state.instruction,
    isAffirming: role === 'affirming',
    signal,
    waitFor,
    getProgress: channel.getProgress,
    sendGesture: channel.sendInput,
    waitForProgress: async isReady => {
      const isProgressReady = () =>
        channel.getProgress() !== null && isReady(channel.getProgress());
      if (!isProgressReady())
        await observeUntil(channel.subscribeToChanges, signal, isProgressReady);
      throwIfAborted();
      return channel.getProgress();
    },
    tapButton: async input => {
      // A prompt takes the place of the view's buttons.
      const isVisible = () => channel.getState()?.phase.kind !== 'prompt';
      if (!isVisible()) await observeUntil(channel.subscribeToChanges, signal, isVisible);
      if (role === 'gestures') await observeUntil(channel.subscribeToInput, signal, () => true);
      else await performTap(() => channel.sendTap(input));
      throwIfAborted();
    },
    tapCommand: async command => {
      if (role !== 'gestures') await performTap(() => channel.sendCommand(command));
    },
  };
}
