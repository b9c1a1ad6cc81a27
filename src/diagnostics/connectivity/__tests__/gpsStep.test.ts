import { createSimulator } from '../../../../dev/simulator';
import { simulateAffirmedTest, simulateTest } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';

describe.each(['iphone-pro', 'android-tof'])('%s', deviceId => {
  it.each([
    ['indoors', { isIndoors: true }, 'gps_no_fix'],
    ['with location off', { isEnabled: false }, 'location_off'],
    ['with approximate location', { isPrecise: false }, 'location_approximate'],
    ['on a coarse fix', { fixOverrides: { horizontalAccuracyM: 1000 } }, 'gps_no_fix'],
    ['on a fix without an accuracy', { fixOverrides: { horizontalAccuracyM: null } }, 'gps_no_fix'],
    ['on a cached fix', { fixOverrides: { timestampMs: Date.now() - 600_000 } }, 'gps_no_fix'],
    ['on a mocked fix', { fixOverrides: { isMocked: true } }, 'gps_mocked'],
  ])('neither passes nor fails %s', async (_name, condition, reason) => {
    const simulator = createSimulator(deviceId);
    Object.assign(simulator.connectivity.location, condition);

    expect(await simulateAffirmedTest(simulator, 'gps')).toMatchObject({
      outcome: 'skipped',
      reason,
    });
  });

  it('fails a dead receiver despite an accurate network fix', async () => {
    const simulator = createSimulator(deviceId);
    simulator.phone.brokenComponents.add('gps');
    simulator.connectivity.location.fixOverrides = { horizontalAccuracyM: 12 };

    expect(await simulateTest(simulator, 'gps')).toMatchObject({
      outcome: 'fail',
      reason: 'timeout',
    });
  });
});

it('passes when the clock of the device is wrong', async () => {
  const simulator = createSimulator('android-tof');
  const { watchFixes } = simulator.services.location;
  simulator.services.location.watchFixes = listener =>
    watchFixes(fix => listener({ ...fix, timestampMs: fix.timestampMs + 1e10 }));

  expect((await simulateTest(simulator, 'gps')).outcome).toBe('pass');
});

it('records accuracy and satellites, and nothing else', async () => {
  expect((await simulateTest(createSimulator('android-tof'), 'gps')).measured).toEqual({
    gpsAccuracyM: 5,
    visibleSatelliteCount: 14,
    usedSatelliteCount: 9,
  });
});

it('records no failure at the timeout before the user has answered', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.connectivity.location.isIndoors = true;
  const run = startRun(simulator, ['gps']);

  await run.advanceTime(120_000);

  expect(run.results).toEqual({});
});

it('passes without a tap when the first fix comes after the countdown', async () => {
  const simulator = createSimulator('android-tof');
  simulator.connectivity.location.isIndoors = true;
  const run = startRun(simulator, ['gps']);
  await run.advanceTime(120_000);

  simulator.connectivity.location.isIndoors = false;
  await run.advanceTime(3000);

  expect(run.results.gps.outcome).toBe('pass');
});

it('skips when the user says during the countdown that they are indoors', async () => {
  const run = startRun(createSimulator('android-tof'), ['gps']);
  await run.advanceTime(5000);

  await run.sendInput('indoors');

  expect(run.results.gps).toMatchObject({
    outcome: 'skipped',
    measured: { visibleSatelliteCount: 4 },
  });
});

it.each([
  ['granted', true],
  ['undetermined', false],
])(
  'with the permission %s, has the receiver on during earlier tests: %s',
  async (status, isExpectedOn) => {
    const simulator = createSimulator('iphone-pro');
    simulator.phone.permissions.location = status;

    await startRun(simulator, ['charging_wired', 'gps']).advanceTime(1000);

    expect(simulator.phone.listActivities().includes('GPS receiver on')).toBe(isExpectedOn);
  }
);
