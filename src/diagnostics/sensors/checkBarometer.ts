import { SENSOR_LIMITS } from '@probewise/core';

import type { Services } from '@/services/services';
import { observeWithTimeout } from '@/utils/async';

import type { Verdict } from '../runner/verdict';

import { checkSensorAccess, SILENT_SENSOR_VERDICT } from './sensorAccess';

/** iOS gives about one reading a second, and a sensor that has just powered up can report 0 at first. */
const OBSERVATION_MS = 8000;

function isPlausible(pressureHpa: number): boolean {
  return pressureHpa >= SENSOR_LIMITS.minPressureHpa && pressureHpa <= SENSOR_LIMITS.maxPressureHpa;
}

/** Passes on two different plausible readings, which the noise of a working sensor gives at rest. */
export async function checkBarometer(services: Services, signal: AbortSignal): Promise<Verdict> {
  const blockedPrompt = await checkSensorAccess(services, signal);
  if (blockedPrompt !== null) return blockedPrompt;

  const readingsHpa: number[] = [];
  const addReading = (readingHpa: number) => {
    if (Number.isFinite(readingHpa)) readingsHpa.push(readingHpa);
    return new Set(readingsHpa.filter(isPlausible)).size > 1;
  };
  let changedReading = null;
  while (readingsHpa.length === 0 && !signal.aborted) {
    changedReading = await observeWithTimeout(
      services.barometer.subscribeToReadings,
      signal,
      OBSERVATION_MS,
      addReading
    );
  }
  const pressureHpa = readingsHpa.at(-1);
  if (pressureHpa === undefined) return SILENT_SENSOR_VERDICT;

  const measured = { pressureHpa: Math.round(pressureHpa) };
  if (changedReading !== null) return { status: 'pass', measured };
  return isPlausible(pressureHpa)
    ? { status: 'suspect', reason: 'barometer_stuck', measured }
    : { status: 'fail', reason: 'pressure_out_of_range', measured };
}
