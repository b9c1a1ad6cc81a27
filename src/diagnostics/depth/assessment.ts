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
  faceSizeMm?: number;
}

export interface DepthFigures extends GeometryFigures {
  frameCount: number;
  /** The frames that had a signal while the user was in position, and the time that they span. */
  usableFrameCount: number;
  observedMs: number;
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
