import { createSimulator } from '../../../../dev/simulator';
import { simulateTest } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';

describe.each([
  ['wifi_not_joined', 'android-tof', 'wifi', 'state', { isWifiOn: false }],
  ['bluetooth_off', 'android-tof', 'bluetooth', 'state', { bluetoothState: 'off' }],
  ['permission_denied', 'iphone-pro', 'bluetooth', 'state', { bluetoothState: 'unauthorized' }],
  ['nfc_off', 'android-tof', 'nfc', 'state', { isNfcOn: false }],
  ['sim_absent', 'android-tof', 'cellular_network', 'cellular', { simState: 'absent' }],
  ['sim_locked', 'android-tof', 'cellular_network', 'cellular', { simState: 'locked' }],
  ['cellular_no_service', 'android-tof', 'cellular_network', 'cellular', { hasSignal: false }],
  ['sim_or_service_missing', 'iphone-pro', 'cellular_network', 'cellular', { simState: 'absent' }],
])('%s on %s', (reason, deviceId, testKey, stateName, condition) => {
  let simulator;
  let healthyState;
  beforeEach(() => {
    simulator = createSimulator(deviceId);
    healthyState = { ...simulator.connectivity[stateName] };
    Object.assign(simulator.connectivity[stateName], condition);
  });

  it('is skipped with its reason, not failed', async () => {
    expect(await simulateTest(simulator, testKey)).toMatchObject({ outcome: 'skipped', reason });
  });

  it('passes without a tap once the condition clears', async () => {
    const run = startRun(simulator, [testKey]);
    await run.advanceTime(60_000);

    Object.assign(simulator.connectivity[stateName], healthyState);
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

  expect((await simulateTest(simulator, 'cellular_network')).reason).toBe('sim_absent');
});

it.each(['iphone-pro', 'android-tof'])(
  'does not fail the call on %s without a SIM',
  async deviceId => {
    const simulator = createSimulator(deviceId);
    simulator.connectivity.cellular.simState = 'absent';

    expect((await simulateTest(simulator, 'cellular_call')).outcome).toBe('skipped');
  }
);
