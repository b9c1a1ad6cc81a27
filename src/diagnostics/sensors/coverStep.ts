import { SENSOR_LIMITS } from '@probewise/core';

import type { Unsubscribe } from '@/utils/emitter';

import { askAboutFault } from '../common/askAboutFault';
import type { Step } from '../runner/step';
import type { Verdict } from '../runner/verdict';

import { judgeUntilSettled } from './judgeUntilSettled';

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
  if (light === null) return { status: 'inconclusive' };
  const measured = { brightestLux: Math.round(light.maxLux), darkestLux: Math.round(light.minLux) };
  if (isLightCovered(light.minLux, light.maxLux)) return { status: 'pass', measured };
  if (light.maxLux >= SENSOR_LIMITS.minRoomLux) return { status: 'inconclusive', measured };

  return askAboutFault('room_too_dark', 'light_sensor_dark', measured);
}

function judgeProximity(proximity: CoverProgress['proximity'], name: string | null): Verdict {
  const hasProximityFlipped = proximity?.hasFlipped === true;
  const measured = { hasProximityFlipped, ...(name !== null && { proximitySensorName: name }) };
  return { status: hasProximityFlipped ? 'pass' : 'inconclusive', measured };
}

export const coverStep: Step<CoverProgress, never> = {
  id: 'cover',
  testKeys: ['proximity', 'ambient_light'],
  async runProcedure({ services, testKeys, signal, reportProgress }) {
    const { device, lightSensor, proximitySensor } = services;
    // iOS gives apps no light reading, so that test goes to its prompt.
    const readableKeys = testKeys.filter(
      testKey => testKey === 'proximity' || device.info.platform === 'android'
    );
    const sensorName = await proximitySensor.getName();
    const readings: CoverProgress = { proximity: null, light: null };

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
    if (readableKeys.includes('proximity')) {
      subscribers.push(() => proximitySensor.subscribeToReadings(handleProximity));
    }
    if (readableKeys.includes('ambient_light')) {
      subscribers.push(() => lightSensor.subscribeToReadings(handleLight));
    }
    return judgeUntilSettled({
      testKeys: readableKeys,
      signal,
      subscribers,
      judgeReadings: () => {
        reportProgress({ ...readings });
        return {
          proximity: judgeProximity(readings.proximity, sensorName),
          ambient_light: judgeLight(readings.light),
        };
      },
    });
  },
};
