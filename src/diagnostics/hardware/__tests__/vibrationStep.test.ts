import { simulateCheckup } from '../../../../dev/simulateCheckup';
import { createSimulator } from '../../../../dev/simulator';
import { simulateTest } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';

it('does not ask about vibration in Low Power Mode on iOS', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.hardware.battery.isLowPowerMode = true;

  expect(await simulateTest(simulator, 'vibration')).toMatchObject({
    outcome: 'skipped',
    reason: 'low_power_mode',
  });
});

it('plays the pattern again on replay', async () => {
  const simulator = createSimulator('android-tof');
  const startPulse = jest.spyOn(simulator.services.vibrator, 'startPulse');
  const run = startRun(simulator, ['vibration']);
  await run.advanceTime(3000);

  await run.sendCommand('replay');
  await run.advanceTime(3000);

  expect(startPulse).toHaveBeenCalledTimes(8);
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

  expect(concurrentActivities).toEqual(new Set(['GPS receiver on', 'Vibrating']));
});
