import { isAdverseReason, SENSOR_LIMITS, type Measured, type Reason } from '@probewise/core';

import type { MotionSample } from '@/services/sensors/sensorsServices';
import { computeMean } from '@/utils/math';

import type { Verdict } from '../../runner/verdict';
import { SILENT_SENSOR_VERDICT } from '../sensorAccess';
import { AXES, computeMagnitude } from '../vector';

import { compareRotation } from './compareRotation';
import { findCalibrationError } from './findCalibrationError';
import { measureAxes, type AxesMeasurement } from './measureAxes';
import { measureGravity } from './measureGravity';
import { mapSensors, type MotionSamples, type MotionSensor } from './motionSamples';
import {
  AXIS_LIMITS,
  MAX_GRAVITY_DEVIATION_G,
  MAX_SHAKEN_NOISE_RATIO,
  MIN_MAGNET_FIELD_UT,
  MIN_SHAKEN_NOISE_RATIO,
} from './thresholds';

export interface MotionAssessment {
  /** The verdicts of this measurement alone. */
  verdicts: Record<MotionSensor, Verdict>;
  axes: Record<MotionSensor, AxesMeasurement | null>;
  /** Whether the gesture has begun. */
  hasMoved: boolean;
}

/** What reference sensors show of the gesture. The compass is none: a field can change by itself. */
interface Gesture {
  /** `full` is a turn about all three axes. `unknown` means that no such sensor gives readings. */
  extent: 'none' | 'partial' | 'full' | 'unknown';
  isShaken: boolean;
}

/** The reason of a fault that a person records when no measurement has named one. */
const UNRESPONSIVE_REASONS = {
  accelerometer: 'motion_axis_dead',
  gyroscope: 'gyroscope_unresponsive',
  compass: 'compass_unresponsive',
} as const;

function measureGesture(references: readonly (AxesMeasurement | null)[]): Gesture {
  const liveReferences = references
    .filter(axes => axes !== null)
    .filter(axes => axes.constantCount < AXES.length);
  const isShaken = liveReferences.some(({ noiseRatio }) => noiseRatio >= MIN_SHAKEN_NOISE_RATIO);
  const axisCounts = liveReferences.map(({ respondingCount }) => respondingCount);
  if (axisCounts.length === 0) return { extent: 'unknown', isShaken };
  if (axisCounts.includes(AXES.length)) return { extent: 'full', isShaken };
  return { extent: axisCounts.some(count => count > 0) ? 'partial' : 'none', isShaken };
}

function createSuspicion(reason: Reason, measured?: Measured): Verdict {
  return { status: 'suspect', reason, measured, isPartSpecific: true };
}

/** For readings that the gesture or the surroundings explain. */
export function createObstacle(sensor: MotionSensor, reason: Reason, measured?: Measured): Verdict {
  return { status: 'suspect', reason, faultReason: UNRESPONSIVE_REASONS[sensor], measured };
}

/** The rules that all three sensors share. A pass means that each axis followed the gesture. */
function judgeAxes(sensor: MotionSensor, axes: AxesMeasurement, gesture: Gesture): Verdict {
  const measured = { respondingAxisCount: axes.respondingCount };
  // Without a reference, only the sensor's other axes or exactly constant readings are evidence.
  const isSignalExpected =
    gesture.extent === 'unknown'
      ? axes.hasWideSpan || axes.constantCount + axes.respondingCount === AXES.length
      : gesture.extent === 'full';
  const hasDeadAxis = isSignalExpected && axes.flatCount > 0;
  const isNoisy = axes.noiseRatio > (gesture.isShaken ? MAX_SHAKEN_NOISE_RATIO : 1);

  // A magnet can hold an axis of a working compass at the end of its range.
  if (gesture.extent === 'full' && axes.constantCount > 0 && sensor !== 'compass') {
    return { status: 'fail', reason: 'motion_axis_dead', measured };
  }
  // Shaking looks like noise, and can hide the signal of a working axis.
  if (gesture.isShaken && axes.constantCount === 0 && (isNoisy || hasDeadAxis)) {
    return createObstacle(sensor, 'motion_too_fast');
  }
  if (isNoisy) return createSuspicion('motion_noisy');
  if (hasDeadAxis) return createSuspicion('motion_axis_dead', measured);
  return axes.respondingCount === AXES.length
    ? { status: 'pass', measured }
    : createObstacle(sensor, 'motion_too_small', measured);
}

