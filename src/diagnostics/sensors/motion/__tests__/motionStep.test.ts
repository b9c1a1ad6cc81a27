import { isUnconfirmed } from '@probewise/core';

import { DEVICE_IDS, DEVICE_SPECS } from '../../../../../dev/devices';
import {
  addNoise,
  createDeadAxis,
  DEAD_AXIS_KINDS,
  offsetAxes,
  scaleAxes,
} from '../../../../../dev/motion/motionFaults';
import { simulateCheckup } from '../../../../../dev/simulateCheckup';
import { createSimulator } from '../../../../../dev/simulator';
import {
  simulateAffirmedTest,
  simulateTest,
  simulateTests,
} from '../../../../../test/support/simulateTests';
import { startRun } from '../../../../../test/support/startRun';
import { AXES } from '../../vector';
import { MOTION_SENSORS } from '../motionSamples';

const SERVICE_NAMES = {
  accelerometer: 'accelerometer',
  gyroscope: 'gyroscope',
  compass: 'magnetometer',
};

let simulator, motion;

function selectDevice(device) {
  simulator = createSimulator(device);
  motion = simulator.sensors.motion;
}

async function listUnpassedSensors(role = 'truthful') {
  const results = await simulateTests(simulator, MOTION_SENSORS, role);
  return MOTION_SENSORS.filter(
    sensor => !['pass', 'unsupported'].includes(results[sensor].outcome)
  );
}

beforeEach(() => selectDevice('android-tof'));

it.each(DEVICE_IDS)('passes the three sensors of %s within one figure of eight', async deviceId => {
  const checkup = await simulateCheckup(createSimulator(deviceId), MOTION_SENSORS);

  expect(checkup.record.results.map(({ outcome }) => outcome)).toEqual(['pass', 'pass', 'pass']);
  expect(checkup).toMatchObject({ instructionCount: 1, tapCount: 0 });
  expect(checkup.durationSec).toBeLessThanOrEqual(7);
});

it('passes at five samples a second', async () => {
  motion.minIntervalMs = 200;

  expect(await listUnpassedSensors()).toEqual([]);
});

const FAULTS = [
  ...MOTION_SENSORS.flatMap((sensor, sensorIndex) =>
    DEAD_AXIS_KINDS.map((kind, kindIndex) => {
      const axis = AXES[(sensorIndex + kindIndex) % AXES.length];
      return [
        sensor,
        `a ${kind} ${axis} axis`,
        'motion_axis_dead',
        random => createDeadAxis(sensor, axis, kind, random),
      ];
    })
  ),
  ['accelerometer', 'an offset on y', 'accelerometer_offset', () => offsetAxes(['y'], -0.4)],
  ['accelerometer', 'an offset on z', 'accelerometer_offset', () => offsetAxes(['z'], 0.4)],
  ['accelerometer', 'a halved y axis', 'accelerometer_scale', () => scaleAxes(['y'], 0.5)],
  ['accelerometer', 'noise', 'motion_noisy', random => addNoise(AXES, 0.3, random)],
  ['gyroscope', 'halved rates', 'gyroscope_scale', () => scaleAxes(AXES, 0.5)],
  ['gyroscope', 'doubled rates on x', 'gyroscope_scale', () => scaleAxes(['x'], 2)],
  ['gyroscope', 'a bias', 'gyroscope_bias', () => offsetAxes(['y'], 20)],
  ['gyroscope', 'noise', 'motion_noisy', random => addNoise(['x'], 40, random)],
  ['compass', 'noise', 'motion_noisy', random => addNoise(['z'], 15, random)],
];

describe.each(FAULTS)('the %s with %s', (sensor, _name, reason, createFault) => {
  it('is the only part that does not pass', async () => {
    motion.faults[sensor] = createFault(simulator.phone.random);

    expect(await listUnpassedSensors()).toEqual([sensor]);
  });

  it(`ends as ${reason} in a single test by an affirming user`, async () => {
    selectDevice('iphone-pro');
    motion.faults[sensor] = createFault(simulator.phone.random);

    expect((await simulateAffirmedTest(simulator, sensor)).reason).toBe(reason);
  });
});

