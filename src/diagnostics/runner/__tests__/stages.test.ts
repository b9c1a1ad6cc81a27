import { TEST_KEYS } from '@probewise/core';

import { createSimulator } from '../../../../dev/simulator';
import { startRun } from '../../../../test/support/startRun';
import { planCheckup } from '../../checkupPlan';
import { STAGES } from '../step';

let simulator;
beforeEach(() => {
  simulator = createSimulator('iphone-pro');
});

it('goes through each stage once, in order', () => {
  const stages = planCheckup(TEST_KEYS).map(({ step }) => step.stage);

  expect(stages.filter((stage, index) => stage !== stages[index - 1])).toEqual(STAGES);
});

describe('the preparation', () => {
  async function startPreparation(testKeys) {
    const run = startRun(simulator, testKeys, { hasPreparation: true });
    await run.advanceTime(100);
    return run;
  }

  it('prefills what the device can tell', async () => {
    simulator.phone.missingAccessories.add('sim');

    const run = await startPreparation(['wifi', 'cellular_network', 'charging_wired']);

    expect(run.getPhase().accessories).toMatchObject([
      { accessory: 'cable', answer: 'atHand', isDetected: null },
      { accessory: 'sim', answer: 'missing', isDetected: false },
      { accessory: 'wifi', answer: 'atHand', isDetected: true },
    ]);
  });

  it('skips the tests of a missing accessory with that reason', async () => {
    const run = await startPreparation(['charging_wired', 'charging_wireless']);

    await run.sendInput({ accessory: 'pad', answer: 'missing' });
    await run.sendCommand('continue');

    expect(run.results).toEqual({
      charging_wireless: expect.objectContaining({ outcome: 'skipped', reason: 'pad_missing' }),
    });
  });

  it('lets a fault be recorded for a row that is switched on although nothing was found', async () => {
    simulator.phone.brokenComponents.add('wifi');
    const run = await startPreparation(['wifi', 'nfc']);

    await run.sendInput({ accessory: 'wifi', answer: 'atHand' });
    await run.sendCommand('continue');
    await run.sendCommand('fail');

    expect(run.results.wifi.outcome).toBe('fail');
  });

  it('shows no permission dialog before Continue', async () => {
    simulator.phone.resetPermissions();
    const run = await startPreparation(['touch_grid', 'gps']);

    await run.advanceTime(60_000);

    expect(simulator.phone.permissions.location).toBe('undetermined');
  });

  it('starts the GPS receiver as soon as its permission is granted', async () => {
    simulator.phone.resetPermissions();
    const run = await startPreparation(['touch_grid', 'gps']);

    await run.sendCommand('continue');
    await run.advanceTime(1000);

    expect(simulator.phone.listActivities()).toEqual(['GPS receiver on']);
  });

  it('is left out when there is nothing to ask', async () => {
    const run = await startPreparation(['touch_grid', 'multitouch']);

    expect(run.getPhase().kind).toBe('measuring');
  });
});

describe('finishing early', () => {
  it('skips the remaining tests with that reason', async () => {
    const run = startRun(simulator, ['storage', 'charging_wired', 'gps'], { canFinishEarly: true });
    await run.advanceTime(1000);

    await run.sendCommand('finish');

    expect(run.results).toMatchObject({
      storage: { outcome: 'pass' },
      charging_wired: { outcome: 'skipped', reason: 'finished_early' },
      gps: { outcome: 'skipped', reason: 'finished_early' },
    });
  });

  it('is refused before the stage with the accessories', async () => {
    const run = startRun(simulator, ['dead_pixels', 'charging_wired'], { canFinishEarly: true });
    await run.advanceTime(1000);

    await run.sendCommand('finish');

    expect(run.results).toEqual({});
  });
});

describe('in the background of an earlier step', () => {
  it.each(['gps', 'bluetooth'])('%s passes', async testKey => {
    simulator.phone.brokenComponents.add('loudspeaker');
    const run = startRun(simulator, ['loudspeaker', testKey]);

    await run.advanceTime(20_000);

    expect(Object.keys(run.results)).toEqual([testKey]);
  });

  it('a part that the system does not list does not pass', async () => {
    simulator.phone.brokenComponents.add('loudspeaker').add('nfc');
    const run = startRun(simulator, ['loudspeaker', 'nfc']);

    await run.advanceTime(20_000);

    expect(run.results).toEqual({});
  });

  it('nothing fails', async () => {
    simulator.phone.brokenComponents.add('loudspeaker').add('storage');
    const run = startRun(simulator, ['loudspeaker', 'storage']);

    await run.advanceTime(20_000);

    expect(run.results).toEqual({});
  });
});
