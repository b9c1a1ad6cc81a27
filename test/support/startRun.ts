import { planCheckup } from '@/diagnostics/checkupPlan';
import { runCheckup } from '@/diagnostics/runner/runCheckup';
import { RunnerChannel } from '@/diagnostics/runner/RunnerChannel';

import { attachSimulatedUser } from '../../dev/user/simulatedUser';

afterEach(() => jest.useRealTimers());

/** Runs `plan` on Jest's fake timers. The simulated user makes gestures; the test presses buttons. */
export function startPlan(simulator, plan, options = {}) {
  jest.useFakeTimers();
  const channel = new RunnerChannel();
  const controller = new AbortController();
  const results = {};
  const savedOutcomes = [];
  attachSimulatedUser(simulator, channel, 'gestures');
  const completion = runCheckup({
    ...options,
    plan,
    sessionId: 'session',
    services: simulator.services,
    channel,
    signal: controller.signal,
    saveResult: async update => {
      results[update.testKey] = update;
      savedOutcomes.push(update.outcome);
    },
  });

  const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);
  const performAction = action => value => {
    action(value);
    return advanceTime(1000);
  };
  return {
    results,
    savedOutcomes,
    channel,
    completion,
    advanceTime,
    getState: channel.getState,
    getPrompt: () => channel.getState().phase.prompt,
    getPhase: () => channel.getState().phase,
    getProgress: channel.getProgress,
    sendCommand: performAction(channel.sendCommand),
    sendInput: performAction(channel.sendInput),
    exitRun: performAction(() => controller.abort()),
  };
}

export function startRun(simulator, testKeys, options = {}) {
  return startPlan(simulator, planCheckup(testKeys), options);
}
