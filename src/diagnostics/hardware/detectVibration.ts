import { VIBRATION_LIMITS, type Measured } from '@probewise/core';

import type { Vector } from '@/services/sensors/sensorsServices';

import { computeMinRms, computeRms, listDifferences } from '../sensors/series';
import { AXES, type Axis } from '../sensors/vector';

/** Fewer give levels that differ by chance. */
const MIN_SLOT_SAMPLE_COUNT = 7;

/** A steady hand stays below this, and Android motors give about 1 g. */
const MAX_REST_LEVEL_G = 0.02;

/** The accelerometer's samples during one slot of the pattern, after the motor has settled. */
export interface Slot {
  isMotorOn: boolean;
  samples: readonly Vector[];
}

export interface VibrationDetection {
  /** `undetected` means that a device at rest, with a live accelerometer, shook in no slot. */
  outcome: 'detected' | 'undetected' | 'inconclusive';
  measured?: Measured;
}

function measureSlot({ samples }: Slot, axis: Axis) {
  const changesG = listDifferences(samples.map(sample => sample[axis]));
  return {
    rmsG: computeRms(changesG),
    /** The level of the quietest third of the slot, which a knock does not raise. */
    sustainedG: computeMinRms(changesG, Math.ceil(changesG.length / 3)),
  };
}

function measureAxis(slots: readonly Slot[], axis: Axis) {
  const pulses = slots.filter(slot => slot.isMotorOn).map(slot => measureSlot(slot, axis));
  const pauses = slots.filter(slot => !slot.isMotorOn).map(slot => measureSlot(slot, axis));
  const restLevelG = Math.max(...pauses.map(({ rmsG }) => rmsG));
  const limitG = VIBRATION_LIMITS.minShakeRatio * restLevelG;
  const isAtRest = restLevelG > 0 && restLevelG <= MAX_REST_LEVEL_G;
  return {
    isDetected: pulses.every(pulse => pulse.sustainedG > limitG),
    isUndetected: isAtRest && pulses.every(pulse => pulse.sustainedG <= limitG),
    measured: {
      motorOnShakeG: Number(Math.min(...pulses.map(({ sustainedG }) => sustainedG)).toPrecision(2)),
      motorOffShakeG: Number(restLevelG.toPrecision(2)),
    },
  };
}

/** On one axis, every slot with the motor on must shake more than every slot with it off. */
export function detectVibration(slots: readonly Slot[]): VibrationDetection {
  if (slots.some(({ samples }) => samples.length < MIN_SLOT_SAMPLE_COUNT)) {
    return { outcome: 'inconclusive' };
  }
  const axes = AXES.map(axis => measureAxis(slots, axis));
  const shakingAxis = axes.find(({ isDetected }) => isDetected);
  if (shakingAxis !== undefined) return { outcome: 'detected', measured: shakingAxis.measured };
  return axes.every(({ isUndetected }) => isUndetected)
    ? { outcome: 'undetected', measured: axes[0]?.measured }
    : { outcome: 'inconclusive' };
}
