import type { DistanceFit } from '@probewise/core';

const POSITION_REASONS = ['no_face', 'too_close', 'too_far'] as const;

/** The user is not in position, so the frame says nothing about the sensor. */
export type PositionReason = (typeof POSITION_REASONS)[number];

export function isPositionReason(reason: string | null): reason is PositionReason {
  return POSITION_REASONS.some(positionReason => positionReason === reason);
}

export type FaultReason =
  | 'no_frames'
  | 'no_signal'
  | 'frozen'
  | 'dead_zone'
  | 'excess_noise'
  | 'intermittent'
  | 'static_depth'
  | 'flat_face'
  | 'wrong_scale';

export type DepthReason = FaultReason | PositionReason | 'too_few_frames';

export interface Check {
  reason: DepthReason;
  isViolated: boolean;
  /** True when the scene cannot be the cause of the violation. */
  isCertain?: boolean;
}

export interface GeometryMetrics {
  /** Rear only: the largest fraction of the view whose distance has changed. */
  motionFraction?: number;
  /** LiDAR only. */
  distanceFit?: DistanceFit;
  /** LiDAR only: the mean relative difference between two views of the same points. */
  distanceError?: number;
  /** Front only. */
  reliefMm?: number;
  /** Front only; 0 without a face detector or an absolute scale. */
  faceSizeMm?: number;
}

export interface DepthMetrics extends GeometryMetrics {
  frameCount: number;
  /** The frames that had a signal while the user was in position. */
  usableFrameCount: number;
  /** The duration of the usable frames since the last dropout, and what a live pass needs. */
  steadyMs: number;
  minSteadyMs: number;
  /** How often a usable frame was followed by a lost one. */
  signalLossCount: number;
  signalFraction: number;
  /** Of the judged region or of its inner part, whichever is worse against its limit. */
  blindFraction: number;
  maxBlindFraction: number;
  noiseFraction: number;
  distanceMm: number;
  dropoutFraction: number;
  repeatFraction: number;
}

export interface DepthAssessment {
  verdict: 'pass' | 'fail' | 'inconclusive';
  /** The first of `violations`; null for a pass. */
  reason: DepthReason | null;
  /** A cause comes before its effects: a frozen stream also shows no motion. */
  violations: DepthReason[];
  /** Why the newest frame was not usable. */
  frameProblem: PositionReason | 'no_signal' | null;
  metrics: DepthMetrics;
}
