import fc from 'fast-check';

import { simulateCheckup } from '../../../../dev/simulateCheckup';
import { createSimulator } from '../../../../dev/simulator';
import { simulateAffirmedTest, simulateTest } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';

it('does not ask about vibration in Low Power Mode on iOS', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.hardware.battery.isLowPowerMode = true;

  expect(await simulateTest(simulator, 'vibration')).toMatchObject({
    outcome: 'skipped',
    reason: 'low_power_mode',
  });
});

function createDeadMotorSimulator(deviceId) {
  const simulator = createSimulator(deviceId);
  simulator.phone.brokenComponents.add('vibration');
  return simulator;
}

function addTremor(simulator, amplitudeG) {
  simulator.sensors.motion.readShakeG = () => ({
    x: amplitudeG * Math.sin(Date.now() / 16),
    y: 0,
    z: 0,
  });
}

it('measures an Android motor within 1.2 s', async () => {
  const { record, durationSec } = await simulateCheckup(createSimulator('android-tof'), [
    'vibration',
  ]);

  expect(record.results).toMatchObject([{ outcome: 'pass', method: 'auto' }]);
  expect(durationSec).toBeLessThanOrEqual(1.2);
});

it('measures the weak motor of an iPhone at rest', async () => {
  expect(await simulateTest(createSimulator('iphone-pro'), 'vibration')).toMatchObject({
    outcome: 'pass',
    method: 'auto',
  });
});

it('measures a motor that takes 110 ms to start and to stop', async () => {
  const simulator = createSimulator('android-budget');
  simulator.hardware.vibrator.latencyMs = 110;

  expect(await simulateTest(simulator, 'vibration')).toMatchObject({
    outcome: 'pass',
    method: 'auto',
  });
});

it('asks neutrally when a hand hides the weak motor of an iPhone', async () => {
  const simulator = createSimulator('iphone-pro');
  addTremor(simulator, 0.01);

  expect(await simulateTest(simulator, 'vibration')).toMatchObject({
    outcome: 'pass',
    method: 'manual',
    reason: undefined,
  });
});

it('holds readings without any shaking against an Android motor', async () => {
  const result = await simulateAffirmedTest(createDeadMotorSimulator('android-tof'), 'vibration');

  expect(result.reason).toBe('vibration_not_detected');
});

it.each([
  ['on an iPhone', 'iphone-pro', () => {}],
  ['in a shaking hand', 'android-tof', simulator => addTremor(simulator, 0.3)],
  [
    'with a frozen accelerometer',
    'android-tof',
    ({ phone }) => phone.brokenComponents.add('accelerometer'),
  ],
  ['with the sensors off', 'android-tof', ({ phone }) => (phone.areSensorsDisabled = true)],
])('holds nothing against a motor %s', async (_name, deviceId, applyCondition) => {
  const simulator = createDeadMotorSimulator(deviceId);
  applyCondition(simulator);

  expect(await simulateAffirmedTest(simulator, 'vibration')).toMatchObject({
    method: 'manual',
    reason: undefined,
  });
});

it('never passes a dead motor that is shaken in bursts of any rhythm', async () => {
  const rhythms = fc.record({
    periodMs: fc.integer({ min: 100, max: 1500 }),
    phaseMs: fc.nat(1500),
    dutyPercent: fc.integer({ min: 5, max: 95 }),
  });
  const property = fc.asyncProperty(rhythms, async ({ periodMs, phaseMs, dutyPercent }) => {
    const simulator = createDeadMotorSimulator('android-tof');
    simulator.sensors.motion.readShakeG = () => {
      const isInBurst = (Date.now() + phaseMs) % periodMs < (periodMs * dutyPercent) / 100;
      return { x: isInBurst ? simulator.phone.random.nextGaussian() : 0, y: 0, z: 0 };
    };

    expect((await simulateTest(simulator, 'vibration')).outcome).toBe('fail');
  });

  await fc.assert(property, { seed: 1, numRuns: 30 });
});

it('plays the pattern again on replay', async () => {
  const simulator = createDeadMotorSimulator('android-tof');
  const startPulse = jest.spyOn(simulator.services.vibrator, 'startPulse');
  const run = startRun(simulator, ['vibration']);
  await run.advanceTime(8000);
  startPulse.mockClear();

  await run.sendCommand('replay');
  await run.advanceTime(3000);

  expect(startPulse).toHaveBeenCalledTimes(3);
});

it('vibrates with no camera or microphone in use during a full checkup', async () => {
  const simulator = createSimulator('iphone-pro');
  const concurrentActivities = new Set();
  simulator.phone.subscribeToActivities(() => {
    const activities = simulator.phone.listActivities();
    if (activities.includes('Vibrating'))
      activities.forEach(name => concurrentActivities.add(name));
  });

  await simulateCheckup(simulator);

  expect(concurrentActivities).toEqual(
    new Set(['GPS receiver on', 'Reading sensors', 'Vibrating'])
  );
});
