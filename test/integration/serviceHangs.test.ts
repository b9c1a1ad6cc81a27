import { isUnconfirmed, TEST_KEYS } from '@probewise/core';

import { planCheckup } from '@/diagnostics/checkupPlan';

import { simulateCheckup } from '../../dev/simulateCheckup';
import { createSimulator } from '../../dev/simulator';
import { simulateTest } from '../support/simulateTests';
import { startRun } from '../support/startRun';

const REPLACEMENTS = {
  hangs: () => new Promise(() => {}),
  rejects: () => Promise.reject(new Error('native error')),
};

/** `path` is a call such as `battery.getLevel`. */
function createFaultySimulator(path, replacement = REPLACEMENTS.hangs) {
  const simulator = createSimulator('android-tof');
  const names = path.split('.');
  const callName = names.pop();
  names.reduce((owner, name) => owner[name], simulator.services)[callName] = replacement;
  return simulator;
}

describe.each(Object.keys(REPLACEMENTS))('a call that %s', behavior => {
  it.each([
    ['battery.getLevel', 'battery_level'],
    ['battery.getLevel', 'charging_wired'],
    ['battery.getPowerStatus', 'charging_wireless'],
    ['network.isWifiJoined', 'wifi'],
    ['cellular.getStatus', 'cellular_network'],
    ['cellular.openDialer', 'cellular_call'],
    ['nfc.isEnabled', 'nfc'],
    ['ultraWideband.isAvailable', 'ultra_wideband'],
    ['location.isEnabled', 'gps'],
    ['location.watchFixes', 'gps'],
    ['biometrics.listKinds', 'biometrics'],
    ['biometrics.authenticateUser', 'biometrics'],
    ['disk.writeAndReadBack', 'storage'],
    ['volume.getVolume', 'button_volume_up'],
    ['screen.setFullBrightness', 'dead_pixels'],
    ['cameraProbe.readFrame', 'camera_main'],
    ['depthCamera.readFrame', 'depth_sensor'],
    ['permissions.camera.getStatus', 'camera_front'],
  ])('in %s is an app error for %s', async (path, testKey) => {
    const simulator = createFaultySimulator(path, REPLACEMENTS[behavior]);

    expect(await simulateTest(simulator, testKey)).toMatchObject({
      outcome: 'skipped',
      reason: 'internal_error',
    });
  });

  it.each(['setKeepAwake', 'audioLoopback.recordAudio'])(
    'in %s lets a full checkup end without a failure',
    async path => {
      const { record } = await simulateCheckup(createFaultySimulator(path, REPLACEMENTS[behavior]));

      expect(record.results.filter(({ outcome }) => ['fail', 'pending'].includes(outcome))).toEqual(
        []
      );
    }
  );
});

/** Passes each call of `owner`, at any depth, through `interceptCall(path, makeCall)`. */
function interceptCalls(owner, interceptCall, prefix = '') {
  for (const [name, member] of Object.entries(owner)) {
    if (member?.constructor === Object) interceptCalls(member, interceptCall, `${prefix}${name}.`);
    if (typeof member !== 'function') continue;
    owner[name] = (...callArguments) =>
      interceptCall(prefix + name, () => member.apply(owner, callArguments));
  }
}

/** Intercepts the calls that follow `setKeepAwake`, which is the first one of a run. */
async function simulateIntercepted(testKeys, interceptCall) {
  const simulator = createSimulator('android-tof');
  let isRunning = false;
  interceptCalls(simulator.services, (path, makeCall) => {
    const isIntercepted = isRunning && path !== 'setKeepAwake';
    isRunning ||= path === 'setKeepAwake';
    return isIntercepted ? interceptCall(path, makeCall) : makeCall();
  });
  return (await simulateCheckup(simulator, testKeys)).record.results;
}

it.each(planCheckup(TEST_KEYS).map(({ step, testKeys }) => [step.id, testKeys]))(
  'blames no part when any call of the step %s hangs, from its first or its second use',
  async (_stepId, testKeys) => {
    const callCounts = {};
    await simulateIntercepted(testKeys, (path, makeCall) => {
      const result = makeCall();
      if (result instanceof Promise) callCounts[path] = (callCounts[path] ?? 0) + 1;
      return result;
    });

    const blames = [];
    for (const [hungPath, totalCount] of Object.entries(callCounts)) {
      for (const settledCount of totalCount > 1 ? [0, 1] : [0]) {
        let callCount = 0;
        const results = await simulateIntercepted(testKeys, (path, makeCall) => {
          if (path !== hungPath) return makeCall();
          callCount += 1;
          return callCount > settledCount ? REPLACEMENTS.hangs() : makeCall();
        });
        const blamedResults = results.filter(
          result => result.outcome === 'fail' || isUnconfirmed(result)
        );
        blames.push(...blamedResults.map(({ testKey }) => `${hungPath}: ${testKey}`));
      }
    }

    expect(callCounts).not.toEqual({});
    expect(blames).toEqual([]);
  },
  120_000
);

it('refuses to start a checkup when the list of features hangs', async () => {
  await expect(simulateCheckup(createFaultySimulator('device.listFeatures'))).rejects.toThrow(
    'device.listFeatures did not settle within 10000 ms'
  );
});

describe('during a hung permission check', () => {
  let run;
  beforeEach(async () => {
    run = startRun(createFaultySimulator('permissions.camera.getStatus'), ['camera_main']);
    await run.advanceTime(500);
  });

  it('skips at once', async () => {
    await run.sendCommand('skip');

    expect(run.savedOutcomes).toEqual(['skipped']);
  });

  it('ends the run within 3 s of an exit', async () => {
    const onCompletion = jest.fn();
    run.completion.then(onCompletion);

    await run.exitRun();
    await run.advanceTime(2000);

    expect(onCompletion).toHaveBeenCalled();
  });
});
