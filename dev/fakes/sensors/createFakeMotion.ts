import type { ComponentKey } from '@probewise/core';

import { turnStep } from '@/diagnostics/sensors/turnStep';
import {
  MOTION_INTERVAL_MS,
  type MotionSample,
  type Vector,
} from '@/services/sensors/sensorsServices';

import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import { performActivity } from '../hardware/performActivity';
import type { SimulatedPhone } from '../SimulatedPhone';

import { createFakeSensor } from './createFakeSensor';

/** One gesture is a third of a circle. The user repeats it while the screen asks for more. */
const GESTURE_TURN_DEG = 120;
const MAX_GESTURE_COUNT = 3;

/** A phone held flat. A broken sensor repeats one reading, which is how these chips usually fail. */
export function createFakeMotion(phone: SimulatedPhone) {
  const state = {
    intervalMs: MOTION_INTERVAL_MS,
    isUserTurning: true,
    gravityG: 1,
    accelerationNoiseG: 0.004,
    horizontalFieldUt: 20,
    /** From magnets that turn with the phone: a case, or on iOS the phone's own. */
    fieldOffsetUt: phone.spec.info.platform === 'ios' ? 180 : 0,
    /** A strong magnet drives the sensor to the end of its range. */
    isMagnetometerSaturated: false,
  };
  let completedTurnDeg = 0;
  let turnStartTimeMs: number | null = null;

  /** The rate follows a raised cosine, so that each gesture starts and ends at rest. */
  function readTurn() {
    const phase = (Date.now() - (turnStartTimeMs ?? Date.now())) / USER_DURATIONS_MS.gesture;
    const meanRateDps = (1000 * GESTURE_TURN_DEG) / USER_DURATIONS_MS.gesture;
    return {
      angleDeg:
        completedTurnDeg +
        GESTURE_TURN_DEG * (phase - Math.sin(2 * Math.PI * phase) / (2 * Math.PI)),
      rateDps: meanRateDps * (1 - Math.cos(2 * Math.PI * phase)),
    };
  }

  function readField(): Vector {
    if (state.isMagnetometerSaturated) return { x: 4912, y: 4912, z: 4912 };
    const angleRad = (readTurn().angleDeg * Math.PI) / 180;
    return {
      x: state.fieldOffsetUt + state.horizontalFieldUt * Math.sin(angleRad),
      y: state.horizontalFieldUt * Math.cos(angleRad),
      z: -44,
    };
  }

  function createMotionSensor(
    component: ComponentKey,
    getNoise: () => number,
    readVector: () => Vector
  ) {
    const addNoise = (value: number) => value + getNoise() * phone.random.nextGaussian();
    let lastVector: Vector | undefined;
    return createFakeSensor<MotionSample>(phone, {
      component,
      getIntervalMs: () => state.intervalMs,
      readSensor: () => {
        if (lastVector === undefined || phone.isWorking(component)) {
          const { x, y, z } = readVector();
          lastVector = { x: addNoise(x), y: addNoise(y), z: addNoise(z) };
        }
        return { ...lastVector, timestampSec: Date.now() / 1000 };
      },
    });
  }

  const services = {
    accelerometer: createMotionSensor(
      'accelerometer',
      () => state.accelerationNoiseG,
      () => ({ x: 0.02, y: -0.05, z: -state.gravityG })
    ),
    gyroscope: createMotionSensor(
      'gyroscope',
      () => 0.3,
      () => ({ x: 0.8, y: -0.5, z: readTurn().rateDps })
    ),
    magnetometer: createMotionSensor('compass', () => 0.3, readField),
  };

  const userScript = defineUserScript(turnStep, {
    async performStep({ waitFor }) {
      if (!state.isUserTurning) return;
      turnStartTimeMs = Date.now();
      try {
        await performActivity(
          phone,
          'Turning the device',
          waitFor(MAX_GESTURE_COUNT * USER_DURATIONS_MS.gesture)
        );
      } finally {
        completedTurnDeg = readTurn().angleDeg;
        turnStartTimeMs = null;
      }
    },
  });

  return { services, userScript, state };
}
