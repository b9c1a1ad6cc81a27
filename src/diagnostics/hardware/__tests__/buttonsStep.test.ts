import { DEVICE_SPECS } from '../../../../dev/devices';
import { createSimulator } from '../../../../dev/simulator';
import { simulateTest } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';

let simulator;
beforeEach(() => {
  simulator = createSimulator('iphone-pro');
});

describe('volume buttons', () => {
  it.each([
    ['button_volume_up', 1],
    ['button_volume_down', 0],
  ])('detects %s at the limit %d', async (testKey, level) => {
    await simulator.services.volume.setVolume(level);

    expect(await simulateTest(simulator, testKey)).toMatchObject({
      outcome: 'pass',
      method: 'auto',
    });
  });

  it.each([
    ['button_volume_up', 0, 100],
    ['button_volume_up', 0, 900],
    ['button_volume_down', 1, 100],
    ['button_volume_down', 1, 900],
  ])(
    'does not pass %s on its own change from %d, applied %d ms late',
    async (testKey, level, delayMs) => {
      const { volume } = simulator.services;
      const { setVolume } = volume;
      await setVolume(level);
      volume.setVolume = async nextLevel => void setTimeout(() => setVolume(nextLevel), delayMs);
      simulator.phone.brokenComponents.add('button_volume');

      expect((await simulateTest(simulator, testKey)).outcome).toBe('fail');
    }
  );

  it('does not take the level of another audio route for a press', async () => {
    const run = startRun(simulator, ['button_volume_up']);
    await run.advanceTime(1000);

    await simulator.services.volume.setVolume(0.9);
    await run.advanceTime(1000);

    expect(run.results).toEqual({});
  });

  it('does not accept the other key', async () => {
    const run = startRun(simulator, ['button_volume_up']);
    await run.advanceTime(1000);

    simulator.phone.volumeKeyPresses.emit('down');
    await run.advanceTime(1000);

    expect(run.results).toEqual({});
  });

  it.each([
    ['a pass', run => run.advanceTime(5000)],
    ['skip', run => run.sendCommand('skip')],
    ['exit', run => run.exitRun()],
  ])('restores the volume after %s', async (_name, endTest) => {
    await simulator.services.volume.setVolume(1);
    const run = startRun(simulator, ['button_volume_up']);
    await run.advanceTime(1000);
    expect(await simulator.services.volume.getVolume()).toBe(0.5);

    await endTest(run);

    expect(await simulator.services.volume.getVolume()).toBe(1);
  });
});

describe('power button', () => {
  it('stays on the test while the screen is locked', async () => {
    const run = startRun(simulator, ['button_power']);

    await run.advanceTime(5000);

    expect(simulator.phone.isForeground).toBe(false);
    expect(run.results).toEqual({});
  });

  it('asks without waiting for the timeout when an iPhone has no passcode', async () => {
    simulator.hardware.buttons.hasPasscode = false;
    const run = startRun(simulator, ['button_power']);

    await run.advanceTime(7000);

    expect(run.getPhase().kind).toBe('prompt');
  });
});

it('passes a volume key that is held for two seconds and then released', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.audio.volume.state.stuckKey = 'down';
  const run = startRun(simulator, ['button_volume_down']);
  await run.advanceTime(2000);

  simulator.audio.volume.state.stuckKey = null;
  await run.advanceTime(1000);

  expect(run.savedOutcomes).toEqual(['pass']);
});

it('counts a press of a button that is not highlighted', async () => {
  const simulator = createSimulator('iphone-pro');
  const run = startRun(simulator, ['button_power', 'button_volume_down']);
  await run.advanceTime(500);

  simulator.phone.volumeKeyPresses.emit('down');
  await run.advanceTime(1000);

  expect(Object.keys(run.results)).toEqual(['button_volume_down']);
});

it('asks about an Action button that is set to another action, and takes the answer as clean', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.hardware.buttons.doesButtonSilence = false;

  expect(await simulateTest(simulator, 'button_mute')).toMatchObject({
    outcome: 'pass',
    method: 'manual',
    reason: undefined,
  });
});

it('does not pass a stuck key whose events stop behind the lock screen', async () => {
  simulator.audio.volume.state.stuckKey = 'up';
  const run = startRun(simulator, ['button_volume_up']);
  await run.advanceTime(1000);

  simulator.audio.volume.state.stuckKey = null;
  simulator.phone.setForeground(false);
  await run.advanceTime(2000);

  expect(run.results).toEqual({});
});

it('leaves a dead ring switch unconfirmed when the user passes it', async () => {
  const spec = DEVICE_SPECS['iphone-pro'];
  simulator = createSimulator({ ...spec, info: { ...spec.info, modelId: 'iPhone15,2' } });
  simulator.phone.brokenComponents.add('button_mute');

  expect((await simulateTest(simulator, 'button_mute', 'affirming')).reason).toBe('no_key_event');
});
