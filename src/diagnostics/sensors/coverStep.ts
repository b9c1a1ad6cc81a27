import { SENSOR_LIMITS, type TestKey } from '@probewise/core';

import type { Unsubscribe } from '@/utils/emitter';

import type { Step } from '../runner/step';
import type { Verdict } from '../runner/verdict';

import { monitorSensors } from './monitorSensors';

/** Sensors that infer an ear from touch, motion or ultrasound, and may ignore a hand. */
const VIRTUAL_SENSOR_NAME_PATTERN = /palm|hover|elliptic|virtual/i;

const NOT_COVERED_QUESTION = {
  status: 'question',
  reason: 'cover_not_detected',
  dependsOnUser: true,
} as const;

export interface CoverProgress {
  /** Null before the first reading. */
  proximity: { isNear: boolean; hasFlipped: boolean } | null;
  /** Null before the first reading, and always on iOS. */
  light: { lux: number; minLux: number; maxLux: number } | null;
}

export function isLightCovered(lux: number, roomLux: number): boolean {
  return (
    roomLux >= SENSOR_LIMITS.minRoomLux &&
    lux <= (SENSOR_LIMITS.maxCoveredLightPercent / 100) * roomLux
  );
}

function judgeLight(light: CoverProgress['light']): Verdict {
  if (light === null) return NOT_COVERED_QUESTION;
  const measured = { brightestLux: Math.round(light.maxLux), darkestLux: Math.round(light.minLux) };
  if (isLightCovered(light.minLux, light.maxLux)) return { status: 'pass', measured };
  if (light.maxLux >= SENSOR_LIMITS.minRoomLux) return { ...NOT_COVERED_QUESTION, measured };

  return { status: 'suspect', reason: 'room_too_dark', faultReason: 'light_sensor_dark', measured };
}

function judgeProximity(proximity: CoverProgress['proximity'], name: string | null): Verdict {
  const hasProximityFlipped = proximity?.hasFlipped === true;
  const measured = { hasProximityFlipped, ...(name !== null && { proximitySensorName: name }) };
  if (hasProximityFlipped) return { status: 'pass', measured };
  return VIRTUAL_SENSOR_NAME_PATTERN.test(name ?? '')
    ? { status: 'question', reason: 'proximity_virtual', measured }
    : { ...NOT_COVERED_QUESTION, measured };
}

export const coverStep: Step<CoverProgress> = {
  id: 'cover',
  stage: 'face',
  getInstruction: () => 'coverSensors',
  async runProcedure(context) {
    const { testKeys, reportProgress } = context;
    const { device, lightSensor, proximitySensor } = context.services;
    // iOS gives apps no light reading, so that test goes to its prompt.
    const hasLightReading = device.info.platform === 'android';
    const sensorName = await proximitySensor.getName();
    const readings: CoverProgress = { proximity: null, light: null };
    const isPending = (testKey: TestKey) =>
      testKeys.includes(testKey) && context.getResults()[testKey] === undefined;

    // Only near to far counts: a sensor stuck on "near" also reports far to near as it powers up.
    const handleProximity = (isNear: boolean) => {
      const { isNear: wasNear = false, hasFlipped = false } = readings.proximity ?? {};
      readings.proximity = { isNear, hasFlipped: hasFlipped || (wasNear && !isNear) };
    };
    const handleLight = (lux: number) => {
      if (!Number.isFinite(lux) || lux < 0) return;
      const { minLux = lux, maxLux = lux } = readings.light ?? {};
      // Only a fall counts, not the rise from a first reading of 0, so a new maximum restarts the range.
      const isRestarted = lux > maxLux && !isLightCovered(minLux, maxLux);
      readings.light = {
        lux,
        minLux: isRestarted ? lux : Math.min(minLux, lux),
        maxLux: Math.max(maxLux, lux),
      };
    };

    const subscribers: (() => Unsubscribe)[] = [];
    if (testKeys.includes('proximity')) {
      subscribers.push(() => proximitySensor.subscribeToReadings(handleProximity));
    }
    if (testKeys.includes('ambient_light') && hasLightReading) {
      subscribers.push(() => lightSensor.subscribeToReadings(handleLight));
    }
    await monitorSensors(context, {
      subscribers,
      judgeReadings: () => {
        reportProgress({ ...readings });
        const proximity = judgeProximity(readings.proximity, sensorName);
        // A question that no reading will replace waits only for the gesture of the other test.
        if (!hasLightReading && !isPending('proximity')) {
          context.reportVerdict('ambient_light', { status: 'question' });
        }
        if (proximity.reason === 'proximity_virtual' && !isPending('ambient_light')) {
          context.reportVerdict('proximity', proximity);
        }
        return {
          proximity,
          ambient_light: hasLightReading ? judgeLight(readings.light) : { status: 'question' },
        };
      },
    });
  },
};
