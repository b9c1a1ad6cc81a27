import type { MotionSensor } from '@/diagnostics/sensors/motion/motionSamples';
import { mapAxes, type Axis } from '@/diagnostics/sensors/vector';
import type { Vector } from '@/services/sensors/sensorsServices';

import type { Random } from '../random';

/** A change to each reading of one sensor, in that sensor's unit. */
export type MotionFault = (reading: Vector) => Vector;

export const DEAD_AXIS_KINDS = ['zero', 'stuck', 'noiseOnly', 'saturated'] as const;
export type DeadAxisKind = (typeof DEAD_AXIS_KINDS)[number];

/** Typical of phone sensors, in g, degrees per second and µT. */
export const FULL_SCALES = { accelerometer: 8, gyroscope: 2000, compass: 4912 };
export const REST_NOISES = { accelerometer: 0.003, gyroscope: 0.2, compass: 0.7 };

function changeAxes(axes: readonly Axis[], changeValue: (value: number) => number): MotionFault {
  return reading =>
    mapAxes(axis => (axes.includes(axis) ? changeValue(reading[axis]) : reading[axis]));
}

export function scaleAxes(axes: readonly Axis[], factor: number): MotionFault {
  return changeAxes(axes, value => factor * value);
}

export function offsetAxes(axes: readonly Axis[], offset: number): MotionFault {
  return changeAxes(axes, value => value + offset);
}

export function addNoise(axes: readonly Axis[], deviation: number, random: Random): MotionFault {
  return changeAxes(axes, value => value + deviation * random.nextGaussian());
}

/** From the reading at `startIndex` on, `axes` repeat the values of that reading. */
export function freezeAxes(axes: readonly Axis[], startIndex = 0): MotionFault {
  let index = 0;
  let heldReading: Vector;
  return reading => {
    if (index <= startIndex) heldReading = reading;
    index += 1;
    return mapAxes(axis => (axes.includes(axis) ? heldReading : reading)[axis]);
  };
}

export function replaceWithNoise(
  axes: readonly Axis[],
  deviation: number,
  random: Random
): MotionFault {
  const freezeReading = freezeAxes(axes);
  return reading => addNoise(axes, deviation, random)(freezeReading(reading));
}

export function createDeadAxis(
  sensor: MotionSensor,
  axis: Axis,
  kind: DeadAxisKind,
  random: Random
): MotionFault {
  switch (kind) {
    case 'zero':
      return changeAxes([axis], () => 0);
    case 'stuck':
      return freezeAxes([axis]);
    case 'noiseOnly':
      return replaceWithNoise([axis], REST_NOISES[sensor], random);
    case 'saturated':
      return changeAxes([axis], () => FULL_SCALES[sensor]);
  }
}
