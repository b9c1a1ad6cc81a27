import { createSimulator } from '../../../../dev/simulator';
import { startRun } from '../../../../test/support/startRun';

let simulator;
beforeEach(() => {
  simulator = createSimulator('iphone-pro');
});

async function startCameraTest(permissionStatus) {
  simulator.phone.permissions.camera = permissionStatus;
  const run = startRun(simulator, ['camera_main']);
  await run.advanceTime(1000);
  return run;
}

function returnFromSettings(run, permissionStatus) {
  simulator.phone.permissions.camera = permissionStatus;
  simulator.phone.setForeground(true);
  return run.advanceTime(5000);
}

it('gives the reason before the system dialog', async () => {
  const run = await startCameraTest('undetermined');

  expect(run.getPrompt()).toMatchObject({
    status: 'permission',
    permission: 'camera',
    isDenied: false,
  });
  expect(simulator.phone.permissions.camera).toBe('undetermined');
});

it('runs the test when the user returns from Settings with the permission', async () => {
  const run = await startCameraTest('denied');

  await returnFromSettings(run, 'granted');

  expect(run.results.camera_main.outcome).toBe('pass');
});

it('asks again when the user chose "Ask every time" in Settings', async () => {
  const run = await startCameraTest('denied');

  await returnFromSettings(run, 'undetermined');

  expect(run.getPrompt()).toMatchObject({ status: 'permission', isDenied: false });
});

it('skips every test that needs a denied permission with one tap', async () => {
  simulator.phone.permissions.camera = 'denied';
  const run = startRun(simulator, ['depth_sensor', 'camera_main', 'flash', 'face_mapping']);
  await run.advanceTime(1000);

  await run.sendCommand('skip');

  expect(Object.values(run.results).map(({ reason }) => reason)).toEqual(
    new Array(4).fill('permission_denied')
  );
});

it('does not ask again for a permission that Android lets the user refuse twice', async () => {
  simulator.phone.permissions.camera = 'undetermined';
  simulator.services.permissions.camera.requestAccess = async () => false;
  const run = startRun(simulator, ['camera_main', 'flash'], { hasPreparation: true });
  await run.advanceTime(1000);

  await run.sendCommand('continue');

  expect(run.getPrompt()).toMatchObject({ status: 'permission', isDenied: true });
});

it('lets the loudspeaker be judged by ear without the microphone', async () => {
  simulator.phone.permissions.microphone = 'denied';
  const run = startRun(simulator, ['loudspeaker', 'microphone_bottom']);
  await run.advanceTime(1000);

  await run.sendCommand('skip');

  expect(run.getPrompt().status).toBe('question');
});
