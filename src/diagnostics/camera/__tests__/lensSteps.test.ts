import { simulateCheckup } from '../../../../dev/simulateCheckup';
import { createSimulator } from '../../../../dev/simulator';
import { simulateOutcomes } from '../../../../test/support/simulateOutcomes';
import { simulateAffirmedTest, simulateTest } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';
import { LENS_KEYS } from '../lenses';

const TEST_KEYS = [...LENS_KEYS, 'autofocus', 'flash'];

function createCameraPhone(conditions = {}, deviceId = 'android-tof') {
  const simulator = createSimulator(deviceId);
  simulator.phone.components.add('camera_extra');
  Object.assign(simulator.camera.hardware, conditions);
  return simulator;
}

describe.each(['iphone-pro', 'android-tof'])('on %s', deviceId => {
  it.each(TEST_KEYS)('passes a working %s', async testKey => {
    const result = await simulateTest(createCameraPhone({}, deviceId), testKey);

    expect(result).toMatchObject({ outcome: 'pass', method: 'auto' });
  });

  it.each(TEST_KEYS)('fails a broken %s and nothing else', async testKey => {
    const simulator = createCameraPhone({}, deviceId);
    simulator.phone.brokenComponents.add(testKey);

    expect((await simulateOutcomes(simulator, TEST_KEYS)).fail).toEqual([testKey]);
  });
});

it.each([
  ['black', 'picture_black'],
  ['flat', 'picture_flat'],
  ['stripes', 'picture_flat'],
  ['static', 'picture_flat'],
  ['frozen', 'picture_frozen'],
  ['noFrames', 'picture_missing'],
])('asks about a lens whose fault is %s, and keeps the reason %s', async (fault, reason) => {
  const simulator = createCameraPhone({ faults: { camera_telephoto: fault } });

  const result = await simulateTest(simulator, 'camera_telephoto');

  expect(result).toMatchObject({ outcome: 'fail', method: 'manual', reason });
});

it.each(LENS_KEYS)('opens the full preview in the single test of %s on iOS', async testKey => {
  const simulator = createCameraPhone({}, 'iphone-pro');
  const openPreview = jest.spyOn(simulator.services.cameraPreview, 'openPreview');

  await simulateTest(simulator, testKey);

  expect(openPreview.mock.calls.map(([{ lensName }]) => lensName)).toEqual([testKey]);
});

it('opens each lens once for all camera tests', async () => {
  const simulator = createCameraPhone();
  const openLens = jest.spyOn(simulator.services.cameraProbe, 'openLens');

  await simulateOutcomes(simulator, TEST_KEYS);

  expect(openLens).toHaveBeenCalledTimes(LENS_KEYS.length);
});

it.each(['iphone-pro', 'android-tof', 'android-budget', 'tablet-wifi'])(
  'needs one instruction for each side of a healthy %s, and no tap',
  async deviceId => {
    const checkup = await simulateCheckup(createSimulator(deviceId), TEST_KEYS);

    expect(checkup).toMatchObject({ instructionCount: 2, tapCount: 0 });
  }
);

it.each(['black', 'flat', 'frozen', 'noFrames', 'refused'])(
  'ignores a pass command for a lens whose fault is %s',
  async fault => {
    const run = startRun(createCameraPhone({ faults: { camera_main: fault } }), ['camera_main']);
    await run.advanceTime(15_000);

    await run.sendCommand('pass');

    expect(run.getPhase()).toMatchObject({ kind: 'prompt', answers: ['skip', 'fail'] });
  }
);

it('skips a working lens that the vendor keeps from apps', async () => {
  const simulator = createCameraPhone({ faults: { camera_ultrawide: 'refused' } });

  const result = await simulateAffirmedTest(simulator, 'camera_ultrawide');

  expect(result).toMatchObject({ outcome: 'skipped', reason: 'lens_unavailable' });
});

it('fails nothing while another app holds the camera', async () => {
  const outcomes = await simulateOutcomes(createCameraPhone({ isBusy: true }), TEST_KEYS);

  expect(outcomes).toEqual({ skipped: TEST_KEYS });
});

