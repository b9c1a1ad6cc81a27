// Every limit of the two depth tests.

export const EVIDENCE_LIMITS = {
  /** Fewer frames cannot tell a fault from the sensor's start-up. */
  minFrameCount: 10,
  /** Just over 3 s of live frames, so that a poor start stops counting once it is corrected. */
  windowFrameCount: 48,
  /** A quick turn blurs a few frames. More than this fraction of the window is not a pass. */
  maxDefectiveFraction: 0.2,
} as const;

export const SIGNAL_LIMITS = {
  /**
   * The system fills in LiDAR depth from the colour camera, even under a cover. Only high
   * confidence proves a laser return.
   */
  minConfidence: 2,
  /** Below this fraction a frame counts as lost. A covered sensor leaves about 1% of its pixels. */
  minUsableFraction: 0.1,
} as const;

export const COVERAGE_LIMITS = {
  /** A stray value does not repeat, so a cell is covered after two frames in a row. */
  minStreak: 2,
  /** A slow sweep moves a window off a cell within this time, and a cell that dies later shows. */
  maxAgeMs: 1500,
  /** Smaller holes are lamps, glossy spots, nostrils and the projector's shadow. */
  minAreaFraction: 0.03,
} as const;

export const STREAM_LIMITS = {
  /** Healthy sensors lose an occasional frame. One that loses 30% is unusable; this is half. */
  maxDropoutFraction: 0.15,
  /**
   * A table or a finger looks like one long dropout, so a burst counts only up to these lengths.
   * A later burst takes up to 11 s of signal to outweigh, and every further burst adds to that.
   */
  maxInitialBurstFrameCount: 15,
  maxBurstFrameCount: 30,
  /** A healthy sensor loses single frames, of at most 200 ms. A longer loss is a dropout. */
  minDropoutMs: 250,
  /** A live pass needs this much signal without a dropout, so one every 6 s cannot fall outside. */
  minSteadyMs: 6000,
  /** A signal that has dropped out once may do so at longer intervals. */
  minSteadyAfterDropoutMs: 9000,
  /** A hand takes several frames to cover a sensor. It cannot cut this fraction to 0 in one. */
  minFractionBeforeCutoff: 0.5,
  minCertainCutoffCount: 4,
  /** Sensor noise makes all frames differ, but a busy system can deliver one twice. */
  maxRepeatFraction: 0.15,
  minCertainRepeatCount: 9,
  /** Some Android sensors write a header, such as a frame counter, into the first pixels. */
  headerPixelCount: 4,
} as const;

export const NOISE_LIMITS = {
  /** Foliage in sunlight reaches about 2% of the distance, and only with a weak signal. */
  minCertainNoiseFraction: 0.04,
  minCertainSignalFraction: 0.7,
} as const;

export const REAR_LIMITS = {
  gridSize: 32,
  /** Time-of-flight frames have an empty border of up to 10% a side. */
  innerExtent: 0.8,
  /** LiDAR has depth to the edge, but seldom high confidence in the outer 2.5% of a side. */
  lidarExtent: 0.95,
  /** Ordinary rooms return 70% or more. */
  minSignalFraction: 0.4,
  /** Windows and screens move through the view and leave less. A 10% hole must not pass. */
  maxInnerBlindFraction: 0.07,
  /** A healthy LiDAR's weak border is up to 9%. A dead outer 15% of one side makes 13%. */
  maxBlindFraction: 0.11,
  /** Both sensor kinds are accurate to about 1% of the distance. At 5% they are useless. */
  maxNoiseFraction: 0.025,
  /** A distance has changed when it differs by all three: well beyond drift and noise. */
  minChangeMm: 15,
  minChangeFraction: 0.015,
  minChangeNoiseFactor: 4,
  /** Flicker along edges changes a few percent of a still scene. */
  minMotionFraction: 0.1,
} as const;

export const DISTANCE_LIMITS = {
  sampleColumnCount: 16,
  sampleRowCount: 12,
  /** Two frames with under a tenth of the samples in common show different things. */
  minMatchCount: 20,
  /** Used in turn. The short one keeps an overlap in a quick turn; the long one gives a baseline. */
  pairIntervalsMs: [350, 1000],
  /** A phone that moves 5 cm a second still gives a pair. Tracking drifts over longer times. */
  maxPairIntervalMs: 2000,
  /** Bounds the stored frames at 14. */
  keyframeIntervalMs: 150,
  /** Over a shorter movement, a wrong scale changes the depths by less than their noise. */
  minBaselineMm: 100,
  /** Sliding along a flat wall fits every scale. A pair counts when their errors differ by this. */
  minScaleContrast: 0.002,
  /** One pair can be spoiled by a jump in the tracking. */
  minPairCount: 3,
  /** A sample with a larger error has crossed an object's edge or lies on something that moved. */
  maxSampleError: 0.1,
  /** The mean error of healthy sensors is 0.5–2%. */
  maxError: 0.025,
  /** The rival hypotheses. Each fits best from about half of its distortion on. */
  shortScale: 0.72,
  longScale: 1.3,
  bow: 0.12,
} as const;

export const FACE_LIMITS = {
  gridSize: 56,
  /** Without a face detector, this fraction of the oval guide is judged. A face seldom fills it. */
  guideExtent: 0.65,
  /** The face's distance. Nearer than the median, because a loose box also holds background. */
  distanceQuantile: 0.3,
  /** Skin returns 97% or more. Glasses, hair and a loose face box take some of that. */
  minSignalFraction: 0.75,
  /** This fraction of the ellipse's radius stays on skin in a face box that is 20% too large. */
  innerExtent: 0.75,
  /** The projector's shadow beside the nose is up to 3% of the inner ellipse. */
  maxInnerBlindFraction: 0.04,
  /** With the shadow beside the head, holes are up to 6% of a loose box. 10% must not pass. */
  maxBlindFraction: 0.08,
  /** Structured light gives 0.5 mm and time of flight 3 mm. 5% of the nearest distance is 10 mm. */
  maxNoiseMm: 5,
  /** A nose stands 20–35 mm out from the cheeks. */
  minReliefMm: 12,
  /** Points further than this fraction of the distance from the face are background. */
  maxSurfaceOffsetFraction: 0.25,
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
  defaultFocalLengthFraction: 0.8,
} as const;

export const LIVE_LIMITS = {
  pollIntervalMs: 66,
  /** The slowest sensors deliver five frames a second. After a longer gap, frames are missing. */
  maxFrameGapMs: 500,
  /** A person needs this long to read the instruction and to start following it. */
  reactionMs: 4000,
  /** A hint changes at most this often, so that it can be read and spoken. */
  debounceMs: 1000,
  /** A problem leads to a prompt or a failure after this long, which covers a slow start. */
  confirmationMs: 6000,
  /** A pass without checked distances is delayed by this, for the user to follow the hint. */
  distanceWaitMs: 6000,
  /** One loss of signal is usually a finger, and only restarts the observation. */
  minSignalLossCount: 2,
} as const;