function judgeAccelerometer(axesVerdict: Verdict, samples: readonly MotionSample[]): Verdict {
  const isGestureSmall = axesVerdict.reason === 'motion_too_small';
  if (axesVerdict.status !== 'pass' && !isGestureSmall) return axesVerdict;

  const { meanG, isGestureSlow, deviationG } = measureGravity(samples);
  const measured = { ...axesVerdict.measured, gravityG: Number(meanG.toFixed(2)) };
  const isInRange = meanG >= SENSOR_LIMITS.minGravityG && meanG <= SENSOR_LIMITS.maxGravityG;
  if (!isInRange && isGestureSlow) return createSuspicion('gravity_out_of_range', measured);
  if (isGestureSmall) return axesVerdict;

  const error = findCalibrationError(samples);
  if (error !== undefined && measureGravity(error.correctedSamples).isGestureSlow) {
    return createSuspicion(error.reason, error.measured);
  }
  return error === undefined && isInRange && deviationG <= MAX_GRAVITY_DEVIATION_G
    ? { status: 'pass', measured }
    : createObstacle('accelerometer', 'motion_too_fast');
}

/** Attributes a mismatch to the gyroscope only when the accelerometer has passed its own rules. */
function judgeGyroscope(
  axesVerdict: Verdict,
  accelerometerVerdict: Verdict,
  samples: MotionSamples
): Verdict {
  if (axesVerdict.status !== 'pass') return axesVerdict;
  const { minTurnRatePercent, maxTurnRatePercent, maxBiasDps } = SENSOR_LIMITS;
  const { isCorrelated, rateRatio, biasDps } = compareRotation(
    samples.accelerometer,
    samples.gyroscope
  );
  const turnRatePercent = Math.round(100 * rateRatio);
  const measured = { ...axesVerdict.measured, turnRatePercent };
  const isRateInRange =
    turnRatePercent >= minTurnRatePercent && turnRatePercent <= maxTurnRatePercent;
  if (isCorrelated && isRateInRange && biasDps <= maxBiasDps) return { status: 'pass', measured };

  if (accelerometerVerdict.status === 'fail' || isAdverseReason(accelerometerVerdict.reason)) {
    return { ...axesVerdict, reason: 'turn_rate_unchecked' };
  }
  // It shares the accelerometer's prompt, and is skipped if that one is recorded as a fault.
  if (accelerometerVerdict.status === 'suspect') {
    return { status: 'blocked', reason: accelerometerVerdict.reason };
  }
  const { isGestureSlow } = measureGravity(samples.accelerometer);
  if (!isGestureSlow) return createObstacle('gyroscope', 'motion_too_fast');
  if (isCorrelated && !isRateInRange) return createSuspicion('gyroscope_scale', measured);
  return biasDps > maxBiasDps
    ? createSuspicion('gyroscope_bias', { gyroscopeBiasDps: Math.round(biasDps) })
    : createSuspicion('gyroscope_unresponsive');
}

function judgeCompass(
  axesVerdict: Verdict,
  axes: AxesMeasurement | null,
  isAtRest: boolean,
  samples: readonly MotionSample[]
): Verdict {
  if (axes === null) return axesVerdict;
  const magneticFieldUt = Math.round(computeMean(samples.map(computeMagnitude)));
  const measured = { ...axesVerdict.measured, magneticFieldUt };
  const isSaturated = axes.flatCount === AXES.length && magneticFieldUt >= MIN_MAGNET_FIELD_UT;
  const isChangingAtRest = isAtRest && axes.respondingCount > 0;
  return isSaturated || isChangingAtRest
    ? createObstacle('compass', 'magnetic_interference', measured)
    : { ...axesVerdict, measured };
}

/** Judges one measurement of a gesture that turns the device about all three axes. */
export function judgeMotion(samples: MotionSamples): MotionAssessment {
  const axes = mapSensors(sensor => measureAxes(samples[sensor], AXIS_LIMITS[sensor]));
  const gestures = {
    accelerometer: measureGesture([axes.gyroscope]),
    gyroscope: measureGesture([axes.accelerometer]),
    compass: measureGesture([axes.accelerometer, axes.gyroscope]),
  };
  const axesVerdicts = mapSensors(sensor => {
    const sensorAxes = axes[sensor];
    return sensorAxes === null
      ? SILENT_SENSOR_VERDICT
      : judgeAxes(sensor, sensorAxes, gestures[sensor]);
  });
  const accelerometer = judgeAccelerometer(axesVerdicts.accelerometer, samples.accelerometer);
  const gyroscope = judgeGyroscope(axesVerdicts.gyroscope, accelerometer, samples);
  const compass = judgeCompass(
    axesVerdicts.compass,
    axes.compass,
    gestures.accelerometer.extent === 'none' && gestures.gyroscope.extent === 'none',
    samples.compass
  );
  return {
    verdicts: { accelerometer, gyroscope, compass },
    axes,
    hasMoved: compass.status === 'pass' || ['partial', 'full'].includes(gestures.compass.extent),
  };
}
