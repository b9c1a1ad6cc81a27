import { createSimulator } from '../../../../dev/simulator';
import { simulateTest } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';

function testHeadphones(configure = () => {}, deviceId = 'android-budget') {
  const simulator = createSimulator(deviceId);
  configure(simulator);
  return simulateTest(simulator, 'headphones');
}

it('passes when the route changes and both ears hear the tone', async () => {
  expect(await testHeadphones()).toMatchObject({
    outcome: 'pass',
    measured: { areHeadphonesDetected: true },
  });
});

it('fails a port that gives no sound', async () => {
  const result = await testHeadphones(({ phone }) => phone.brokenComponents.add('headphones'));

  expect(result.outcome).toBe('fail');
});

it.each(['left', 'right'])('fails a port whose %s channel is dead', async channel => {
  const result = await testHeadphones(({ audio }) => (audio.soundPath.deadChannel = channel));

  expect(result.outcome).toBe('fail');
});

it('fails a port that does not sense the plug, also with Bluetooth earbuds connected', async () => {
  const result = await testHeadphones(({ audio, phone }) => {
    phone.brokenComponents.add('headphones');
    audio.state.isPlugSensed = false;
    audio.hardware.setAccessories(['wireless']);
  });

  expect(result).toMatchObject({ outcome: 'fail', reason: 'headphones_not_recognized' });
});

it('does not fail a phone that ignores a passive USB adapter', async () => {
  const simulator = createSimulator('android-budget');
  simulator.audio.state.isPlugSensed = false;

  const result = await simulateTest(simulator, 'headphones', 'affirming');

  expect(result).toMatchObject({ outcome: 'skipped', reason: 'headphones_not_recognized' });
});

it('detects headphones whose route event never arrives', async () => {
  const simulator = createSimulator('android-budget');
  simulator.services.audioLoopback.subscribeToAccessories = () => () => {};
  const run = startRun(simulator, ['headphones']);
  await run.advanceTime(10_000);

  await run.sendInput('pluggedIn');

  expect(run.getPhase().kind).toBe('prompt');
});

it('is skipped when the user has no headphones', async () => {
  const result = await testHeadphones(({ phone }) => phone.missingAccessories.add('headphones'));

  expect(result).toMatchObject({ outcome: 'skipped', reason: 'no_headphones' });
});

it.each(['android-budget', 'iphone-pro'])('is unsupported on %s without a port', async deviceId => {
  const result = await testHeadphones(
    ({ phone }) => phone.components.delete('headphones'),
    deviceId
  );

  expect(result.outcome).toBe('unsupported');
});

it('runs on a model without a port when an adapter is connected', async () => {
  const result = await testHeadphones(
    ({ audio }) => audio.hardware.setAccessories(['wired']),
    'iphone-pro'
  );

  expect(result.outcome).toBe('pass');
});
