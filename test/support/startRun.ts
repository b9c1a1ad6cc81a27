import { CHECKUP_STEPS } from '@/diagnostics/areas';
import { runCheckup } from '@/diagnostics/runner/runCheckup';
import { RunnerChannel } from '@/diagnostics/runner/RunnerChannel';

import { attachSimulatedUser } from '../../dev/user/simulatedUser';

afterEach(() => jest.useRealTimers());

/** Runs `testKeys` on Jest's fake timers. The simulated user makes gestures; the test presses buttons. */
export function startRun(simulator, testKeys) {
  jest.useFakeTimers();
  const channel = new RunnerChannel();
  const controller = new AbortController();
  const results = {};
  attachSimulatedUser(simulator, channel, 'gestures');
  runCheckup({
    steps: CHECKUP_STEPS,
    testKeys,
    services: simulator.services,
    channel,
    signal: controller.signal,
    saveResult: async update => void (results[update.testKey] = update),
  });

  const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);
  const performAction = action => value => {
    action(value);
    return advanceTime(1000);
  };
  return {
    results,
    advanceTime,
    getPhase: () => channel.getState().phase,
    getProgress: channel.getProgress,
    sendCommand: performAction(channel.sendCommand),
    sendInput: performAction(channel.sendInput),
    exitRun: performAction(() => controller.abort()),
  };
}
