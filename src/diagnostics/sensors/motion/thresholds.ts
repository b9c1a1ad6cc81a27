// Sample counts are at 20 Hz. The limits that a result shows are in `SENSOR_LIMITS`.

export interface AxisLimits {
  /** The range that each smoothed axis must cover. */
  minSpan: number;
  /** The standard deviation of the noise, in the second that has least of it. */
  maxNoise: number;
}

/** In g, degrees per second and µT. At rest, the noise is up to 0.003 g, 0.2°/s and 1.2 µT. */
export const AXIS_LIMITS = {
  accelerometer: { minSpan: 0.3, maxNoise: 0.08 },
  gyroscope: { minSpan: 20, maxNoise: 15 },
  compass: { minSpan: 10, maxNoise: 4 },
} as const satisfies Record<string, AxisLimits>;

export const SAMPLES_PER_SECOND = 20;
export const MIN_SAMPLE_COUNT = 10;

/** 0.25 s removes a hand's tremor and keeps its gesture. */
export const SMOOTHING_SAMPLE_COUNT = 5;

/** Smoothed white noise spans about 4 times the noise of its quietest second. */
export const MIN_SPAN_TO_NOISE_RATIO = 8;

/** A hand that turns the device moves no working axis by less than this fraction of `minSpan`. */
export const MAX_DEAD_SPAN_FRACTION = 0.2;

/** A tilt that moves one axis by this multiple of `minSpan` also moves the vertical axis. */
export const MIN_WIDE_SPAN_RATIO = 3;

/** 1.5 s. A coarse or filtered axis can repeat its value for a shorter time. */
export const MIN_STUCK_SAMPLE_COUNT = 30;

/** Walking and shaking give at least this fraction of `maxNoise`; a slow gesture gives about half. */
export const MIN_SHAKEN_NOISE_RATIO = 0.3;

/** A brisk hand gives a working sensor an apparent noise of up to 0.09 g and 22°/s. */
export const MAX_SHAKEN_NOISE_RATIO = 1.5;

/** The deviation of the acceleration's magnitude during a slow gesture, over its mean. */
export const MAX_SLOW_DEVIATION_FRACTION = 0.15;

/** That deviation, smoothed over 1 s. Turning gives up to 0.07 g, and vigorous waving 0.17 g or more. */
export const MAX_GRAVITY_DEVIATION_G = 0.1;

/** Removing a true calibration error leaves at most this fraction of the magnitude's error from 1 g. */
export const MAX_CORRECTED_ERROR_RATIO = 0.6;

/** Gravity's change is compared with the gyroscope's prediction over 0.5 s. */
export const COMPARISON_SAMPLE_COUNT = 10;

/** Above the 0.2 s between samples at Android's slowest rate. */
export const MAX_SAMPLE_GAP_SEC = 0.3;

/** An interval in which the hand adds this much counts half as much in the comparison. */
export const HAND_ACCELERATION_G = 0.1;

/** The fraction of gravity's movement that the gyroscope must explain. */
export const MIN_AGREEMENT_FRACTION = 0.5;

/** The fraction of the prediction's error that a fault of one axis must explain to count. */
export const MIN_AXIS_SCALE_EXPLAINED_FRACTION = 0.5;
export const MIN_BIAS_EXPLAINED_FRACTION = 0.25;

/** An iPhone's own magnets give an uncalibrated field of up to about 750 µT. */
export const MIN_MAGNET_FIELD_UT = 1000;
