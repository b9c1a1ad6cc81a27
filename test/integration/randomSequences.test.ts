import { COMPONENT_KEYS, TEST_KEYS } from '@probewise/core';
import fc from 'fast-check';

import { ACCESSORIES } from '@/diagnostics/runner/accessories';
import { PERMISSION_KINDS } from '@/services/permissions/permissionService';

import { DEVICE_IDS } from '../../dev/devices';
import { runOnVirtualClock } from '../../dev/virtualClock';
import { SessionDriver } from '../support/SessionDriver';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 1000);

const ACTIONS = {
  skip: driver => driver.sendCommands('skip'),
  doubleSkip: driver => driver.sendCommands('skip', 'skip'),
  doubleAnswer: driver => driver.sendCommands('pass', 'pass'),
  retry: driver => driver.sendCommands('retry'),
  replay: driver => driver.sendCommands('replay'),
  continue: driver => driver.sendCommands('continue'),
  finishHere: driver => driver.sendCommands('finish'),
  removeAccessory: ({ runnerChannel }, index) => {
    if (runnerChannel.getState()?.phase.kind !== 'preparation') return;
    runnerChannel.sendInput({
      accessory: ACCESSORIES[index % ACCESSORIES.length],
      answer: 'missing',
    });
  },
  exit: driver => driver.exitRunner(),
  resume: driver => driver.startRunner(),
  retest: (driver, index) => driver.startRetest(index),
  background: driver => driver.simulator.phone.setForeground(false),
  foreground: driver => driver.simulator.phone.setForeground(true),
  deny: (driver, index) => {
    driver.simulator.phone.permissions[PERMISSION_KINDS[index % PERMISSION_KINDS.length]] =
      'denied';
  },
  toggleEarbuds: ({ simulator }, index) =>
    simulator.audio.hardware.setAccessories(index % 2 === 0 ? ['wireless'] : []),
  toggleVideoCall: ({ simulator }, index) => {
    simulator.audio.hardware.isBusy = index % 2 === 0;
    simulator.camera.hardware.isBusy = index % 2 === 0;
  },
  restart: driver => driver.launchApp(),
};

const scenarioArbitrary = fc.record({
  deviceId: fc.constantFrom(...DEVICE_IDS),
  brokenComponents: fc.subarray([...COMPONENT_KEYS], { maxLength: 8 }),
  testKeys: fc.subarray([...TEST_KEYS], { minLength: 1, maxLength: 12 }),
  events: fc.array(
    fc.record({
      delayMs: fc.nat(6000),
      action: fc.constantFrom(...Object.keys(ACTIONS)),
      index: fc.nat(50),
    }),
    { minLength: 3, maxLength: 15 }
  ),
});

async function playScenario({ deviceId, brokenComponents, testKeys, events }) {
  const driver = new SessionDriver(deviceId, brokenComponents);
  await driver.startSession(testKeys);
  for (const { delayMs, action, index } of events) {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    await ACTIONS[action](driver, index);
  }
  return driver.finishSession();
}

it(
  'neither hangs, loses a result nor leaves hardware open in any sequence of interruptions',
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
      expect(await runOnVirtualClock(() => playScenario(scenario))).toEqual({
        status: 'complete',
        lostTestKeys: [],
        unreleasedHardware: [],
        crashRecords: [],
      });
    });
    await fc.assert(property, { seed: 1, numRuns: SEQUENCE_COUNT });
  },
  SEQUENCE_COUNT * 600
);
