import { DEVICE_SPECS } from '../../../../dev/devices';
import { createSimulator } from '../../../../dev/simulator';
import { simulateTest } from '../../../../test/support/simulateTests';
import { isComponentMissing } from '../detectCapabilities';

it.each(['iphone-pro', 'android-tof'])(
  'fails a part that %s is known to have but does not list',
  async deviceId => {
    const simulator = createSimulator(deviceId);
    simulator.phone.components.delete('barometer');

    expect(await simulateTest(simulator, 'barometer')).toMatchObject({
      outcome: 'fail',
      reason: 'not_detected',
    });
  }
);

it('uses runtime detection alone on an unknown model', async () => {
  const spec = DEVICE_SPECS['iphone-pro'];
  const simulator = createSimulator({ ...spec, info: { ...spec.info, modelId: 'iPhone99,1' } });
  simulator.phone.components.delete('barometer');

  expect((await simulateTest(simulator, 'barometer')).outcome).toBe('unsupported');
});

it('does not fail an absent part whose first probe hangs', async () => {
  const simulator = createSimulator('android-budget');
  const hangProbe = () => new Promise(() => {});
  // Detection runs at launch and again when the session starts.
  jest
    .spyOn(simulator.services.barometer, 'isAvailable')
    .mockImplementationOnce(hangProbe)
    .mockImplementationOnce(hangProbe);

  expect((await simulateTest(simulator, 'barometer')).outcome).toBe('unsupported');
});

it('accepts a part that the system lists at the second attempt', async () => {
  jest.useFakeTimers();
  const { phone, services } = createSimulator('android-tof');
  phone.components.delete('camera_main');
  setTimeout(() => phone.components.add('camera_main'), 500);

  const isMissing = isComponentMissing(services, 'camera_main', new AbortController().signal);
  await jest.advanceTimersByTimeAsync(2000);

  expect(await isMissing).toBe(false);
});
