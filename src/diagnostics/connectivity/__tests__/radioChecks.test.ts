import { getResultKind } from '@probewise/core';

import { createSimulator } from '../../../../dev/simulator';
import { simulateAffirmedTest, simulateTest } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';

describe.each([
  ['wifi_not_joined', 'android-tof', 'wifi', 'state', { isOnline: false }],
  ['bluetooth_off', 'android-tof', 'bluetooth', 'state', { bluetoothState: 'off' }],
  ['permission_denied', 'iphone-pro', 'bluetooth', 'state', { bluetoothState: 'unauthorized' }],
  ['nfc_off', 'android-tof', 'nfc', 'state', { isNfcOn: false }],
  [
    'sim_absent',
    'android-tof',
    'cellular_network',
    'phone',
    { missingAccessories: new Set(['sim']) },
  ],
  ['sim_locked', 'android-tof', 'cellular_network', 'cellular', { isSimLocked: true }],
  ['cellular_no_service', 'android-tof', 'cellular_network', 'cellular', { hasSignal: false }],
  [
    'sim_or_service_missing',
    'iphone-pro',
    'cellular_network',
    'phone',
    { missingAccessories: new Set(['sim']) },
  ],
])('%s on %s', (reason, deviceId, testKey, stateName, condition) => {
  let simulator;
  let healthyState;
  const getState = () =>
    stateName === 'phone' ? simulator.phone : simulator.connectivity[stateName];
  beforeEach(() => {
    simulator = createSimulator(deviceId);
    healthyState = { ...getState() };
    Object.assign(getState(), condition);
  });

  it('is skipped with its reason, not failed', async () => {
    expect(await simulateTest(simulator, testKey)).toMatchObject({ outcome: 'skipped', reason });
  });

  it('passes without a tap once the condition clears', async () => {
    const run = startRun(simulator, [testKey]);
    await run.advanceTime(60_000);

    Object.assign(getState(), healthyState);
    await run.advanceTime(3000);

    expect(run.results[testKey].outcome).toBe('pass');
  });
});

it.each([
  [5000, 'pass'],
  [60_000, 'fail'],
])(
  'gives Bluetooth that is unknown for %d ms the outcome %s',
  async (startupMs, expectedOutcome) => {
    const simulator = createSimulator('iphone-pro');
    simulator.connectivity.state.bluetoothStartupMs = startupMs;

    expect((await simulateTest(simulator, 'bluetooth')).outcome).toBe(expectedOutcome);
  }
);

it('does not pass a modem that is attached for emergency calls only', async () => {
  const simulator = createSimulator('android-tof');
  simulator.services.cellular.getStatus = async () => ({ simState: 'absent', isRegistered: true });

  expect((await simulateAffirmedTest(simulator, 'cellular_network')).reason).toBe('sim_absent');
});

it.each(['iphone-pro', 'android-tof'])(
  'does not fail the call on %s without a SIM',
  async deviceId => {
    const simulator = createSimulator(deviceId);
    simulator.phone.missingAccessories.add('sim');

    expect((await simulateTest(simulator, 'cellular_call')).outcome).toBe('skipped');
  }
);

it.each([
  [true, 'measured'],
  [false, 'status'],
])('passes Bluetooth, when hasNearbyDevice is %s, as %s', async (hasNearbyDevice, expectedKind) => {
  const simulator = createSimulator('android-tof');
  simulator.connectivity.state.hasNearbyDevice = hasNearbyDevice;

  const result = await simulateTest(simulator, 'bluetooth');

  expect([result.outcome, getResultKind(result)]).toEqual(['pass', expectedKind]);
});

it('asks about a missing network once for the network test and the call', async () => {
  const simulator = createSimulator('android-tof');
  simulator.connectivity.cellular.hasSignal = false;
  const run = startRun(simulator, ['cellular_network', 'cellular_call']);
  await run.advanceTime(1000);

  await run.sendCommand('skip');

  expect(run.results.cellular_call).toMatchObject({
    outcome: 'skipped',
    reason: 'cellular_no_service',
  });
});
