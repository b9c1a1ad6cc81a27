import { DEVICE_SPECS } from '../../../../dev/devices';
import { createSimulator } from '../../../../dev/simulator';
import { simulateTest, simulateTests } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';

function createTouches(count) {
  return {
    type: 'touches',
    points: Array.from({ length: count }, (_, index) => ({ id: index, x: index / 10, y: 0.8 })),
  };
}

function replaceGestures(simulator, stepId, inputs) {
  simulator.userScripts.unshift({
    stepId,
    performStep: async ({ sendGesture }) => inputs.forEach(sendGesture),
  });
  return simulator;
}

describe.each([
  ['touch_grid', 'touchscreen'],
  ['multitouch', 'touchscreen'],
  ['dead_pixels', 'display'],
  ['display_uniformity', 'display'],
])('%s', (testKey, component) => {
  it('passes working hardware', async () => {
    expect((await simulateTest(createSimulator('iphone-pro'), testKey)).outcome).toBe('pass');
  });

  it('fails broken hardware', async () => {
    const simulator = createSimulator('iphone-pro');
    simulator.phone.brokenComponents.add(component);

    expect((await simulateTest(simulator, testKey)).outcome).toBe('fail');
  });
});

it('fills no cell between two reported points', async () => {
  const inputs = [0.01, 0.99].map(y => ({ type: 'touches', points: [{ x: 0.5, y }] }));

  const result = await simulateTest(
    replaceGestures(createSimulator('iphone-pro'), 'touchGrid', inputs),
    'touch_grid'
  );

  expect(result.measured).toMatchObject({ cellCount: 98, missedCellCount: 96 });
});

it('fills no cell from a point outside the grid', async () => {
  const inputs = [
    {
      type: 'touches',
      points: [
        { x: 1.02, y: 0.5 },
        { x: -0.02, y: 0.5 },
      ],
    },
  ];

  const result = await simulateTest(
    replaceGestures(createSimulator('iphone-pro'), 'touchGrid', inputs),
    'touch_grid'
  );

  expect(result.measured.missedCellCount).toBe(98);
});

it('passes multitouch on the peak count when a sixth finger cancels all touches', async () => {
  const simulator = replaceGestures(createSimulator('iphone-pro'), 'multitouch', [
    createTouches(5),
    { type: 'cancel' },
  ]);

  expect((await simulateTest(simulator, 'multitouch')).outcome).toBe('pass');
});

it('blocks multitouch when a system gesture cancels the third finger', async () => {
  const simulator = createSimulator('android-tof');
  simulator.screen.state.gestureFingerCount = 3;

  expect(await simulateTest(simulator, 'multitouch')).toMatchObject({
    outcome: 'skipped',
    reason: 'system_gesture',
  });
});

it('passes multitouch at the maximum that the device declares', async () => {
  const simulator = createSimulator({
    ...DEVICE_SPECS['android-budget'],
    features: ['touchscreen.multitouch'],
  });
  replaceGestures(simulator, 'multitouch', [createTouches(2)]);

  expect((await simulateTest(simulator, 'multitouch')).outcome).toBe('pass');
});

it('fails only the display test whose defect the user saw', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.phone.brokenComponents.add('display');
  simulator.screen.state.brokenDisplayDefect = 'spots';

  expect(await simulateTests(simulator, ['dead_pixels', 'display_uniformity'])).toMatchObject({
    dead_pixels: { outcome: 'fail' },
    display_uniformity: { outcome: 'pass' },
  });
});

it('records uneven areas that are seen in a run of the dead pixel test alone', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.phone.brokenComponents.add('display');
  simulator.screen.state.brokenDisplayDefect = 'uneven';

  expect((await simulateTests(simulator, ['dead_pixels'])).display_uniformity.outcome).toBe('fail');
});

describe.each(['touch_grid', 'multitouch'])('%s', testKey => {
  function startIdleRun() {
    const simulator = createSimulator('iphone-pro');
    simulator.userScripts.length = 0;
    return startRun(simulator, [testKey]);
  }

  it('waits while nobody touches the screen', async () => {
    const run = startIdleRun();

    await run.advanceTime(600_000);

    expect(run.getPhase().kind).toBe('measuring');
  });

  it('asks before it fails a user who stops after one touch', async () => {
    const run = startIdleRun();
    await run.advanceTime(1000);

    await run.sendInput(createTouches(1));
    await run.advanceTime(60_000);

    expect(run.getPrompt().reason).toBe('touch_unfinished');
  });
});

it('records only the cells that stay empty after a dead area is reported', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.phone.brokenComponents.add('touchscreen');
  const run = startRun(simulator, ['touch_grid']);
  await run.advanceTime(3900);

  await run.sendInput({ type: 'reportDeadArea' });
  await run.advanceTime(120_000);
  await run.sendInput({ type: 'confirmDeadArea' });

  expect(run.results.touch_grid).toMatchObject({
    outcome: 'fail',
    measured: { missedCellCount: 7 },
  });
});

it('lets no stray point fill a cell of a dead strip', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.phone.brokenComponents.add('touchscreen');
  simulator.screen.state.ghostEventInterval = 2;

  expect((await simulateTest(simulator, 'touch_grid')).measured.missedCellCount).toBe(7);
});

it('passes a user who fills the grid with a second finger down', async () => {
  const run = startRun(createSimulator('iphone-pro'), ['touch_grid']);
  await run.advanceTime(1000);

  for (let index = 0; index < 3; index += 1) await run.sendInput(createTouches(2));
  await run.advanceTime(20_000);

  expect(run.results.touch_grid).toMatchObject({
    outcome: 'pass',
    measured: { ghostTouchCount: 0 },
  });
});

it.each(['touch_grid', 'dead_pixels'])('blocks %s while the app is in a window', async testKey => {
  const simulator = createSimulator('tablet-wifi');
  simulator.screen.state.isAppFullScreen = false;

  expect(await simulateTest(simulator, testKey)).toMatchObject({
    outcome: 'skipped',
    reason: 'app_in_window',
  });
});

describe('while the hands are off the grid', () => {
  async function startHandsOff(ghostEventInterval) {
    const simulator = createSimulator('iphone-pro');
    simulator.screen.state.ghostEventInterval = 4;
    const run = startRun(simulator, ['touch_grid']);
    while (run.getState().instruction !== 'handsOff') await run.advanceTime(100);
    simulator.screen.state.ghostEventInterval = ghostEventInterval;
    return run;
  }

  it.each([
    [Infinity, undefined],
    [4, 'ghost_touches'],
  ])('a skip with a ghost in every %d events has the reason %s', async (interval, reason) => {
    const run = await startHandsOff(interval);
    await run.advanceTime(4000);

    await run.sendCommand('skip');

    expect(run.results.touch_grid).toMatchObject({ outcome: 'skipped', reason });
  });

  it('time under the exit dialog does not count as free of ghost touches', async () => {
    const run = await startHandsOff(Infinity);

    run.channel.setPaused(true);
    await run.advanceTime(10_000);

    expect(run.results).toEqual({});
  });
});
