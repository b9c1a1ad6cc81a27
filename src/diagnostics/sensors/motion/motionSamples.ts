import { MOTION_INTERVAL_MS, type MotionSample } from '@/services/sensors/sensorsServices';

import { computeMagnitude } from '../vector';

export const MOTION_SENSORS = ['accelerometer', 'gyroscope', 'compass'] as const;
export type MotionSensor = (typeof MOTION_SENSORS)[number];

/** In g, degrees per second and µT. A silent or absent sensor has no samples. */
export type MotionSamples = Record<MotionSensor, MotionSample[]>;

/** 10% under the interval, to allow for jitter. */
const MIN_INTERVAL_SEC = (0.9 * MOTION_INTERVAL_MS) / 1000;

export function mapSensors<Value>(
  getValue: (sensor: MotionSensor) => Value
): Record<MotionSensor, Value> {
  return {
    accelerometer: getValue('accelerometer'),
    gyroscope: getValue('gyroscope'),
    compass: getValue('compass'),
  };
}

/** Drops a sample that is not finite, and decimates to the 20 Hz that the thresholds assume. */
export function appendSample(samples: MotionSample[], sample: MotionSample): void {
  const intervalSec = sample.timestampSec - (samples.at(-1)?.timestampSec ?? -Infinity);
  if (intervalSec >= MIN_INTERVAL_SEC && Number.isFinite(computeMagnitude(sample))) {
    samples.push(sample);
  }
}
