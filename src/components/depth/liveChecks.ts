import { formatMeasurement } from '@probewise/core';

import type { DepthProgress } from '@/diagnostics/depth/analyzeStream';
import { isPositionReason } from '@/diagnostics/depth/assessment';
import type { LiveProblem } from '@/diagnostics/depth/LiveJudge';
import type { DepthCameraSide } from '@/services/depth/depthServices';

import { describeCheck, type CheckField, type DepthCheck, type Translators } from './depthChecks';

export type LiveCheck = Pick<DepthCheck, 'label' | 'valueText' | 'status'>;

export interface LiveCheckOptions {
  side: DepthCameraSide;
  /** Whether the rear sensor is a LiDAR, whose distances are checked. */
  hasTracking: boolean;
  /** A prompt leaves room only for the checks that it is about. */
  hasPrompt: boolean;
  progress: DepthProgress | null;
}

const LIVE_FIELDS: Record<DepthCameraSide, CheckField[]> = {
  rear: [
    'depthSignalPercent',
    'depthBlindSpotPercent',
    'depthNoisePercent',
    'depthMotionPercent',
    'depthDistanceFit',
    'depthSteadySec',
  ],
  front: ['depthSignalPercent', 'hasFaceRelief', 'faceNoiseMm', 'depthSteadySec'],
};

function findProblemField(side: DepthCameraSide, problem: LiveProblem | null): CheckField | null {
  const fields: Partial<Record<LiveProblem, CheckField>> = {
    no_frames: 'depthFrameCount',
    no_signal: 'depthSignalPercent',
    frozen: 'depthRepeatPercent',
    intermittent: 'depthSteadySec',
    dead_zone: 'depthBlindSpotPercent',
    static_depth: 'depthMotionPercent',
    flat_face: 'hasFaceRelief',
    excess_noise: side === 'rear' ? 'depthNoisePercent' : 'faceNoiseMm',
    wrong_scale: side === 'rear' ? 'depthDistanceFit' : 'hasHumanFaceSize',
  };
  return problem === null ? null : (fields[problem] ?? null);
}

function describePosition({ t }: Translators, problem: LiveProblem | null): LiveCheck {
  const label = t('depth.faceFound');
  return isPositionReason(problem)
    ? { label, valueText: t(`depth.values.${problem}`), status: 'violated' }
    : { label, valueText: t('depth.values.inRange'), status: 'passed' };
}

function formatViolation(
  { t, tResult }: Translators,
  field: CheckField,
  { gauge, valueText }: DepthCheck,
  { metrics }: DepthProgress
): string {
  if (field === 'depthSteadySec')
    return t('depth.values.losses', { count: metrics.signalLossCount });
  if (gauge === null) return valueText;
  return t(`depth.values.${gauge.bound}`, {
    value: valueText,
    limit: formatMeasurement(tResult, field, gauge.limit),
  });
}

function describeLiveCheck(
  translators: Translators,
  { side, progress }: LiveCheckOptions,
  field: CheckField
): LiveCheck {
  if (progress === null || isPositionReason(progress.problem))
    return describeCheck(translators, side, field, {});

  const check = describeCheck(translators, side, field, progress.measured);
  if (field === 'hasFaceRelief' && check.status !== 'pending') {
    // The relief describes a person, so it is shown here and never stored.
    check.valueText = translators.t('depth.values.relief', {
      value: Math.floor(progress.metrics.reliefMm ?? 0),
    });
  }
  if (field === findProblemField(side, progress.problem)) {
    return {
      ...check,
      valueText: formatViolation(translators, field, check, progress),
      status: 'violated',
    };
  }
  // Any other violation is momentary, or an effect of the problem.
  return check.status === 'violated' ? { ...check, status: 'pending' } : check;
}

export function listLiveChecks(translators: Translators, options: LiveCheckOptions): LiveCheck[] {
  const { side, hasTracking, hasPrompt, progress } = options;
  const problem = progress?.problem ?? null;
  const fields = new Set<CheckField>(hasPrompt ? ['depthSignalPercent'] : LIVE_FIELDS[side]);
  if (!hasTracking) fields.delete('depthDistanceFit');
  const problemField = findProblemField(side, problem);
  if (problemField !== null) fields.add(problemField);

  const checks = [...fields].map(field => describeLiveCheck(translators, options, field));
  const isPositionKnown = isPositionReason(problem) || progress?.hasFace === true;
  return hasPrompt && isPositionKnown
    ? [describePosition(translators, problem), ...checks]
    : checks;
}
