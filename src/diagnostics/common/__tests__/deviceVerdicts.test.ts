import {
  createResultTranslator,
  getTestDefinition,
  listMeasurements,
  summarizeResult,
} from '@probewise/core';

import { DEVICE_SPECS } from '../../../../dev/devices';
import { createSimulator } from '../../../../dev/simulator';
import { simulateTest } from '../../../../test/support/simulateTests';

const SHARED_KEYS = [
  'storage',
  'battery_level',
  'charging_state',
  'button_volume_up',
  'button_volume_down',
  'button_power',
  'vibration',
  'biometrics',
  'accelerometer',
  'gyroscope',
  'compass',
  'proximity',
  'ambient_light',
  'barometer',
  'ultra_wideband',
  'wifi',
  'cellular_network',
  'cellular_call',
  'bluetooth',
  'gps',
  'nfc',
  'charging_wired',
  'charging_wireless',
];

const PLATFORMS = [
  {
    platform: 'iOS',
    spec: {
      ...DEVICE_SPECS['iphone-pro'],
      info: { ...DEVICE_SPECS['iphone-pro'].info, modelId: 'iPhone17,1' },
      absentComponents: [],
    },
    testKeys: [...SHARED_KEYS, 'button_mute', 'button_camera'],
    manualKeys: ['button_camera', 'ambient_light', 'cellular_call'],
  },
  {
    platform: 'Android',
    spec: { ...DEVICE_SPECS['android-tof'], absentComponents: [] },
    testKeys: SHARED_KEYS,
    manualKeys: ['cellular_call'],
  },
];

const t = createResultTranslator();

describe.each(PLATFORMS)('$platform', ({ spec, testKeys, manualKeys }) => {
  describe.each(testKeys)('%s', testKey => {
    const createBrokenSimulator = () =>
      createSimulator({ ...spec, brokenComponents: [getTestDefinition(testKey).component] });

    it('passes working hardware', async () => {
      expect(await simulateTest(createSimulator(spec), testKey)).toMatchObject({
        outcome: 'pass',
        method: manualKeys.includes(testKey) ? 'manual' : 'auto',
      });
    });

    it('fails broken hardware', async () => {
      expect((await simulateTest(createBrokenSimulator(), testKey)).outcome).toBe('fail');
    });

    it('has words for both outcomes and for every figure', async () => {
      for (const simulator of [createSimulator(spec), createBrokenSimulator()]) {
        const result = await simulateTest(simulator, testKey);

        expect(summarizeResult(t, result)).not.toBe(t(`defaultSummaries.${result.outcome}`));
        expect(listMeasurements(t, result)).toHaveLength(Object.keys(result.measured ?? {}).length);
      }
    });
  });
});
