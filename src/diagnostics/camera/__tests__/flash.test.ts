import { isUnconfirmed } from '@probewise/core';

import { createSimulator } from '../../../../dev/simulator';
import { simulateTest } from '../../../../test/support/simulateTests';
import { measureFlashStep } from '../measureFlashStep';

function createFlashPhone(conditions) {
  const simulator = createSimulator('android-tof');
  Object.assign(simulator.camera.hardware, conditions);
  return simulator;
}

function createPhases(...changeLists) {
  return changeLists.map((brightnessChanges, index) => ({
    isOn: index % 2 === 0,
    brightnessChanges,
  }));
}

describe('measureFlashStep', () => {
  it('finds delayed steps on top of a drift', () => {
    expect(measureFlashStep(createPhases([1, 1, 5, 1, 1], [1, 1, 1, -2, 1]))).toBe(3);
  });

  it.each([
    ['flicker', [4, -4, 0, 4, -4], [4, -4, 0, 4, -4]],
    ['a pan that brightens and then darkens', [2, 2, 2, 2, 2], [-2, -2, -2, -2, -2]],
    ['a light that stays on', [0, 5, 0, 0, 0], [0, 0, 0, 0, 0]],
    ['a missing frame', [0, 5, 0, 0, 0], [0, -5, 0, 0, NaN]],
  ])('rejects %s', (_, ...changeLists) => {
    expect(measureFlashStep(createPhases(...changeLists))).toBeNull();
  });
});

it.each([
  ['daylight', { isInDaylight: true }],
  ['a black main camera', { faults: { camera_main: 'black' } }],
  ['a main camera without frames', { faults: { camera_main: 'noFrames' } }],
])('lets the user confirm a flash that is hidden by %s', async (_, conditions) => {
  const result = await simulateTest(createFlashPhone(conditions), 'flash');

  expect(result).toMatchObject({ outcome: 'pass', method: 'manual' });
  expect(isUnconfirmed(result)).toBe(false);
});

it('switches the torch on at most three times in any second', async () => {
  const simulator = createFlashPhone({ isInDaylight: true });
  const onTimesMs = [];
  simulator.phone.subscribeToActivities(() => {
    if (simulator.phone.listActivities().includes('Torch on')) onTimesMs.push(Date.now());
  });

  await simulateTest(simulator, 'flash');

  const spansMs = onTimesMs.slice(3).map((timeMs, index) => timeMs - onTimesMs[index]);
  expect(spansMs).not.toEqual([]);
  expect(Math.min(...spansMs)).toBeGreaterThan(1000);
});

it('skips the flash while heat keeps the torch off', async () => {
  const result = await simulateTest(createFlashPhone({ isOverheated: true }), 'flash');

  expect(result).toMatchObject({ outcome: 'skipped', reason: 'torch_unavailable' });
});
