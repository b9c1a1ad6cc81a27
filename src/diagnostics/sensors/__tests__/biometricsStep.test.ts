import { createSimulator } from '../../../../dev/simulator';
import { simulateTest } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';

it('needs the permission, and keeps Face ID supported, after it was refused', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.sensors.biometrics.isFaceIdDenied = true;

  expect(await simulateTest(simulator, 'biometrics')).toMatchObject({
    outcome: 'skipped',
    reason: 'face_id_denied',
  });
});

it.each(['iphone-pro', 'android-tof'])(
  'is blocked on %s with nothing enrolled, even if the prompt would succeed',
  async deviceId => {
    const simulator = createSimulator(deviceId);
    simulator.sensors.biometrics.isEnrolled = false;

    expect(await simulateTest(simulator, 'biometrics')).toMatchObject({
      outcome: 'skipped',
      reason: 'biometrics_not_enrolled',
    });
  }
);

it.each(['cancelled', 'rejected', 'lockedOut', 'unavailable'])(
  'does not fail a prompt that ends as %s',
  async scanOutcome => {
    const simulator = createSimulator('android-tof');
    simulator.sensors.biometrics.scanOutcome = scanOutcome;

    expect((await simulateTest(simulator, 'biometrics')).outcome).toBe('skipped');
  }
);

it('reminds a user who enrolled for the test to remove it', async () => {
  const simulator = createSimulator('android-tof');
  simulator.sensors.biometrics.isEnrolled = false;
  const run = startRun(simulator, ['biometrics']);
  await run.advanceTime(1000);

  simulator.sensors.biometrics.isEnrolled = true;
  await run.advanceTime(60_000);

  expect(run.getProgress().stage).toBe('reminder');
});
