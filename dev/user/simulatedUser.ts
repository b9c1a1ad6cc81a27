import type { RunnerChannel } from '@/diagnostics/runner/RunnerChannel';
import type { RunnerState } from '@/diagnostics/runner/runnerState';

import type { Simulator } from '../simulator';

import { answerPhase } from './answerPhase';
import {
  createUserContext,
  ScriptAbortedError,
  type ScreenContext,
  type UserCounts,
  type UserRole,
} from './createUserContext';
import { USER_DURATIONS_MS } from './userScript';

/** Identifies the panel or screen that waits for an answer; null when there is none. */
function getPanelKey({ phase, activeTestKeys }: RunnerState): string | null {
  if (['starting', 'measuring', 'passed'].includes(phase.kind)) return null;
  if (phase.kind !== 'prompt') return phase.kind;
  const { prompt } = phase;
  return [prompt.status, prompt.reason, ...activeTestKeys].join();
}

/** Identifies the instruction to act on; null while no procedure runs. */
function getGestureKey({ phase, step, instruction }: RunnerState): string | null {
  const isRunning =
    phase.kind === 'prompt' ? phase.prompt.status !== 'permission' : phase.kind === 'measuring';
  return isRunning ? `${step.id},${instruction}` : null;
}

/** Has a simulated person follow the runner's screens. `counts` grows as they do. */
export function attachSimulatedUser(simulator: Simulator, channel: RunnerChannel, role: UserRole) {
  const counts: UserCounts = { instructionCount: 0, tapCount: 0 };
  const readKeys = { instruction: '', panel: '' };
  let readingEndTimeMs = 0;

  function readScreen(state: RunnerState): void {
    const panel = getPanelKey(state) ?? '';
    const instruction = panel === '' ? state.instruction : readKeys.instruction;
    const isNew =
      instruction !== readKeys.instruction || (panel !== '' && panel !== readKeys.panel);
    Object.assign(readKeys, { instruction, panel });
    if (!isNew) return;
    counts.instructionCount += 1;
    const { reading, preparationReading } = USER_DURATIONS_MS;
    readingEndTimeMs = Date.now() + (panel === 'preparation' ? preparationReading : reading);
  }

  /** Returns a listener that runs `performActions`, after reading, each time `getKey` changes. */
  function createActor(
    getKey: (state: RunnerState) => string | null,
    performActions: (state: RunnerState, context: ScreenContext) => Promise<void> | undefined
  ) {
    let currentKey: string | null = null;
    let controller = new AbortController();
    return (state: RunnerState | null) => {
      const key = state && getKey(state);
      if (key === currentKey) return;
      currentKey = key;
      controller.abort();
      controller = new AbortController();
      if (state === null || key === null) return;

      const context = createUserContext(channel, role, counts, state, controller.signal);
      context
        .waitFor(Math.max(0, readingEndTimeMs - Date.now()))
        .then(() => performActions(state, context))
        .catch((error: unknown) => {
          if (!(error instanceof ScriptAbortedError)) throw error;
        });
    };
  }

  const findScript = ({ step, activeTestKeys }: RunnerState) =>
    simulator.userScripts.find(
      ({ stepId, testKeys = activeTestKeys }) =>
        stepId === step.id && testKeys.some(testKey => activeTestKeys.includes(testKey))
    );
  const actors = [
    createActor(getGestureKey, (state, context) => findScript(state)?.performStep?.(context)),
    createActor(
      state =>
        getPanelKey(state)?.concat(
          state.phase.kind === 'prompt' ? state.phase.answers.join() : ''
        ) ?? null,
      (state, context) => answerPhase(simulator.phone, state.phase, findScript(state), context)
    ),
  ];
  const followState = (state: RunnerState | null) => {
    if (state === null) readKeys.instruction = '';
    else readScreen(state);
    for (const updateActor of actors) updateActor(state);
  };

  const unsubscribe = channel.subscribeToChanges(() => followState(channel.getState()));
  const detachUser = () => {
    unsubscribe();
    followState(null);
  };
  return { counts, detachUser };
}
