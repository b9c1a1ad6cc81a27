import { simulateCheckup } from '../../../../dev/simulateCheckup';
import { createSimulator } from '../../../../dev/simulator';

it.each([
  [['barometer', 'accelerometer', 'compass', 'proximity']],
  [['gyroscope', 'proximity', 'ambient_light']],
])('skips %j with one answer when every sensor is silent', async testKeys => {
  const simulator = createSimulator('android-tof');
  simulator.phone.areSensorsDisabled = true;

  const { record, tapCount } = await simulateCheckup(simulator, testKeys);

  expect(tapCount).toBe(1);
  expect(record.results).toMatchObject(
    testKeys.map(() => ({ outcome: 'skipped', reason: 'sensors_disabled' }))
  );
});
