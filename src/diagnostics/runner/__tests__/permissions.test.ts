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