it('reports no fault for a lens whose stream is interrupted', async () => {
  const simulator = createCameraPhone({ faults: { camera_front: 'noFrames' } });
  simulator.phone.subscribeToActivities(() => (simulator.camera.hardware.isBusy = true));

  const result = await simulateTest(simulator, 'camera_front');

  expect(result).toMatchObject({ outcome: 'skipped', reason: 'interrupted' });
});

it('withdraws the prompt when another app takes the camera', async () => {
  const simulator = createCameraPhone({ faults: { camera_telephoto: 'flat' } });
  const run = startRun(simulator, ['camera_telephoto']);
  await run.advanceTime(10_000);

  simulator.camera.hardware.isBusy = true;
  await run.advanceTime(1000);

  expect(run.getPhase()).toMatchObject({ prompt: { reason: 'interrupted' } });
});

describe('enumeration', () => {
  it.each([
    ['android-budget', 'camera_main'],
    ['android-budget', 'camera_front'],
    ['android-tof', 'camera_main'],
    ['iphone-pro', 'camera_main'],
    ['iphone-pro', 'camera_telephoto'],
  ])('on %s fails a removed %s', async (deviceId, testKey) => {
    const simulator = createSimulator(deviceId);
    simulator.phone.components.delete(testKey);

    const result = await simulateTest(simulator, testKey);

    expect(result).toMatchObject({ outcome: 'fail', reason: 'not_detected' });
  });

  it('tests every lens when the list is empty for a moment', async () => {
    const simulator = createCameraPhone({ emptyListMs: 1000 });

    expect(await simulateOutcomes(simulator, TEST_KEYS)).toEqual({ pass: TEST_KEYS });
  });
});

describe('autofocus', () => {
  it('is unsupported on a fixed-focus lens, which still passes', async () => {
    const simulator = createCameraPhone();
    simulator.phone.components.delete('autofocus');

    const outcomes = await simulateOutcomes(simulator, ['camera_main', 'autofocus']);

    expect(outcomes).toEqual({ pass: ['camera_main'], unsupported: ['autofocus'] });
  });

  it('does not accept the focus lock of a stuck actuator', async () => {
    const simulator = createCameraPhone();
    simulator.phone.brokenComponents.add('autofocus');

    expect(await simulateTest(simulator, 'autofocus')).toMatchObject({
      reason: 'focus_unchanged',
      measured: { isFocusLocked: true },
    });
  });

  it('asks with a neutral reason where the system cannot move the lens', async () => {
    const result = await simulateTest(createCameraPhone({ hasManualFocus: false }), 'autofocus');

    expect(result).toMatchObject({ outcome: 'pass', method: 'manual', reason: 'focus_unmeasured' });
  });

  it('continues by itself once its covered lens is uncovered', async () => {
    const simulator = createCameraPhone({ faults: { camera_main: 'black' } });
    const run = startRun(simulator, ['autofocus']);
    await run.advanceTime(10_000);

    simulator.camera.hardware.faults = {};
    await run.advanceTime(3000);

    expect(run.results.autofocus).toMatchObject({ outcome: 'pass', method: 'auto' });
  });

  it('asks the user when no focus lock arrives', async () => {
    const result = await simulateAffirmedTest(
      createCameraPhone({ canLockFocus: false }),
      'autofocus'
    );

    expect(result).toMatchObject({ outcome: 'pass', method: 'manual' });
  });
});

it('passes a covered main lens and its autofocus once the lens is uncovered', async () => {
  const simulator = createCameraPhone({ faults: { camera_main: 'black' } });
  const run = startRun(simulator, ['camera_main', 'autofocus']);
  await run.advanceTime(30_000);

  simulator.camera.hardware.faults = {};
  await run.advanceTime(10_000);

  expect(run.savedOutcomes).toEqual(['pass', 'pass']);
});

it('asks separately about each lens that does not open', async () => {
  const faults = { camera_ultrawide: 'refused', camera_telephoto: 'refused' };
  const run = startRun(createCameraPhone({ faults }), Object.keys(faults));
  await run.advanceTime(1000);

  await run.sendCommand('skip');
  await run.sendCommand('fail');

  expect(run.savedOutcomes).toEqual(['skipped', 'fail']);
});
