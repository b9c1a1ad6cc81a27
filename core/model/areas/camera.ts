import type { ReasonEvidence } from './evidence';

export const CAMERA_LIMITS = {
  /** A covered lens stays below this even at the highest gain. */
  minBrightnessPercent: 8,
  /** In luma levels. Sensor noise averages to under 0.5 in a block. */
  minDetail: 1.5,
  /** Half of the lens's travel costs far more sharpness than this; hand shake costs less. */
  minSharpnessRatio: 1.4,
  /** Of the frame's short side. Sharp recordings stay near 1.7, and a 2.5% blur radius gives 4. */
  maxBlurPercent: 2.8,
  /** A pan evens a scene out to less than this, and leaves a spot of 40% above it. */
  maxSpotDarknessPercent: 25,
  /** Of the full luma range. Sensor noise moves a frame's mean by far less. */
  minFlashStepPercent: 1,
} as const;

export const CAMERA_REASONS = {
  picture_missing: 'adverse',
  picture_black: 'adverse',
  picture_flat: 'adverse',
  picture_frozen: 'adverse',
  picture_band: 'adverse',
  picture_stripes: 'adverse',
  picture_blurred: 'adverse',
  picture_spot: 'adverse',
  view_unchanged: 'neutral',
  lens_unavailable: 'adverse',
  focus_not_locked: 'adverse',
  focus_unchanged: 'adverse',
  focus_unmeasured: 'neutral',
  needs_main_camera: 'neutral',
  torch_unavailable: 'neutral',
} as const satisfies ReasonEvidence;

export interface CameraMeasurements {
  pictureCount: number;
  pictureBrightnessPercent: number;
  /** In luma levels. */
  pictureDetail: number;
  /** The width of the steepest edges, in percent of the frame's short side. */
  pictureBlurPercent: number;
  /** How much darker than its surroundings the darkest region stayed. Rear lenses only. */
  spotDarknessPercent: number;
  isFocusLocked: boolean;
  sharpnessRatio: number;
  /** The smallest change of brightness at a switch of the torch, in percent of the luma range. */
  flashStepPercent: number;
}
