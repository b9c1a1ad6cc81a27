import { DEVICE_SPECS } from '../../../../dev/devices';
import { createSimulator } from '../../../../dev/simulator';
import { simulateTest } from '../../../../test/support/simulateTests';

function createUnknownModel(deviceId) {
  const spec = DEVICE_SPECS[deviceId];
  return createSimulator({ ...spec, info: { ...spec.info, modelId: 'Future99,1' } });
}

const TABLET_ABSENT_KEYS = [
  'gps',
  'cellular_network',
  'cellular_call',
  'nfc',
  'proximity',
  'vibration',
  'button_mute',
  'button_camera',
  'charging_wireless',
  'ultra_wideband',
];

it.each(TABLET_ABSENT_KEYS)('marks %s unsupported on a Wi-Fi iPad', async testKey => {
  expect((await simulateTest(createSimulator('tablet-wifi'), testKey)).outcome).toBe('unsupported');
});

it.each(TABLET_ABSENT_KEYS)('marks %s unsupported on an unknown Wi-Fi iPad', async testKey => {
  expect((await simulateTest(createUnknownModel('tablet-wifi'), testKey)).outcome).toBe(
    'unsupported'
  );
});

it.each(['gps', 'button_mute', 'charging_wireless'])(
  'tests %s on an unknown iPhone',
  async testKey => {
    expect((await simulateTest(createUnknownModel('iphone-pro'), testKey)).outcome).toBe('pass');
  }
);

it.each(['gps', 'wifi', 'bluetooth', 'button_mute', 'button_camera'])(
  'marks %s unsupported where Android does not declare it',
  async testKey => {
    const simulator = createSimulator({ ...DEVICE_SPECS['android-budget'], features: [] });

    expect((await simulateTest(simulator, testKey)).outcome).toBe('unsupported');
  }
);

it.each(['gyroscope', 'barometer', 'nfc', 'biometrics'])(
  'fails a declared %s that the system does not list',
  async testKey => {
    const simulator = createSimulator('android-tof');
    simulator.phone.components.delete(testKey);

    expect(await simulateTest(simulator, testKey)).toMatchObject({
      outcome: 'fail',
      reason: 'not_detected',
    });
  }
);

it('fails an iPhone whose proximity sensor has been removed', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.phone.components.delete('proximity');

  expect((await simulateTest(simulator, 'proximity')).reason).toBe('not_detected');
});
