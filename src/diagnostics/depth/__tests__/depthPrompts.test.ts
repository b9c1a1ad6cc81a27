import { DEVICE_SPECS } from '../../../../dev/devices';
import { createSimulator } from '../../../../dev/simulator';
import { startRun } from '../../../../test/support/startRun';

function startTest(testKey, state = {}, simulator = createSimulator('iphone-pro')) {
  Object.assign(simulator.depth.state, state);
  const run = startRun(simulator, [testKey]);
  const instructions = new Set();
  run.channel.subscribeToChanges(
    () => run.getState() && instructions.add(run.getState().instruction)
  );
  return { ...run, simulator, instructions };
}

test.each([
  ['depth_sensor', 'lookAround'],
  ['face_mapping', 'faceScreen'],
])('keeps the first instruction throughout a healthy %s test', async (testKey, instruction) => {
  const run = startTest(testKey);
  await run.advanceTime(9000);
  expect([...run.instructions]).toEqual([instruction]);
});

test('shows a point cloud after a pass', async () => {
  const run = startTest('face_mapping');
  await run.advanceTime(7000);
  expect(run.getProgress().cloud.flat().length).toBeGreaterThan(2000);
});

test('discards the point cloud when the next step starts', async () => {
  const run = startRun(createSimulator('iphone-pro'), ['depth_sensor', 'face_mapping']);
  await run.advanceTime(9000);
  expect([run.getState().step.id, run.getProgress()]).toEqual(['faceMapping', null]);
});

test.each([
  ['depth_sensor', 'wipeRearSensor'],
  ['face_mapping', 'wipeFrontSensor'],
])('explains a dead %s after 6 s, with no way to pass', async (testKey, instruction) => {
  const run = startTest(testKey, { isObstructed: true });
  await run.advanceTime(6800);
  expect(run.getState()).toMatchObject({
    instruction,
    phase: { prompt: { reason: 'no_signal' }, answers: ['skip', 'fail'] },
  });
});

test('withdraws the prompt when the signal appears', async () => {
  const run = startTest('face_mapping', { isObstructed: true });
  await run.advanceTime(7000);
  run.simulator.depth.state.isObstructed = false;
  await run.advanceTime(1500);
  expect(run.getPhase().kind).toBe('measuring');
});

test('offers no way to record a fault while nobody is in view', async () => {
  const run = startTest('face_mapping', { faceDistanceMm: null });
  await run.advanceTime(7000);
  expect(run.getPhase()).toMatchObject({ prompt: { reason: 'no_face' }, answers: ['skip'] });
});

test.each([
  [false, undefined],
  [true, 'no_signal'],
])('gives an early skip with isObstructed %s the reason %s', async (isObstructed, reason) => {
  const run = startTest('depth_sensor', { isObstructed });
  await run.advanceTime(2500);
  await run.sendCommand('skip');
  expect(run.results.depth_sensor).toMatchObject({ outcome: 'skipped', reason });
});

test.each([
  ['corridor', 'aimCloser'],
  ['plainWall', 'stepCloser'],
])('leads from a %s through the hint %s to checked distances', async (surroundings, hint) => {
  const run = startTest('depth_sensor', { surroundings });
  await run.advanceTime(15_000);
  expect(run.instructions).toContain(hint);
  expect(run.results.depth_sensor).toMatchObject({
    outcome: 'pass',
    measured: { depthDistanceFit: 'consistent' },
  });
});

test('passes with distances_unchecked when tracking never starts', async () => {
  const run = startTest('depth_sensor', { isTracking: false });
  await run.advanceTime(15_000);
  expect(run.results.depth_sensor).toMatchObject({
    outcome: 'pass',
    reason: 'distances_unchecked',
  });
});

test('puts no_frames to the user when no colour frames arrive either', async () => {
  const run = startTest('depth_sensor', { isStalled: true }, createSimulator('android-tof'));
  await run.advanceTime(30_000);
  expect(run.getPrompt()).toMatchObject({ status: 'suspect', reason: 'no_frames' });
});

test('keeps a pass when stopCapture never settles', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.services.depthCamera.stopCapture = () => new Promise(() => {});
  const run = startTest('face_mapping', {}, simulator);
  await run.advanceTime(20_000);
  expect(run.savedOutcomes).toEqual(['pass']);
});

test.each([
  [['excess_noise', undefined], { outcome: 'pass' }],
  [['no_frames', undefined], { outcome: 'pass' }],
  [['frozen', 'excess_noise'], { outcome: 'fail', reason: 'frozen' }],
])('ends a sensor whose two formats have the faults %j as %j', async (faults, expectedResult) => {
  const simulator = createSimulator('android-tof');
  const { depthCamera } = simulator.services;
  const { startCapture } = depthCamera;
  depthCamera.countFormats = async () => 2;
  depthCamera.startCapture = (side, formatIndex) => {
    simulator.depth.state.faults[side] = faults[formatIndex];
    return startCapture(side, formatIndex);
  };
  const run = startTest('face_mapping', {}, simulator);
  await run.advanceTime(30_000);
  expect(run.results.face_mapping).toMatchObject(expectedResult);
});

test.each([
  ['Samsung SM-G977B', 'depth_sensor', true],
  ['HUAWEI VOG-L29', 'depth_sensor', true],
  ['Google Pixel 4 XL', 'face_mapping', true],
  ['Google Pixel 4 XL', 'depth_sensor', false],
  ['Google Pixel 4a', 'face_mapping', false],
])('on a %s, asks about an unlisted %s: %s', async (modelName, testKey, isAsked) => {
  const spec = DEVICE_SPECS['android-budget'];
  const run = startTest(
    testKey,
    {},
    createSimulator({ ...spec, info: { ...spec.info, modelName } })
  );
  await run.advanceTime(5000);
  expect(run.results[testKey]?.outcome ?? run.getPrompt().reason).toBe(
    isAsked ? 'not_detected' : 'unsupported'
  );
});

test.each([
  ['fail', 'flat_face'],
  ['skip', 'no_face'],
])(
  'records the answer %s for an Android sensor that sees no relief as %s',
  async (answer, reason) => {
    const state = { faults: { front: 'flat_face' } };
    const run = startTest('face_mapping', state, createSimulator('android-tof'));
    await run.advanceTime(8000);
    await run.sendCommand(answer);
    expect(run.results.face_mapping.reason).toBe(reason);
  }
);

test('keeps static_depth after a skip when the tracking shows that the phone moved', async () => {
  const run = startTest('depth_sensor', { faults: { rear: 'static_depth' } });
  await run.advanceTime(12_000);
  await run.sendCommand('skip');
  expect(run.results.depth_sensor.reason).toBe('static_depth');
});
