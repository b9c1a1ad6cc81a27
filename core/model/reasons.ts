import { AUDIO_REASONS } from './areas/audio';
import { CAMERA_REASONS } from './areas/camera';
import { CONNECTIVITY_REASONS } from './areas/connectivity';
import { DEPTH_REASONS } from './areas/depth';
import type { ReasonEvidence } from './areas/evidence';
import { HARDWARE_REASONS } from './areas/hardware';
import { SCREEN_REASONS } from './areas/screen';
import { SENSOR_REASONS } from './areas/sensors';

export const COMMON_REASONS = {
  timeout: 'neutral',
  not_detected: 'adverse',
  permission_denied: 'neutral',
  internal_error: 'neutral',
  interrupted: 'neutral',
  cannot_enable: 'adverse',
  cannot_tell: 'neutral',
  declared_absent: 'neutral',
  finished_early: 'neutral',
} as const satisfies ReasonEvidence;

const EVIDENCE_BY_REASON = {
  ...COMMON_REASONS,
  ...SCREEN_REASONS,
  ...AUDIO_REASONS,
  ...CAMERA_REASONS,
  ...DEPTH_REASONS,
  ...HARDWARE_REASONS,
  ...SENSOR_REASONS,
  ...CONNECTIVITY_REASONS,
};

/** Reasons are stored and sent with results, so a released one is never renamed or removed. */
export type Reason = keyof typeof EVIDENCE_BY_REASON;

export function isKnownReason(reason: string): reason is Reason {
  return Object.hasOwn(EVIDENCE_BY_REASON, reason);
}

export function isAdverseReason(reason: string | null | undefined): boolean {
  return reason != null && isKnownReason(reason) && EVIDENCE_BY_REASON[reason] === 'adverse';
}
