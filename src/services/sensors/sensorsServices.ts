import type { Subscribe } from '@/utils/emitter';

/** The interval that the gyroscope and compass are asked for. A device may deliver more slowly. */
export const MOTION_INTERVAL_MS = 50;

/** The shortest that iOS offers. The vibration test needs several samples from each pulse. */
export const ACCELEROMETER_INTERVAL_MS = 10;

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface MotionSample extends Vector {
  timestampSec: number;
}

export interface Sensor<Reading> {
  isAvailable: () => Promise<boolean>;
  subscribeToReadings: Subscribe<Reading>;
}

export type BiometricKind = 'face' | 'fingerprint' | 'iris';

/** Android's least accepted class: `weak` adds face unlock by a plain camera. iOS ignores it. */
export type BiometricClass = 'strong' | 'weak';

/** `rejected` means that the sensor was tried and found no match. */
export type AuthenticationOutcome =
  'matched' | 'rejected' | 'cancelled' | 'lockedOut' | 'notEnrolled' | 'unavailable';

export interface BiometricsService {
  listKinds: () => Promise<BiometricKind[]>;
  /** On iOS this is also false after the Face ID permission is refused. */
  isAvailable: () => Promise<boolean>;
  /** On Android, also true when a `strong` sensor is unavailable and so cannot tell. */
  isEnrolled: (biometricClass: BiometricClass) => Promise<boolean>;
  /** Shows the system prompt, which accepts no passcode. */
  authenticateUser: (biometricClass: BiometricClass) => Promise<AuthenticationOutcome>;
  /** Closes the prompt on Android. On iOS the prompt is modal, and this does nothing. */
  cancelAuthentication: () => Promise<void>;
}

export interface UltraWidebandService {
  isAvailable: () => Promise<boolean>;
  /**
   * `unavailable` covers a switch that is off, airplane mode, a country that bans the radio and a
   * missing system service. Only Android reports `failed`.
   */
  openSession: () => Promise<'opened' | 'unavailable' | 'failed'>;
}

export interface SensorsServices {
  /** In g, gravity included. */
  accelerometer: Sensor<MotionSample>;
  /** In degrees per second. */
  gyroscope: Sensor<MotionSample>;
  /** In µT. It may include a constant offset from the device's own magnets. */
  magnetometer: Sensor<MotionSample>;
  /** In hPa. */
  barometer: Sensor<number>;
  /** In lux, possibly on change only. Android only. */
  lightSensor: Sensor<number>;
  /** Whether something is near: the current state, then each change. */
  proximitySensor: Sensor<boolean> & { getName: () => Promise<string | null> };
  biometrics: BiometricsService;
  ultraWideband: UltraWidebandService;
}
