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
