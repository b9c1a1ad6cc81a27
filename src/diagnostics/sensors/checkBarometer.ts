import { SENSOR_LIMITS } from '@probewise/core';

import type { Services } from '@/services/services';
import { observeUntil } from '@/utils/async';

import type { Verdict } from '../runner/verdict';

import { checkSensorAccess, SILENT_SENSOR_VERDICT } from './sensorAccess';
/** A sensor that has just powered up can report 0 for its first samples. */
const MAX_SAMPLE_COUNT = 5;

function isPlausible(pressureHpa: number): boolean {
  return pressureHpa >= SENSOR_LIMITS.minPressureHpa && pressureHpa <= SENSOR_LIMITS.maxPressureHpa;
}

export async function checkBarometer(services: Services, signal: AbortSignal): Promise<Verdict> {
  const blockedPrompt = await checkSensorAccess(services, signal);
  if (blockedPrompt !== null) return blockedPrompt;

  let sampleCount = 0;
  const pressureHpa = await observeUntil(
    services.barometer.subscribeToReadings,
    signal,
    reading => {
      if (!Number.isFinite(reading)) return false;
      sampleCount += 1;
      return isPlausible(reading) || sampleCount >= MAX_SAMPLE_COUNT;
    }
  );
  if (pressureHpa === null) return SILENT_SENSOR_VERDICT;

  const measured = { pressureHpa: Math.round(pressureHpa) };
  return isPlausible(pressureHpa)
    ? { status: 'pass', measured }
    : { status: 'fail', reason: 'pressure_out_of_range', measured };
}
