import type { ReasonEvidence } from './evidence';

export const CAMERA_LIMITS = {
  /** A covered lens stays below this even at the highest gain. */
  minBrightnessPercent: 8,
  /** In luma levels. Sensor noise averages to under 0.5 in a block. */
  minDetail: 1.5,
  /** Half of the lens's travel costs far more sharpness than this; hand shake costs less. */
  minSharpnessRatio: 1.4,
} as const;

export const CAMERA_REASONS = {
  picture_missing: 'adverse',
  picture_black: 'adverse',
  picture_flat: 'adverse',
  picture_frozen: 'adverse',
  lens_unavailable: 'adverse',
  focus_not_locked: 'adverse',
  focus_unchanged: 'adverse',
  needs_main_camera: 'neutral',
  torch_unavailable: 'neutral',
} as const satisfies ReasonEvidence;

export interface CameraMeasurements {
  pictureCount: number;
  pictureBrightnessPercent: number;
  /** In luma levels. */
  pictureDetail: number;
  isFocusLocked: boolean;
  sharpnessRatio: number;
}
