import {
  formatMeasurement,
  translateOptional,
  type Measured,
  type ResultTranslator,
} from '@probewise/core';

import type { AppTranslator } from '@/i18n';
import type { DepthCameraSide } from '@/services/depth/depthServices';

/** In the order of display. */
export const CHECK_FIELDS = [
  'depthSignalPercent',
  'depthBlindSpotPercent',
  'hasFaceRelief',
  'hasHumanFaceSize',
  'depthNoisePercent',
  'faceNoiseMm',
  'depthMotionPercent',
  'depthDistanceFit',
  'depthMismatchPercent',
  'depthSteadySec',
  'depthDropoutPercent',
  'depthRepeatPercent',
  'depthFrameCount',
] as const satisfies (keyof Measured)[];

export type CheckField = (typeof CHECK_FIELDS)[number];
export type CheckStatus = 'pending' | 'passed' | 'violated';

export interface Gauge {
  value: number;
  limit: number;
  bound: 'min' | 'max';
}

export interface DepthCheck {
  label: string;
  valueText: string;
  limitText: string | null;
  status: CheckStatus;
  gauge: Gauge | null;
}

export interface Translators {
  t: AppTranslator;
  tResult: ResultTranslator;
}

const LIMITS: Partial<Record<CheckField, [Gauge['bound'], keyof Measured]>> = {
  depthSignalPercent: ['min', 'depthMinSignalPercent'],
  depthBlindSpotPercent: ['max', 'depthMaxBlindSpotPercent'],
  depthNoisePercent: ['max', 'depthMaxNoisePercent'],
  faceNoiseMm: ['max', 'faceMaxNoiseMm'],
  depthMotionPercent: ['min', 'depthMinMotionPercent'],
  depthMismatchPercent: ['max', 'depthMaxMismatchPercent'],
  depthSteadySec: ['min', 'depthMinSteadySec'],
  depthDropoutPercent: ['max', 'depthMaxDropoutPercent'],
  depthRepeatPercent: ['max', 'depthMaxRepeatPercent'],
  depthFrameCount: ['min', 'depthMinFrameCount'],
};

function readGauge(field: CheckField, measured: Measured): Gauge | null {
  if (LIMITS[field] === undefined) return null;
  const [bound, limitField] = LIMITS[field];
  const [value, limit] = [measured[field], measured[limitField]];
  return typeof value === 'number' && typeof limit === 'number' ? { value, limit, bound } : null;
}

function isWithinLimit({ value, limit, bound }: Gauge): boolean {
  return bound === 'min' ? value >= limit : value <= limit;
}

function getStatus(value: Measured[CheckField], gauge: Gauge | null): CheckStatus {
  if (value === undefined || value === 'unchecked') return 'pending';
  const isPassed = gauge === null ? value === true || value === 'consistent' : isWithinLimit(gauge);
  return isPassed ? 'passed' : 'violated';
}

/** One check, as both the live view and the result's detail screen name and format it. */
export function describeCheck(
  { t, tResult }: Translators,
  side: DepthCameraSide,
  field: CheckField,
  measured: Measured
): DepthCheck {
  const value = measured[field];
  const gauge = readGauge(field, measured);
  const isFaceSignal = side === 'front' && field === 'depthSignalPercent';
  return {
    label: isFaceSignal ? t('depth.faceMapped') : tResult(`measurements.${field}.label`),
    valueText:
      value === undefined ? t('depth.values.waiting') : formatMeasurement(tResult, field, value),
    limitText: translateOptional(tResult, `measurements.${field}.limit`, measured),
    status: getStatus(value, gauge),
    gauge,
  };
}
