import { SENSOR_LIMITS } from '@probewise/core';

import type { Verdict } from '../runner/verdict';

import type { HeadingTracker } from './HeadingTracker';
import type { RotationTracker } from './RotationTracker';
import { SILENT_SENSOR_VERDICT } from './sensorAccess';

/** A sensor is at fault only once the other has measured twice the turn that it needs. */
const CONCLUSIVE_TURN_DEG = 2 * SENSOR_LIMITS.minTurnDeg;

export function judgeGyroscope(gyroscope: RotationTracker, compassTurnDeg: number): Verdict {
  if (gyroscope.sampleCount === 0) return SILENT_SENSOR_VERDICT;
  const measured = {
    gyroscopeTurnDeg: Math.floor(gyroscope.turnedDeg),
    peakTurnRateDps: Math.round(gyroscope.peakRateDps),
  };
  if (gyroscope.turnedDeg >= SENSOR_LIMITS.minTurnDeg) return { status: 'pass', measured };
  return compassTurnDeg >= CONCLUSIVE_TURN_DEG && !gyroscope.hasResponded
    ? { status: 'fail', reason: 'gyroscope_unresponsive', measured }
    : {
        status: 'suspect',
        reason: 'turn_not_detected',
        faultReason: 'gyroscope_unresponsive',
        measured,
      };
}

export function judgeCompass(compass: HeadingTracker, gyroscopeTurnDeg: number): Verdict {
  if (compass.sampleCount === 0) return SILENT_SENSOR_VERDICT;
  const measured = {
    compassTurnDeg: Math.floor(compass.turnedDeg),
    magneticFieldUt: Math.round(compass.fieldUt),
  };
  if (compass.turnedDeg >= SENSOR_LIMITS.minTurnDeg) return { status: 'pass', measured };
  if (gyroscopeTurnDeg < CONCLUSIVE_TURN_DEG) {
    return {
      status: 'suspect',
      reason: 'turn_not_detected',
      faultReason: 'compass_unresponsive',
      measured,
    };
  }
  // A reading that moves without following the turn can be the work of nearby metal.
  return compass.isFieldNatural && !compass.hasResponded
    ? { status: 'fail', reason: 'compass_unresponsive', measured }
    : {
        status: 'suspect',
        reason: 'magnetic_interference',
        faultReason: 'compass_unresponsive',
        measured,
      };
}
