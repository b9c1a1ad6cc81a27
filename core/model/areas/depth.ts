import type { ReasonEvidence } from './evidence';

export const DEPTH_REASONS = {
  no_frames: 'adverse',
  no_signal: 'adverse',
  frozen: 'adverse',
  dead_zone: 'adverse',
  excess_noise: 'adverse',
  intermittent: 'adverse',
  static_depth: 'adverse',
  flat_face: 'adverse',
  wrong_scale: 'adverse',
  too_few_frames: 'neutral',
  no_face: 'neutral',
  too_close: 'neutral',
  too_far: 'neutral',
  depth_camera_error: 'adverse',
  depth_overheated: 'neutral',
  depth_misaligned: 'neutral',
  distances_unchecked: 'neutral',
} as const satisfies ReasonEvidence;

/** How a LiDAR's distances compare with the tracked movement of the phone. */
export type DistanceFit = 'consistent' | 'short' | 'long' | 'warped' | 'unchecked';

/** The limits differ between sensors, so each value is stored with its limit. */
export interface DepthMeasurements {
  depthSignalPercent: number;
  depthMinSignalPercent: number;
  depthDropoutPercent: number;
  depthMaxDropoutPercent: number;
  depthBlindSpotPercent: number;
  depthMaxBlindSpotPercent: number;
  depthNoisePercent: number;
  depthMaxNoisePercent: number;
  depthMotionPercent: number;
  depthMinMotionPercent: number;
  depthRepeatPercent: number;
  depthMaxRepeatPercent: number;
  depthFrameCount: number;
  depthMinFrameCount: number;
  depthSteadySec: number;
  depthMinSteadySec: number;
  depthDistanceFit: DistanceFit;
  depthMismatchPercent: number;
  depthMaxMismatchPercent: number;
  depthCoverageMap: string;
  faceNoiseMm: number;
  faceMaxNoiseMm: number;
  hasFaceRelief: boolean;
  faceMinReliefMm: number;
  hasHumanFaceSize: boolean;
  faceMinSizeCm: number;
  faceMaxSizeCm: number;
}
