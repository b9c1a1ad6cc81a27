import { isUnconfirmed, TEST_DEFINITIONS } from '@probewise/core';

import { FULLY_EQUIPPED_SPECS, listComponents } from '../../dev/devices';
import { createSimulator } from '../../dev/simulator';
import { startRun } from '../support/startRun';

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 500;

/** These only read a value or take input, so they have nothing to release. */
const KEYS_WITHOUT_HARDWARE = [
  'touch_grid',
  'multitouch',
  'button_camera',
  'storage',
  'battery_level',
  'charging_state',
  'ultra_wideband',
  'wifi',
  'cellular_network',
  'cellular_call',
  'nfc',
  'charging_wired',
  'charging_wireless',
];

const CASES = FULLY_EQUIPPED_SPECS.flatMap(spec =>
  TEST_DEFINITIONS.filter(
    ({ key, component }) =>
      !KEYS_WITHOUT_HARDWARE.includes(key) && listComponents(spec).includes(component)
  ).map(({ key }) => ({ spec, platform: spec.info.platform, testKey: key }))
).filter(({ platform, testKey }) => platform === 'android' || testKey !== 'ambient_light');

describe.each(['skip', 'exit'])('on %s', action => {
  describe.each(CASES)('$testKey on $platform', ({ spec, testKey }) => {
    let phone, run, activitiesAtInterruption;

    beforeAll(async () => {
      const simulator = createSimulator(spec);
      ({ phone } = simulator);
      run = startRun(simulator, [testKey]);
      for (
        let index = 0;
        index < MAX_POLL_COUNT && phone.listActivities().length === 0;
        index += 1
      ) {
        await run.advanceTime(POLL_INTERVAL_MS);
      }
      await run.advanceTime(200);
      activitiesAtInterruption = phone.listActivities();
      await (action === 'skip' ? run.sendCommand('skip') : run.exitRun());
    });

    it('releases the hardware', () => {
      expect(activitiesAtInterruption).not.toEqual([]);
      expect(phone.listActivities()).toEqual([]);
    });

    it('records nothing against the part', () => {
      const results = Object.values(run.results);

      expect(results.filter(result => result.outcome === 'fail' || isUnconfirmed(result))).toEqual(
        []
      );
    });
  });
});
