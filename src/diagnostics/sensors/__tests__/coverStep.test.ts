import { createSimulator } from '../../../../dev/simulator';
import { simulateTest, simulateTests } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';

let simulator;
beforeEach(() => {
  simulator = createSimulator('android-tof');
});

function replayReadings(sensorName, readings) {
  simulator.services[sensorName].subscribeToReadings = listener => {
    readings.forEach(reading => listener(reading));
    return () => {};
  };
}

it('asks about a virtual proximity sensor and records its name', async () => {
  simulator.sensors.state.isProximityVirtual = true;

  expect(await simulateTest(simulator, 'proximity')).toMatchObject({
    outcome: 'pass',
    method: 'manual',
    measured: { proximitySensorName: 'Palm Proximity Sensor' },
  });
});

it('asks about a virtual proximity sensor at once, and holds nothing against it', async () => {
  simulator.sensors.state.isProximityVirtual = true;
  const run = startRun(simulator, ['proximity']);

  await run.advanceTime(500);

  expect(run.getPrompt()).toMatchObject({ status: 'question', reason: 'proximity_virtual' });
});

it('records a skip before the cover without a reason', async () => {
  const run = startRun(simulator, ['proximity', 'ambient_light']);
  await run.advanceTime(1000);

  await run.sendCommand('skip');

  expect(Object.values(run.results).map(({ reason }) => reason)).toEqual([undefined, undefined]);
});

it('does not pass a proximity sensor stuck on near', async () => {
  simulator.phone.brokenComponents.add('proximity');
  replayReadings('proximitySensor', [false, true]);

  expect((await simulateTest(simulator, 'proximity')).outcome).toBe('fail');
});

it.each([[[200, 4]], [[200, 4, 260]], [[12, 0]]])(
  'passes the light readings %j',
  async readings => {
    replayReadings('lightSensor', readings);

    expect(await simulateTest(simulator, 'ambient_light')).toMatchObject({
      outcome: 'pass',
      method: 'auto',
    });
  }
);

it.each([[[200, 190, 205]], [[0, 200]], [[200, -1]], [[]]])(
  'does not pass the light readings %j',
  async readings => {
    simulator.phone.brokenComponents.add('ambient_light');
    replayReadings('lightSensor', readings);

    expect((await simulateTest(simulator, 'ambient_light')).outcome).toBe('fail');
  }
);

it('does not fail the light sensor in a dark room', async () => {
  simulator.sensors.state.roomLux = 2;

  expect(await simulateTest(simulator, 'ambient_light')).toMatchObject({
    outcome: 'skipped',
    reason: 'room_too_dark',
  });
});

it('releases the proximity sensor when the light sensor throws', async () => {
  simulator.services.lightSensor.subscribeToReadings = () => {
    throw new Error('registerListener failed');
  };

  await simulateTests(simulator, ['proximity', 'ambient_light']);

  expect(simulator.phone.listActivities()).toEqual([]);
});
