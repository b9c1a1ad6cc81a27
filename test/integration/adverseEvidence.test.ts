import { isUnconfirmed } from '@probewise/core';

import { CONDITIONS, FAULTS } from '../../dev/faults/faultTable';
import { createSimulator } from '../../dev/simulator';
import { runOnVirtualClock } from '../../dev/virtualClock';
import { SessionDriver } from '../support/SessionDriver';
import { simulateTests } from '../support/simulateTests';
import { startRun } from '../support/startRun';

const LOOPBACK_KEYS = ['loudspeaker', 'earpiece', 'microphone_bottom', 'microphone_back'];

function waitFor(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Starts `testKey`, and resolves to its stored result after `performActions` and a restart. */
function playSession(driver, testKey, performActions) {
  return runOnVirtualClock(async () => {
    await driver.startSession(['storage', testKey]);
    await performActions();
    await driver.run;
    await driver.launchApp();
    return driver.getRecord().results.find(result => result.testKey === testKey);
  });
}

describe('a dead loudspeaker that is passed again by ear', () => {
  it.each([
    ['in a loud room', simulator => CONDITIONS.noisy_room.setEnabled(simulator, true)],
    ['without the microphone', ({ phone }) => (phone.permissions.microphone = 'denied')],
  ])('stays unconfirmed %s', async (_name, preventMeasurement) => {
    const driver = new SessionDriver('iphone-pro', ['loudspeaker'], 'affirming');

    const result = await playSession(driver, 'loudspeaker', async () => {
      await driver.run;
      preventMeasurement(driver.simulator);
      driver.startRunner('loudspeaker');
    });

    expect(result).toMatchObject({ outcome: 'pass', reason: 'tone_not_detected' });
  });
});

it('keeps adverse readings through an exit, a resumption and an immediate skip', async () => {
  const driver = new SessionDriver('iphone-pro', ['depth_sensor'], 'gestures');

  const result = await playSession(driver, 'depth_sensor', async () => {
    await waitFor(10_000);
    await driver.exitRunner();
    await driver.launchApp();
    driver.startRunner();
    await waitFor(100);
    await driver.sendCommands('skip');
  });

  expect(result).toMatchObject({ outcome: 'skipped', reason: 'no_signal' });
});

it('clears a fault that was recorded without a network once a call connects', async () => {
  const driver = new SessionDriver('iphone-pro', ['cellular']);

  const result = await playSession(driver, 'cellular_call', async () => {
    await driver.run;
    driver.simulator.phone.brokenComponents.clear();
    driver.startRunner('cellular_call');
  });

  expect([result.outcome, result.hasFailedBefore, result.reason]).toEqual([
    'pass',
    true,
    undefined,
  ]);
});

it.each(['depth_sensor', 'proximity', 'ambient_light', 'button_power', 'button_volume_up'])(
  'does not leave %s unconfirmed when an idle user skips its prompt',
  async testKey => {
    const simulator = createSimulator('android-tof');
    simulator.userScripts.length = 0;
    const run = startRun(simulator, [testKey]);
    await run.advanceTime(25_000);

    await run.sendCommand('skip');

    expect(isUnconfirmed(run.results[testKey])).toBe(false);
  }
);

it('holds a stuck headphone mode against the speakers only', async () => {
  const simulator = createSimulator('android-tof');
  FAULTS.headphone_mode_stuck.setEnabled(simulator, true);

  const results = Object.values(await simulateTests(simulator, LOOPBACK_KEYS, 'affirming'));

  expect(results.filter(isUnconfirmed).map(({ testKey }) => testKey)).toEqual([
    'loudspeaker',
    'earpiece',
  ]);
});

it('fails no working part when a dead microphone records a loud room as quiet', async () => {
  const simulator = createSimulator('android-tof');
  FAULTS.microphone_back.setEnabled(simulator, true);
  CONDITIONS.noisy_room.setEnabled(simulator, true);

  const results = Object.values(await simulateTests(simulator, LOOPBACK_KEYS));

  expect(results.filter(({ outcome }) => outcome === 'fail')).toEqual([]);
});

it('lets a weak microphone be recorded when no speaker is left for its playback', async () => {
  const simulator = createSimulator('iphone-pro');
  for (const id of ['microphone_weak', 'speaker_dropout', 'earpiece']) {
    FAULTS[id].setEnabled(simulator, true);
  }

  const results = await simulateTests(simulator, LOOPBACK_KEYS);

  expect(results.microphone_bottom).toMatchObject({ outcome: 'fail', reason: 'microphone_weak' });
});

it('keeps a failure of face mapping through a retest with nobody in view', async () => {
  const driver = new SessionDriver('iphone-pro', ['face_mapping']);

  const result = await playSession(driver, 'face_mapping', async () => {
    await driver.run;
    driver.simulator.depth.state.faceDistanceMm = null;
    driver.startRunner('face_mapping');
    await waitFor(7500);
    await driver.sendCommands('pass');
  });

  expect(result).toMatchObject({ outcome: 'fail', reason: 'no_signal' });
});
