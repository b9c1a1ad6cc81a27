import type { DepthAssessment, DepthReason } from '@/diagnostics/depth/assessment';
import { convertToPercent } from '@/diagnostics/depth/summarizeAnalysis';
import { EVIDENCE_LIMITS } from '@/diagnostics/depth/thresholds';
import type { AppTranslator } from '@/i18n';
import type { DepthCameraSide } from '@/services/depth/depthServices';

import { formatDistance } from './formatDistance';

export const CHECK_NAMES = {
  rear: ['signal', 'blindSpots', 'steadiness', 'motion'],
  front: ['distance', 'faceCovered', 'relief', 'steadiness'],
} as const satisfies Record<DepthCameraSide, readonly string[]>;

type CheckName = (typeof CHECK_NAMES)[DepthCameraSide][number];

export interface LiveCheck {
  status: 'pending' | 'passed' | 'violated';
  value: string;
}

const SIGNAL_REASONS: DepthReason[] = ['no_signal', 'frozen', 'intermittent'];

const CHECK_REASONS: Record<CheckName, DepthReason[]> = {
  signal: SIGNAL_REASONS,
  blindSpots: ['dead_zone'],
  steadiness: ['excess_noise'],
  motion: ['static_depth'],
  distance: ['too_close', 'too_far', 'wrong_scale'],
  faceCovered: [...SIGNAL_REASONS, 'dead_zone'],
  relief: ['flat_face'],
};

function formatSignal(t: AppTranslator, { reason, frameProblem, figures }: DepthAssessment) {
  if (reason === 'frozen' || reason === 'intermittent') return t(`depth.values.${reason}`);
  if (frameProblem === 'no_signal') return t('depth.values.none');
  return t('depth.values.percent', { value: convertToPercent(figures.signalShare) });
}

function formatValue(t: AppTranslator, name: CheckName, assessment: DepthAssessment): string {
  const { blindShare, noiseShare, distanceMm, reliefMm = 0 } = assessment.figures;
  switch (name) {
    case 'signal':
    case 'faceCovered':
      return formatSignal(t, assessment);
    case 'blindSpots':
      return blindShare === 0
        ? t('depth.values.none')
        : t('depth.values.percent', { value: convertToPercent(blindShare) });
    case 'steadiness':
      return t('depth.values.noise', { value: Math.ceil(noiseShare * distanceMm) });
    case 'relief':
      return t('depth.values.relief', { value: Math.round(reliefMm) });
    case 'motion':
    case 'distance':
      if (assessment.reason === 'too_close') return t('depth.values.tooClose');
      if (assessment.reason === 'too_far') return t('depth.values.tooFar');
      return formatDistance(t, distanceMm);
  }
}

/** A check waits until enough frames were usable, unless it is what keeps them from being so. */
function isCheckReady(name: CheckName, { reason, frameProblem, figures }: DepthAssessment) {
  if (reason !== null && CHECK_REASONS[name].includes(reason)) return true;
  const isOutOfView = reason !== null && reason === frameProblem;
  return !isOutOfView && figures.usableFrameCount >= EVIDENCE_LIMITS.minFrameCount;
}

export function describeCheck(
  t: AppTranslator,
  name: CheckName,
  assessment: DepthAssessment | null
): LiveCheck {
  if (assessment === null || !isCheckReady(name, assessment)) {
    return { status: 'pending', value: t('depth.values.waiting') };
  }
  const value = formatValue(t, name, assessment);
  const isViolated = CHECK_REASONS[name].some(reason => assessment.violations.includes(reason));
  if (!isViolated) return { status: 'passed', value };
  // Until the user moves, a lack of motion is no sign of a fault.
  return { status: name === 'motion' ? 'pending' : 'violated', value };
}
