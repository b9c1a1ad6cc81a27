import { SENSOR_LIMITS } from '@probewise/core';

import type { MotionSample } from '@/services/sensors/sensorsServices';
import type { Services } from '@/services/services';
import { observeUntil } from '@/utils/async';

import type { Verdict } from '../runner/verdict';

import { checkSensorAccess, SILENT_SENSOR_VERDICT } from './sensorAccess';
import { computeMagnitude } from './vector';

/** The spread of a device held in a steady hand. Walking or a car gives several times more. */
const MAX_REST_SPREAD_G = 0.1;
const WINDOW_SAMPLE_COUNT = 10;

/** Longer than a lift or a vehicle sustains an acceleration. */
const OBSERVATION_SEC = 8;

const AXES = ['x', 'y', 'z'] as const;

function judgeSamples(samples: readonly MotionSample[]): Verdict {
  const magnitudes = samples.slice(-WINDOW_SAMPLE_COUNT).map(computeMagnitude);
  const gravityG = magnitudes.reduce((sum, magnitude) => sum + magnitude, 0) / magnitudes.length;
  const isAtRest = Math.max(...magnitudes) - Math.min(...magnitudes) <= MAX_REST_SPREAD_G;
  const changingAxisCount = AXES.filter(axis =>
    samples.some(sample => sample[axis] !== samples[0]?.[axis])
  ).length;
  const measured = { gravityG: Number(gravityG.toFixed(2)), changingAxisCount };

  if (!isAtRest) {
    return {
      status: 'suspect',
      reason: 'device_moving',
      faultReason: 'accelerometer_erratic',
      measured,
    };
  }
  if (gravityG < SENSOR_LIMITS.minGravityG || gravityG > SENSOR_LIMITS.maxGravityG) {
    return { status: 'fail', reason: 'gravity_out_of_range', measured };
  }
  // A coarse sensor on a table can repeat its value on any axis.
  if (changingAxisCount < AXES.length) {
    return {
      status: 'suspect',
      reason: 'tilt_needed',
      faultReason: 'accelerometer_stuck',
      measured,
    };
  }
  return { status: 'pass', measured };
}

export async function checkAccelerometer(
  services: Services,
  signal: AbortSignal
): Promise<Verdict> {
  const blockedPrompt = await checkSensorAccess(services, signal);
  if (blockedPrompt !== null) return blockedPrompt;

  const samples: MotionSample[] = [];
  const lastSample = await observeUntil(
    services.accelerometer.subscribeToReadings,
    signal,
    sample => {
      if (Number.isFinite(computeMagnitude(sample))) samples.push(sample);
      if (samples.length < WINDOW_SAMPLE_COUNT) return false;
      const elapsedSec = sample.timestampSec - (samples[0] ?? sample).timestampSec;
      return elapsedSec >= OBSERVATION_SEC || judgeSamples(samples).status === 'pass';
    }
  );
  return lastSample === null ? SILENT_SENSOR_VERDICT : judgeSamples(samples);
}
