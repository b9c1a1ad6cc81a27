import { createSimulator } from '../../../../dev/simulator';
import {
  simulateAffirmedTest,
  simulateTest,
  simulateTests,
} from '../../../../test/support/simulateTests';

let simulator;
beforeEach(() => {
  simulator = createSimulator('android-tof');
});

function distortSamples(sensorName, getChanges) {
  const { subscribeToReadings } = simulator.services[sensorName];
  simulator.services[sensorName].subscribeToReadings = listener =>
    subscribeToReadings(sample => listener({ ...sample, ...getChanges(sample) }));
}

function addNoise({ x, y, z }, deviation) {
  const nextNoise = () => deviation * simulator.phone.random.nextGaussian();
  return { x: x + nextNoise(), y: y + nextNoise(), z: z + nextNoise() };
}

describe.each([
  ['gyroscope', 'gyroscope'],
  ['compass', 'magnetometer'],
])('%s', (testKey, sensorName) => {
  it('does not fail when the user never turns the device', async () => {
    simulator.sensors.motion.isUserTurning = false;

    expect(await simulateAffirmedTest(simulator, testKey)).toMatchObject({
      outcome: 'skipped',
      reason: 'turn_not_detected',
    });
  });

  it('fails automatically when the other sensor measured the turn', async () => {
    simulator.phone.brokenComponents.add(testKey);

    expect(await simulateTest(simulator, testKey)).toMatchObject({
      outcome: 'fail',
      method: 'auto',
    });
  });

  it('passes when the other sensor is broken', async () => {
    simulator.phone.brokenComponents.add(testKey === 'compass' ? 'gyroscope' : 'compass');

    expect((await simulateTest(simulator, testKey)).outcome).toBe('pass');
  });

  it('passes at five samples a second', async () => {
    simulator.sensors.motion.intervalMs = 200;

    expect((await simulateTest(simulator, testKey)).outcome).toBe('pass');
  });

  it.each([3, 10, 30, 100])('does not pass on noise of deviation %d alone', async deviation => {
    simulator.sensors.motion.isUserTurning = false;
    distortSamples(sensorName, sample => addNoise(sample, deviation));

    expect((await simulateTest(simulator, testKey)).outcome).not.toBe('pass');
  });

  it('times out on readings that are not numbers', async () => {
    distortSamples(sensorName, () => ({ x: NaN }));

    expect(await simulateTest(simulator, testKey)).toMatchObject({
      outcome: 'fail',
      reason: 'timeout',
    });
  });
});

it('gives each sensor its own reason when one answer fails both', async () => {
  simulator.phone.brokenComponents.add('gyroscope').add('compass');

  expect(await simulateTests(simulator, ['gyroscope', 'compass'])).toMatchObject({
    gyroscope: { reason: 'gyroscope_unresponsive' },
    compass: { reason: 'compass_unresponsive' },
  });
});

it('fails a gyroscope stuck at a high rate', async () => {
  distortSamples('gyroscope', () => ({ z: 200 }));

  expect((await simulateTest(simulator, 'gyroscope')).outcome).toBe('fail');
});

it.each([10, 40])(
  'passes a noisy compass in a horizontal field of %d µT',
  async horizontalFieldUt => {
    simulator.sensors.motion.horizontalFieldUt = horizontalFieldUt;
    distortSamples('magnetometer', sample => addNoise(sample, 0.8));

    expect((await simulateTest(simulator, 'compass')).outcome).toBe('pass');
  }
);

it('does not pass a compass with a dead axis', async () => {
  distortSamples('magnetometer', () => ({ x: 0 }));

  expect((await simulateTest(simulator, 'compass')).outcome).not.toBe('pass');
});

it('passes a compass that follows the turn inside a weakly magnetic case', async () => {
  simulator.sensors.motion.fieldOffsetUt = 900;

  expect((await simulateTest(simulator, 'compass')).outcome).toBe('pass');
});

it('asks to remove the case before failing a saturated compass', async () => {
  simulator.sensors.motion.isMagnetometerSaturated = true;

  expect(await simulateAffirmedTest(simulator, 'compass')).toMatchObject({
    outcome: 'skipped',
    reason: 'magnetic_interference',
  });
});

it('asks for calibration before failing a compass that reads zero', async () => {
  distortSamples('magnetometer', () => ({ x: 0, y: 0, z: 0 }));

  expect((await simulateAffirmedTest(simulator, 'compass')).reason).toBe('magnetic_interference');
});
