import { LIVE_LIMITS } from './thresholds';

/** The user is not in position, so the frame says nothing about the sensor. */
export type PositionReason = 'no_face' | 'too_close' | 'too_far';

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

export interface GeometryFigures {
  /** Rear only: the largest share of the view whose distance has changed. */
  motionShare?: number;
  /** Front only. */
  reliefMm?: number;
  /** Front only; 0 without a face detector. */
  faceSizeMm?: number;
}

export interface DepthFigures extends GeometryFigures {
  frameCount: number;
  /** The frames that had a signal while the user was in position, and the time that they span. */
  usableFrameCount: number;
  observedMs: number;
  lostFrameCount: number;
  signalShare: number;
  blindShare: number;
  noiseShare: number;
  distanceMm: number;
  dropoutShare: number;
  repeatShare: number;
}

export interface DepthAssessment {
  verdict: 'pass' | 'fail' | 'inconclusive';
  /** The first of `violations`; null for a pass. */
  reason: DepthReason | null;
  /** A cause comes before its effects: a frozen stream also shows no motion. */
  violations: DepthReason[];
  /** Why the newest frame was not usable. */
  frameProblem: PositionReason | 'no_signal' | null;
  figures: DepthFigures;
}

/** The share of the usable time that a live pass needs; 1 or more once it is reached. */
export function computeObservedShare({ observedMs, lostFrameCount }: DepthFigures): number {
  const hadDropout = lostFrameCount > LIVE_LIMITS.maxIncidentalLostFrameCount;
  return (
    observedMs / (hadDropout ? LIVE_LIMITS.minObservationAfterLossMs : LIVE_LIMITS.minObservationMs)
  );
}
