import { SENSOR_LIMITS } from '@probewise/core';

import type { Services } from '@/services/services';
import { observeUntil } from '@/utils/async';

import type { Verdict } from '../runner/verdict';

/** A sensor that has just powered up can report 0 for its first samples. */
const MAX_SAMPLE_COUNT = 5;

function isPlausible(pressureHpa: number): boolean {
  return pressureHpa >= SENSOR_LIMITS.minPressureHpa && pressureHpa <= SENSOR_LIMITS.maxPressureHpa;
}

export async function checkBarometer(
  { barometer }: Services,
  signal: AbortSignal
): Promise<Verdict> {
  let sampleCount = 0;
  const pressureHpa = await observeUntil(barometer.subscribeToReadings, signal, reading => {
    if (!Number.isFinite(reading)) return false;
    sampleCount += 1;
    return isPlausible(reading) || sampleCount >= MAX_SAMPLE_COUNT;
  });
  if (pressureHpa === null) return { status: 'inconclusive' };

  const measured = { pressureHpa: Math.round(pressureHpa) };
  return isPlausible(pressureHpa)
    ? { status: 'pass', measured }
    : { status: 'fail', reason: 'pressure_out_of_range', measured };
}
