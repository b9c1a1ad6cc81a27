// Every limit of the two depth tests. A share is a fraction from 0 to 1.

export const EVIDENCE_LIMITS = {
  /** Fewer frames cannot tell a fault from the sensor's start-up. */
  minFrameCount: 10,
  /** Just over 3 s of live frames, so that a poor start stops counting once it is corrected. */
  windowFrameCount: 48,
  /** A quick turn blurs a few frames. More than this share of the window is not a pass. */
  maxDefectiveShare: 0.2,
  /** A defect in this share of the window is permanent, not an accident of movement. */
  minPermanentShare: 0.8,
} as const;

export const SIGNAL_LIMITS = {
  /**
   * The system fills in LiDAR depth from the colour camera, even under a cover. Only high
   * confidence proves a laser return.
   */
  minSignalConfidence: 2,
  /** Edges and far walls get medium confidence, so that is no blind spot. */
  minCoverageConfidence: 1,
  /** Below this share a frame counts as lost. A covered sensor leaves about 1% of stray pixels. */
  minUsableShare: 0.1,
  /** A stray value does not repeat, so a cell counts as alive after two frames in a row. */
  minCoverageStreak: 2,
  /** Smaller holes are lamps, glossy spots, nostrils and the projector's shadow. */
  minBlindSpotShare: 0.03,
} as const;

export const STREAM_LIMITS = {
  /** Healthy sensors lose an occasional frame. One that loses 30% is unusable; this is half. */
  maxDropoutShare: 0.15,
  /**
   * A table or a finger looks like one long dropout, so a burst counts only up to these lengths.
   * A later burst takes up to 11 s of signal to outweigh, and every further burst adds to that.
   */
  maxInitialBurstFrameCount: 15,
  maxBurstFrameCount: 30,
  /** A hand takes several frames to cover a sensor. It cannot cut this share to nothing in one. */
  minShareBeforeCutoff: 0.5,
  minCertainCutoffCount: 4,
  /** Sensor noise makes all frames differ, but a busy system can deliver one twice. */
  maxRepeatShare: 0.15,
  minCertainRepeatCount: 9,
  /** Some Android sensors write a header, such as a frame counter, into the first pixels. */
  headerPixelCount: 4,
} as const;

export const NOISE_LIMITS = {
  /** Foliage in sunlight reaches about 2% of the distance, and only with a weak signal. */
  minCertainNoiseShare: 0.04,
  minCertainSignalShare: 0.7,
} as const;

export const REAR_LIMITS = {
  gridSize: 40,
  /** Time-of-flight frames have an empty border, and LiDAR loses confidence there. */
  marginShare: 0.1,
  /** Ordinary rooms return 70% or more. */
  minSignalShare: 0.4,
  /** Windows and screens move through the view and leave less. A 10% hole must not pass. */
  maxBlindShare: 0.07,
  /** Both sensor kinds are accurate to about 1% of the distance. At 5% they are useless. */
  maxNoiseShare: 0.025,
  /** A distance has changed when it differs by all three: well beyond drift and noise. */
  minChangeMm: 15,
  minChangeShare: 0.015,
  minChangeNoiseFactor: 4,
  /** Flicker along edges changes a few percent of a still scene. */
  minMotionShare: 0.1,
} as const;

export const FACE_LIMITS = {
  gridSize: 56,
  /** Skin returns 97% or more. Glasses, hair and a loose face box take some of that. */
  minSignalShare: 0.75,
  /** The projector's shadow beside the nose and the cheek is up to 3% of a face. */
  maxBlindShare: 0.04,
  /** Structured light gives 0.5 mm and time of flight 3 mm. 5% of the nearest distance is 10 mm. */
  maxNoiseMm: 5,
  /** A nose stands 20–35 mm out from the cheeks. */
  minReliefMm: 12,
  /** Relief is measured in this share of the face's radius, which stays on skin in a loose box. */
  coreRadiusShare: 0.75,
  /** Points further than this share of the distance from the face are background. */
  maxSurfaceOffsetShare: 0.25,
  /** The geometric mean of a face box's sides: 110 mm for a child, 200 mm for a loose adult box. */
  minSizeMm: 70,
  maxSizeMm: 240,
  /**
   * The box's size over the focal length: a 150 mm face at 70 cm and at 19 cm. Depth cannot judge
   * this, because a sensor that is too close returns false distances.
   */
  minAngularSize: 0.21,
  maxAngularSize: 0.8,
  /** Without a face detector only depth can judge it. An arm holds a phone within this range. */
  minGuidedDistanceMm: 180,
  maxGuidedDistanceMm: 500,
  /** The focal length over the long side when none is reported. Front sensors span 0.68–0.93. */
  defaultFocalLengthShare: 0.8,
} as const;

export const LIVE_LIMITS = {
  pollIntervalMs: 66,
  /** The slowest sensors deliver five frames a second. After a longer gap, frames are missing. */
  maxFrameGapMs: 500,
  /** Long enough for a person to see the sensor work, and for dropouts to show. */
  minObservationMs: 3000,
  /** More lost frames may be the end of a burst, so the test waits longer for the next one. */
  maxIncidentalLostFrameCount: 2,
  minObservationAfterLossMs: 7500,
  /** A failure must last this long, which covers a slow start and leaves time to follow the hint. */
  failureConfirmationMs: 8000,
} as const;
