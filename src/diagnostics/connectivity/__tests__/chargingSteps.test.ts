import { createSimulator } from '../../../../dev/simulator';
import { simulateTest } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';

it.each([
  ['iphone-pro', 'full', 'full'],
  ['android-tof', 'paused', 'paused'],
  ['android-tof', 'unplugged', 'paused'],
])(
  'passes %s that reports %s with power connected',
  async (deviceId, reportedState, chargeState) => {
    const simulator = createSimulator(deviceId);
    simulator.hardware.battery.connectedChargeState = reportedState;

    expect(await simulateTest(simulator, 'charging_wired')).toMatchObject({
      outcome: 'pass',
      measured: { chargeState },
    });
  }
);

it('does not pass a dead port on power from a pad connected before the test', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.phone.brokenComponents.add('charging_wired');
  simulator.hardware.battery.connectedCharger = 'wireless';

  expect((await simulateTest(simulator, 'charging_wired')).outcome).toBe('fail');
});

it('does not accept the wrong kind of charger on Android', async () => {
  const simulator = createSimulator('android-tof');
  simulator.hardware.battery.chosenChargers.wireless = 'cable';
  const run = startRun(simulator, ['charging_wireless']);

  await run.advanceTime(60_000);

  expect(run.getProgress().connection).toBe('other');
  expect(run.results).toEqual({});
});

it('waits for the user to confirm the kind of charger on iOS', async () => {
  const run = startRun(createSimulator('iphone-pro'), ['charging_wired']);

  await run.advanceTime(60_000);

  expect(run.getProgress().heldFraction).toBe(1);
  expect(run.results).toEqual({});
});

it('starts the 20 s only when the user says that the cable is in', async () => {
  const simulator = createSimulator('android-tof');
  simulator.phone.brokenComponents.add('charging_wired');
  const run = startRun(simulator, ['charging_wired']);
  await run.advanceTime(120_000);

  await run.sendInput('connected');
  await run.advanceTime(18_000);
  expect(run.getPhase().kind).toBe('measuring');

  await run.advanceTime(2000);
  expect(run.getPrompt()).toMatchObject({ status: 'suspect', reason: 'cable_no_power' });
});

it('skips without a charger', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.phone.missingAccessories.add('cable');

  expect(await simulateTest(simulator, 'charging_wired')).toMatchObject({
    outcome: 'skipped',
    reason: 'charger_missing',
  });
});

it('marks wireless charging unsupported when the user says that there is no coil', async () => {
  expect((await simulateTest(createSimulator('android-budget'), 'charging_wireless')).outcome).toBe(
    'unsupported'
  );
});

it('does not fail an Android phone without a coil that is left on a pad', async () => {
  const run = startRun(createSimulator('android-budget'), ['charging_wireless']);
  await run.advanceTime(1000);

  await run.sendInput('connected');
  await run.advanceTime(60_000);

  expect(run.getPrompt().reason).toBe('charging_coil_unknown');
  expect(run.results).toEqual({});
});

it('skips when the user tries again after a timeout and then has no charger', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.phone.brokenComponents.add('charging_wired');
  const run = startRun(simulator, ['charging_wired']);
  await run.advanceTime(1000);
  await run.sendInput('connected');
  await run.advanceTime(30_000);

  await run.sendCommand('retry');
  await run.sendInput('noCharger');

  expect(run.savedOutcomes).toEqual(['skipped']);
});

describe.each(['iphone-pro', 'android-tof'])('a loose port on %s', deviceId => {
  it.each([
    { onMs: 300, offMs: 300 },
    { onMs: 2500, offMs: 300 },
    { onMs: 300, offMs: 5000 },
  ])('is found when power is on for $onMs ms and off for $offMs ms', async portCycle => {
    const simulator = createSimulator(deviceId);
    simulator.hardware.battery.portCycle = portCycle;

    expect(await simulateTest(simulator, 'charging_wired')).toMatchObject({
      outcome: 'fail',
      reason: 'power_intermittent',
    });
  });
});

it('passes a plug that breaks contact once as it goes in', async () => {
  const simulator = createSimulator('android-tof');
  const run = startRun(simulator, ['charging_wired']);
  await run.advanceTime(7000);

  simulator.hardware.battery.isCableFaulty = true;
  await run.advanceTime(300);
  simulator.hardware.battery.isCableFaulty = false;
  await run.advanceTime(7000);

  expect(run.results.charging_wired).toMatchObject({
    outcome: 'pass',
    measured: { powerDropCount: 1 },
  });
});

it.each([
  [0.2, { outcome: 'fail', reason: 'not_charging' }],
  [null, { outcome: 'fail', reason: 'not_charging' }],
  [0.8, { outcome: 'pass' }],
])('judges a battery at level %p that does not charge as %j', async (level, expectedResult) => {
  const simulator = createSimulator('android-tof');
  Object.assign(simulator.hardware.battery, { level, connectedChargeState: 'paused' });

  expect(await simulateTest(simulator, 'charging_wired')).toMatchObject(expectedResult);
});

it.each(['charging_wired', 'charging_wireless'])(
  'does not blame %s when the system reports no charge state',
  async testKey => {
    const simulator = createSimulator('iphone-pro');
    simulator.phone.brokenComponents.add('battery');

    expect(await simulateTest(simulator, testKey)).toMatchObject({
      outcome: 'skipped',
      reason: 'power_status_unknown',
    });
  }
);
