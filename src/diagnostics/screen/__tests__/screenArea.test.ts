import { DEVICE_SPECS } from '../../../../dev/devices';
import { createSimulator } from '../../../../dev/simulator';
import { simulateTest, simulateTests } from '../../../../test/support/simulateTests';

function createTouches(count) {
  return {
    type: 'touches',
    points: Array.from({ length: count }, (_, index) => ({ x: index / 10, y: 0.8 })),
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
  const simulator = replaceGestures(createSimulator('android-tof'), 'multitouch', [
    createTouches(2),
    { type: 'cancel' },
  ]);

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
