import { createSimulator } from '../../../../dev/simulator';
import { simulateAffirmedTest, simulateTest } from '../../../../test/support/simulateTests';

let simulator;
beforeEach(() => {
  simulator = createSimulator('iphone-pro');
});

it.each([
  [0.75, 'fail'],
  [0.82, 'pass'],
  [1.18, 'pass'],
  [1.25, 'fail'],
])('gives an accelerometer at %d g the outcome %s', async (gravityG, expectedOutcome) => {
  simulator.sensors.motion.gravityG = gravityG;

  expect((await simulateTest(simulator, 'accelerometer')).outcome).toBe(expectedOutcome);
});

it('does not fail the accelerometer of a device that is being shaken', async () => {
  simulator.sensors.motion.accelerationNoiseG = 0.5;

  expect(await simulateAffirmedTest(simulator, 'accelerometer')).toMatchObject({
    outcome: 'skipped',
    reason: 'device_moving',
  });
});

it('does not pass an accelerometer with one stuck axis', async () => {
  const { subscribeToReadings } = simulator.services.accelerometer;
  simulator.services.accelerometer.subscribeToReadings = listener =>
    subscribeToReadings(sample => listener({ ...sample, x: 0 }));

  expect((await simulateAffirmedTest(simulator, 'accelerometer')).reason).toBe('tilt_needed');
});

it('asks for a tilt before failing a coarse accelerometer that lies on a table', async () => {
  simulator.sensors.motion.accelerationNoiseG = 0;

  expect((await simulateAffirmedTest(simulator, 'accelerometer')).reason).toBe('tilt_needed');
});

it.each(['accelerometer', 'barometer'])('times out a silent %s', async testKey => {
  simulator.services[testKey].subscribeToReadings = () => () => {};

  expect(await simulateTest(simulator, testKey)).toMatchObject({
    outcome: 'fail',
    reason: 'timeout',
  });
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
