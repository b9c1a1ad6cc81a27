import { isUnconfirmed } from '@probewise/core';

import { CONDITIONS } from '../../../../dev/faults/faultTable';
import { createSimulator } from '../../../../dev/simulator';
import { simulateAffirmedTest, simulateTest } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';

const LINES = { kind: 'lines', direction: 'columns', level: 90, opacity: 1 };
const BAND = { ...LINES, starts: [0.4], thickness: 0.1 };
const STRIPE = { ...LINES, direction: 'rows', starts: [0.3], thickness: 0, level: 0, opacity: 0.3 };
const SPOT = { kind: 'spot', x: 0.25, y: 0.75, areaFraction: 0.01, opacity: 0.4, softness: 0.2 };

function createDefectivePhone(defect, lensKey = 'camera_main') {
  const simulator = createSimulator('iphone-pro');
  simulator.camera.hardware.defects.add({ lensKey, defect });
  return simulator;
}

describe.each([
  ['picture_band', 'camera_front', BAND],
  ['picture_band', 'camera_telephoto', BAND],
  ['picture_stripes', 'camera_front', STRIPE],
  ['picture_stripes', 'camera_ultrawide', STRIPE],
  ['picture_spot', 'camera_ultrawide', SPOT],
  ['picture_spot', 'camera_telephoto', SPOT],
])('a weak %s on %s', (reason, lensKey, defect) => {
  it('fails with a truthful user', async () => {
    const result = await simulateTest(createDefectivePhone(defect, lensKey), lensKey);

    expect(result).toMatchObject({ outcome: 'fail', method: 'manual', reason });
  });

  it('is unconfirmed with an affirming user', async () => {
    const result = await simulateAffirmedTest(createDefectivePhone(defect, lensKey), lensKey);

    expect(isUnconfirmed(result)).toBe(true);
  });
});

it.each(['camera_main', 'camera_telephoto', 'camera_front'])(
  'fails %s at a blur radius of 2.5%%',
  async lensKey => {
    const simulator = createSimulator('android-tof');
    simulator.camera.hardware.blurRadiusFractions[lensKey] = 0.025;

    const result = await simulateTest(simulator, lensKey);

    expect(result).toMatchObject({ outcome: 'fail', reason: 'picture_blurred' });
  }
);

it('suggests a close-up for a blurred auxiliary lens with fixed focus', async () => {
  const simulator = createSimulator('android-budget');
  simulator.camera.hardware.blurRadiusFractions.camera_extra = 0.03;
  const run = startRun(simulator, ['camera_extra']);

  await run.advanceTime(7000);

  expect(run.getState().instruction).toBe('aimCloseUp');
});

it('asks for another view before it asks about a spot', async () => {
  const run = startRun(createDefectivePhone(SPOT), ['camera_main']);

  await run.advanceTime(7000);

  expect(run.getState()).toMatchObject({ instruction: 'changeView', phase: { kind: 'measuring' } });
});

it('locates the spot that it asks about', async () => {
  const run = startRun(createDefectivePhone(SPOT), ['camera_main']);

  await run.advanceTime(13_000);

  const { finding, frames } = run.getProgress();
  const [{ x, y, width, height }] = finding.regions;
  expect((x + width / 2) / frames[0].width).toBeCloseTo(SPOT.x, 1);
  expect((y + height / 2) / frames[0].height).toBeCloseTo(SPOT.y, 1);
});

it('passes by itself when the spot is wiped off during the question', async () => {
  const simulator = createDefectivePhone(SPOT);
  const run = startRun(simulator, ['camera_main']);
  await run.advanceTime(13_000);

  simulator.camera.hardware.defects.clear();
  await run.advanceTime(8000);

  expect(run.results.camera_main).toMatchObject({ outcome: 'pass', method: 'auto' });
});

it('keeps the adverse reason when a lens is skipped before its prompt', async () => {
  const run = startRun(createDefectivePhone(BAND), ['camera_main']);
  await run.advanceTime(2000);

  await run.sendCommand('skip');

  expect(run.results.camera_main).toMatchObject({ outcome: 'skipped', reason: 'picture_band' });
});

describe.each(['camera_main', 'camera_ultrawide', 'camera_telephoto'])('a healthy %s', lensKey => {
  it.each([500, 2000, 3000, 4000])('is not unconfirmed by a skip after %d ms', async delayMs => {
    const run = startRun(createSimulator('iphone-pro'), [lensKey]);
    await run.advanceTime(delayMs);

    await run.sendCommand('skip');

    expect(isUnconfirmed(run.results[lensKey])).toBe(false);
  });
});

it('does not count a dark object against a lens that never moves', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.camera.user.isMoving = false;

  const result = await simulateTest(simulator, 'camera_main');

  expect(result).toMatchObject({ outcome: 'skipped', reason: 'view_unchanged' });
});

it.each([
  ['fine_texture', 'camera_ultrawide'],
  ['plain_wall', 'camera_main'],
  ['plain_wall', 'flash'],
  ['long_corridor', 'camera_main'],
  ['no_face', 'camera_front'],
])('under %s passes %s automatically', async (conditionId, testKey) => {
  const simulator = createSimulator('android-tof');
  CONDITIONS[conditionId].setEnabled(simulator, true);

  expect(await simulateTest(simulator, testKey)).toMatchObject({ outcome: 'pass', method: 'auto' });
});
