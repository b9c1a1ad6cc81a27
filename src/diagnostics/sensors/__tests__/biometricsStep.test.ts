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

describe('with a face enrolled beside a fingerprint sensor', () => {
  let simulator;
  beforeEach(() => {
    simulator = createSimulator('android-tof');
    simulator.sensors.biometrics.enrolledFaceClass = 'weak';
  });

  it('does not let the face pass a sensor that never matches', async () => {
    simulator.phone.brokenComponents.add('biometrics');

    expect((await simulateTest(simulator, 'biometrics', 'affirming')).reason).toBe(
      'biometrics_rejected'
    );
  });

  it('does not let the face pass an unavailable sensor', async () => {
    simulator.sensors.biometrics.isSensorUnavailable = true;

    expect((await simulateTest(simulator, 'biometrics', 'affirming')).reason).toBe(
      'biometrics_unavailable'
    );
  });

  it('reports no fault when no finger is enrolled', async () => {
    simulator.sensors.biometrics.isEnrolled = false;

    expect((await simulateTest(simulator, 'biometrics')).reason).toBe('fingerprint_not_enrolled');
  });

  it.each([
    [[], 'pass'],
    [['biometrics'], 'fail'],
  ])(
    'asks which was used when the face is strong, and with %j broken ends as %s',
    async (components, outcome) => {
      components.forEach(component => simulator.phone.brokenComponents.add(component));
      simulator.sensors.biometrics.enrolledFaceClass = 'strong';

      expect(await simulateTest(simulator, 'biometrics')).toMatchObject({
        outcome,
        method: 'manual',
      });
    }
  );
});
