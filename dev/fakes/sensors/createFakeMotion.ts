import type { MotionSensor } from '@/diagnostics/sensors/motion/motionSamples';
import { motionStep } from '@/diagnostics/sensors/motion/motionStep';
import { addScaled, AXES, mapAxes } from '@/diagnostics/sensors/vector';
import {
  ACCELEROMETER_INTERVAL_MS,
  MOTION_INTERVAL_MS,
  type MotionSample,
  type Vector,
} from '@/services/sensors/sensorsServices';

import {
  addNoise,
  freezeAxes,
  FULL_SCALES,
  REST_NOISES,
  type MotionFault,
} from '../../motion/motionFaults';
import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import { performActivity } from '../hardware/performActivity';
import type { SimulatedPhone } from '../SimulatedPhone';

import { createFakeSensor } from './createFakeSensor';
import { computeDeviceMotion } from './figureOfEight';

/** The user repeats the figure while the screen shows the same instruction. */
const MAX_FIGURE_COUNT = 3;

const EARTH_FIELD_UT = { x: 0, y: 20, z: -44 };
const MOTOR_DIRECTION = { x: 0.9, y: 0.3, z: 0.3 };

/**
 * From public recordings. iOS gives uncalibrated values, and an iPhone X measured only 0.002 g RMS
 * from its heaviest haptics. The noise of accelerometers at rest is 0.0006 to 0.003 g.
 */
const PLATFORM_STATES = {
  ios: {
    accelerationNoiseG: 0.0006,
    motorRmsG: 0.002,
    gyroscopeBiasDps: { x: 5.5, y: -1, z: 2 },
    fieldOffsetUt: { x: 180, y: -60, z: -420 },
  },
  android: {
    accelerationNoiseG: 0.003,
    motorRmsG: 1,
    gyroscopeBiasDps: { x: 0.1, y: 0, z: -0.1 },
    fieldOffsetUt: { x: 0, y: 0, z: 0 },
  },
};

function computeSine(frequencyHz: number, startTimeMs = 0): number {
  return Math.sin((2 * Math.PI * frequencyHz * (Date.now() - startTimeMs)) / 1000);
}

/** A phone that lies flat until the user moves it. A broken sensor repeats one reading. */
export function createFakeMotion(phone: SimulatedPhone) {
  const { platform } = phone.spec.info;
  const state = {
    ...PLATFORM_STATES[platform],
    motorHz: 170,
    /** The sensors deliver no faster than this. */
    minIntervalMs: 0,
    isUserMoving: true,
    figure: { durationSec: USER_DURATIONS_MS.figureOfEight / 1000, tiltDeg: 60, widthM: 0.3 },
    /** What the hand or the table adds to the acceleration, in g. */
    readShakeG: (): Vector => ({ x: 0, y: 0, z: 0 }),
    /** The amplitude of a field that changes by itself. */
    fieldDisturbanceUt: 0,
    /** A strong magnet drives the compass to the end of its range. */
    isMagnetAttached: false,
    faults: {} as Partial<Record<MotionSensor, MotionFault>>,
  };
  let gesture = { figure: state.figure, startTimeMs: -Infinity };
  const getGestureTimeSec = () => (Date.now() - gesture.startTimeMs) / 1000;
  const readMotion = () => computeDeviceMotion(gesture.figure, getGestureTimeSec());

  function readAcceleration(): Vector {
    const { startTimeMs, endTimeMs } = phone.motorPulse;
    const isMotorOn = Date.now() >= startTimeMs && Date.now() < endTimeMs;
    const motorG = isMotorOn
      ? Math.SQRT2 * state.motorRmsG * computeSine(state.motorHz, startTimeMs)
      : 0;
    const shakeG = addScaled(state.readShakeG(), MOTOR_DIRECTION, motorG);
    return addScaled(shakeG, readMotion().accelerationG, platform === 'ios' ? -1 : 1);
  }

  function readField(): Vector {
    if (state.isMagnetAttached) return mapAxes(() => FULL_SCALES.compass);
    const disturbance = { x: computeSine(0.31), y: computeSine(0.47), z: computeSine(0.23) };
    const worldFieldUt = addScaled(EARTH_FIELD_UT, disturbance, state.fieldDisturbanceUt);
    return addScaled(readMotion().convertFromWorld(worldFieldUt), state.fieldOffsetUt, 1);
  }

  function createMotionSensor(
    component: MotionSensor,
    intervalMs: number,
    readVector: () => Vector
  ) {
    const freezeReading = freezeAxes(AXES);
    return createFakeSensor<MotionSample>(phone, {
      component,
      getIntervalMs: () => Math.max(intervalMs, state.minIntervalMs),
      readSensor: () => {
        const noise =
          component === 'accelerometer' ? state.accelerationNoiseG : REST_NOISES[component];
        const reading = addNoise(AXES, noise, phone.random)(readVector());
        const applyFault = phone.isWorking(component) ? state.faults[component] : freezeReading;
        return { ...(applyFault?.(reading) ?? reading), timestampSec: Date.now() / 1000 };
      },
    });
  }

  const services = {
    accelerometer: createMotionSensor('accelerometer', ACCELEROMETER_INTERVAL_MS, readAcceleration),
    gyroscope: createMotionSensor('gyroscope', MOTION_INTERVAL_MS, () =>
      addScaled(readMotion().rateDps, state.gyroscopeBiasDps, 1)
    ),
    magnetometer: createMotionSensor('compass', MOTION_INTERVAL_MS, readField),
  };

  /** A hand completes the figure that it has begun, also when the screen changes. */
  async function drawFigures(waitFor: (durationMs: number) => Promise<void>): Promise<void> {
    await waitFor(1000 * Math.max(0, gesture.figure.durationSec - getGestureTimeSec()));
    for (let count = 0; count < MAX_FIGURE_COUNT; count += 1) {
      gesture = { figure: { ...state.figure }, startTimeMs: Date.now() };
      await waitFor(1000 * gesture.figure.durationSec);
    }
  }

  const userScript = defineUserScript(motionStep, {
    async performStep({ waitFor }) {
      if (state.isUserMoving)
        await performActivity(phone, 'Drawing a figure of eight', drawFigures(waitFor));
    },
    answerPrompt: () => (state.isUserMoving && !state.isMagnetAttached ? 'fail' : 'skip'),
  });

  return { services, userScript, state };
}
