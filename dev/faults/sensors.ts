import type { MotionSensor } from '@/diagnostics/sensors/motion/motionSamples';
import { AXES } from '@/diagnostics/sensors/vector';

import { createDeadAxis, offsetAxes, scaleAxes, type MotionFault } from '../motion/motionFaults';
import type { Random } from '../random';

import type { Condition, Fault } from './row';

function defineMotionFault(
  label: string,
  sensor: MotionSensor,
  createFault: (random: Random) => MotionFault
): Fault {
  return {
    label,
    testKeys: [sensor],
    setEnabled: ({ phone, sensors }, isEnabled) => {
      sensors.motion.faults[sensor] = isEnabled ? createFault(phone.random) : undefined;
    },
  };
}

export const SENSOR_FAULTS: Record<string, Fault> = {
  motion_axis_dead: defineMotionFault('Compass axis gives only noise', 'compass', random =>
    createDeadAxis('compass', 'y', 'noiseOnly', random)
  ),
  accelerometer_offset: defineMotionFault('Accelerometer 0.4 g off', 'accelerometer', () =>
    offsetAxes(['x'], 0.4)
  ),
  gyroscope_scale: defineMotionFault('Gyroscope rates halved', 'gyroscope', () =>
    scaleAxes(AXES, 0.5)
  ),
  barometer_stuck: {
    label: 'Barometer stuck',
    testKeys: ['barometer'],
    setEnabled: ({ sensors }, isEnabled) => {
      sensors.state.isBarometerStuck = isEnabled;
    },
  },
  fingerprint_dead: {
    label: 'Dead fingerprint sensor, face enrolled',
    testKeys: ['biometrics'],
    platform: 'android',
    setEnabled: ({ sensors }, isEnabled) => {
      sensors.biometrics.isSensorUnavailable = isEnabled;
      sensors.biometrics.enrolledFaceClass = isEnabled ? 'weak' : null;
    },
  },
};

export const SENSOR_CONDITIONS: Record<string, Condition> = {
  sensors_disabled: {
    label: 'Every sensor silent',
    testKeys: [
      'vibration',
      'accelerometer',
      'gyroscope',
      'compass',
      'barometer',
      'proximity',
      'ambient_light',
    ],
    setEnabled: ({ phone }, isEnabled) => {
      phone.areSensorsDisabled = isEnabled;
    },
  },
  magnetic_disturbance: {
    label: 'Changing magnetic field',
    testKeys: ['accelerometer', 'gyroscope', 'compass'],
    setEnabled: ({ sensors }, isEnabled) => {
      sensors.motion.fieldDisturbanceUt = isEnabled ? 60 : 0;
    },
  },
};