describe.each([[['gyroscope']], [['compass']], [['gyroscope', 'compass']]])(
  'without %j',
  absentComponents => {
    beforeEach(() =>
      selectDevice({ ...DEVICE_SPECS['android-budget'], features: [], absentComponents })
    );

    it('passes the other sensors', async () => {
      expect(await listUnpassedSensors()).toEqual([]);
    });

    it('attributes the fault only to a frozen accelerometer', async () => {
      simulator.phone.brokenComponents.add('accelerometer');

      expect(await listUnpassedSensors()).toEqual(['accelerometer']);
    });

    it('finds an accelerometer axis that gives only noise', async () => {
      motion.faults.accelerometer = createDeadAxis(
        'accelerometer',
        'y',
        'noiseOnly',
        simulator.phone.random
      );

      expect((await simulateAffirmedTest(simulator, 'accelerometer')).reason).toBe(
        'motion_axis_dead'
      );
    });
  }
);

describe.each(MOTION_SENSORS)('the %s', sensor => {
  it('is a plain skip when the user never moves the device, even in a changing field', async () => {
    Object.assign(motion, { isUserMoving: false, fieldDisturbanceUt: 60 });

    expect(await simulateTest(simulator, sensor)).toMatchObject({
      outcome: 'skipped',
      reason: 'motion_too_small',
    });
  });

  it('times out when it alone is silent', async () => {
    simulator.services[SERVICE_NAMES[sensor]].subscribeToReadings = () => () => {};

    expect(await simulateTest(simulator, sensor)).toMatchObject({
      outcome: 'fail',
      reason: 'timeout',
    });
  });

  it('lets the others pass when its readings are not numbers', async () => {
    motion.faults[sensor] = offsetAxes(['x'], NaN);

    expect(await listUnpassedSensors()).toEqual([sensor]);
  });
});

it.each([
  [0.75, 'gravity_out_of_range'],
  [0.82, undefined],
  [1.18, undefined],
  [1.25, 'gravity_out_of_range'],
])(
  'gives an accelerometer that reads %d g at rest the reason %s',
  async (gravityG, expectedReason) => {
    motion.faults.accelerometer = scaleAxes(AXES, gravityG);

    expect((await simulateAffirmedTest(simulator, 'accelerometer')).reason).toBe(expectedReason);
  }
);

it('says that the speed of the gyroscope was not checked without a working accelerometer', async () => {
  simulator.phone.brokenComponents.add('accelerometer');

  expect(await simulateTest(simulator, 'gyroscope')).toMatchObject({
    outcome: 'pass',
    reason: 'turn_rate_unchecked',
  });
});

it('asks to remove a magnet that saturates the compass', async () => {
  motion.isMagnetAttached = true;

  expect(await simulateTest(simulator, 'compass')).toMatchObject({
    outcome: 'skipped',
    reason: 'magnetic_interference',
  });
});

describe.each([
  ['brisk', { durationSec: 1.2 }, 'repeatSlowly'],
  ['small', { tiltDeg: 25, widthM: 0.05 }, 'tiltFurther'],
])('a %s figure', (_name, changes, expectedInstruction) => {
  let run, correctFigure;
  beforeEach(async () => {
    correctFigure = motion.figure;
    motion.figure = { ...correctFigure, ...changes };
    run = startRun(simulator, MOTION_SENSORS);
    await run.advanceTime(9000);
  });

  it(`gets the instruction ${expectedInstruction}`, () => {
    expect(run.getState().instruction).toBe(expectedInstruction);
  });

  it('leaves no result unconfirmed on a skip', async () => {
    await run.sendCommand('skip');

    expect(Object.values(run.results).filter(isUnconfirmed)).toEqual([]);
  });

  it('passes once it is corrected', async () => {
    motion.figure = correctFigure;
    await run.advanceTime(15_000);

    expect(run.savedOutcomes).toEqual(['pass', 'pass', 'pass']);
  });
});

describe('after one measurement against the gyroscope', () => {
  let run;
  beforeEach(async () => {
    motion.faults.gyroscope = scaleAxes(AXES, 2);
    run = startRun(simulator, ['gyroscope']);
    await run.advanceTime(8500);
  });

  it('measures again before it asks', () => {
    expect(run.getState()).toMatchObject({
      instruction: 'repeatSlowly',
      phase: { kind: 'measuring' },
    });
  });

  it('shows the finding, with no way to pass, when the second agrees', async () => {
    await run.advanceTime(8000);

    expect(run.getPhase().answers).toEqual(['skip', 'fail']);
    expect(run.getPrompt().measured.turnRatePercent).toBeCloseTo(200, -1.5);
  });

  it('passes when the second is clean', async () => {
    motion.faults.gyroscope = undefined;
    await run.advanceTime(11_000);

    expect(run.savedOutcomes).toEqual(['pass']);
  });

  it('keeps the finding on a skip', async () => {
    await run.sendCommand('skip');

    expect(run.results.gyroscope.reason).toBe('gyroscope_scale');
  });
});
