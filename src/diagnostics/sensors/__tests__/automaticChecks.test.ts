import { createSimulator } from '../../../../dev/simulator';
import { simulateAffirmedTest, simulateTest } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';

let simulator;
beforeEach(() => {
  simulator = createSimulator('iphone-pro');
});

it('times out a silent barometer', async () => {
  simulator.services.barometer.subscribeToReadings = () => () => {};

  expect(await simulateTest(simulator, 'barometer')).toMatchObject({
    outcome: 'fail',
    reason: 'timeout',
  });
});

it.each([
  [[1009.4], 'skipped'],
  [[0, 1009.4, 1009.4], 'skipped'],
  [[0, 1009.4, 1009.41], 'pass'],
])('gives the barometer readings %j the affirmed outcome %s', async (readings, expectedOutcome) => {
  simulator.services.barometer.subscribeToReadings = listener => {
    readings.forEach(reading => listener(reading));
    return () => {};
  };

  expect((await simulateAffirmedTest(simulator, 'barometer')).outcome).toBe(expectedOutcome);
});

it('passes a barometer that changes while its prompt is shown', async () => {
  simulator.sensors.state.isBarometerStuck = true;
  const run = startRun(simulator, ['barometer']);
  await run.advanceTime(11_000);
  expect(run.getPrompt().reason).toBe('barometer_stuck');

  simulator.sensors.state.pressureHpa -= 0.1;
  await run.advanceTime(2000);

  expect(run.savedOutcomes).toEqual(['pass']);
});

it.each([
  [290, 'fail'],
  [640, 'pass'],
  [1085, 'pass'],
  [1110, 'fail'],
])('gives a barometer at %d hPa the outcome %s', async (pressureHpa, expectedOutcome) => {
  simulator.sensors.state.pressureHpa = pressureHpa;

  expect((await simulateTest(simulator, 'barometer')).outcome).toBe(expectedOutcome);
});

it('does not fail the barometer without the motion permission', async () => {
  simulator.phone.permissions.motion = 'denied';

  expect(await simulateTest(simulator, 'barometer')).toMatchObject({
    outcome: 'skipped',
    reason: 'permission_denied',
  });
});

it('does not fail ultra-wideband that is switched off', async () => {
  simulator.sensors.state.isUltraWidebandOn = false;

  expect(await simulateTest(simulator, 'ultra_wideband')).toMatchObject({
    outcome: 'skipped',
    reason: 'uwb_off',
  });
});
