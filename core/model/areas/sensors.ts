import type { ReasonEvidence } from './evidence';

export const SENSOR_LIMITS = {
  minGravityG: 0.8,
  maxGravityG: 1.2,
  /** Data sheets allow about 0.15 g, and the hand's acceleration adds to the estimate. */
  maxOffsetG: 0.25,
  /** The gyroscope's rates, as a percentage of those that the movement of gravity gives. */
  minTurnRatePercent: 70,
  maxTurnRatePercent: 135,
  /** Twice the largest bias of a working, uncalibrated gyroscope. */
  maxBiasDps: 12,
  /** The limit of `gyroscopeTurnDeg` and `compassTurnDeg`, which only stored results have. */
  minTurnDeg: 90,
  minPressureHpa: 300,
  maxPressureHpa: 1100,
  /** Below this, a hand makes no clear difference. A dim living room has about 50 lux. */
  minRoomLux: 10,
  /** A hand blocks nearly all light, but a sensor under the display still sees the screen's own. */
  maxCoveredLightPercent: 50,
} as const;

export const SENSOR_REASONS = {
  accelerometer_stuck: 'adverse',
  accelerometer_erratic: 'adverse',
  gravity_out_of_range: 'adverse',
  device_moving: 'neutral',
  tilt_needed: 'neutral',
  motion_too_small: 'neutral',
  motion_too_fast: 'neutral',
  motion_axis_dead: 'adverse',
  motion_noisy: 'adverse',
  accelerometer_offset: 'adverse',
  accelerometer_scale: 'adverse',
  gyroscope_scale: 'adverse',
  gyroscope_bias: 'adverse',
  turn_rate_unchecked: 'neutral',
  pressure_out_of_range: 'adverse',
  barometer_stuck: 'adverse',
  uwb_off: 'neutral',
  uwb_session_failed: 'adverse',
  turn_not_detected: 'neutral',
  gyroscope_unresponsive: 'adverse',
  compass_unresponsive: 'adverse',
  magnetic_interference: 'neutral',
  room_too_dark: 'neutral',
  light_sensor_dark: 'adverse',
  biometrics_not_enrolled: 'neutral',
  fingerprint_not_enrolled: 'neutral',
  biometrics_cancelled: 'neutral',
  biometrics_rejected: 'adverse',
  biometrics_locked_out: 'adverse',
  biometrics_unavailable: 'adverse',
  face_id_denied: 'neutral',
  sensors_disabled: 'neutral',
  cover_not_detected: 'adverse',
  proximity_virtual: 'neutral',
} as const satisfies ReasonEvidence;

export interface SensorMeasurements {
  gravityG: number;
  changingAxisCount: number;
  respondingAxisCount: number;
  accelerometerOffsetG: number;
  turnRatePercent: number;
  gyroscopeBiasDps: number;
  pressureHpa: number;
  isUwbSessionOpened: boolean;
  gyroscopeTurnDeg: number;
  peakTurnRateDps: number;
  compassTurnDeg: number;
  magneticFieldUt: number;
  hasProximityFlipped: boolean;
  proximitySensorName: string;
  brightestLux: number;
  darkestLux: number;
  /** `several` where the system has more than one kind and does not say which one matched. */
  biometricKind: 'face' | 'fingerprint' | 'iris' | 'several';
}
