import {
  Accelerometer,
  Barometer,
  Gyroscope,
  LightSensor,
  Magnetometer,
  MagnetometerUncalibrated,
} from 'expo-sensors';
import { Platform } from 'react-native';

import { convertSubscription } from '@/utils/convertSubscription';

import { DeviceHardware } from '../../../modules/device-hardware';

import { biometricsAdapter } from './biometricsAdapter';
import {
  ACCELEROMETER_INTERVAL_MS,
  MOTION_INTERVAL_MS,
  type MotionSample,
  type Sensor,
  type SensorsServices,
  type Vector,
} from './sensorsServices';

const DEGREES_PER_RADIAN = 180 / Math.PI;

interface ExpoSensor<Measurement> {
  isAvailableAsync(): Promise<boolean>;
  setUpdateInterval(interval: number): void;
  addListener(listener: (measurement: Measurement) => void): { remove: () => void };
}

function adaptSensor<Measurement, Reading>(
  sensor: ExpoSensor<Measurement>,
  updateInterval: number,
  convertMeasurement: (measurement: Measurement) => Reading
): Sensor<Reading> {
  return {
    isAvailable: () => sensor.isAvailableAsync(),
    subscribeToReadings: listener => {
      sensor.setUpdateInterval(updateInterval);
      return convertSubscription(
        sensor.addListener(measurement => listener(convertMeasurement(measurement)))
      );
    },
  };
}

function convertSample(
  { x, y, z, timestamp }: Vector & { timestamp: number },
  scale = 1
): MotionSample {
  return { x: x * scale, y: y * scale, z: z * scale, timestampSec: timestamp };
}

/**
 * On iOS the calibrated field is zero until the compass has calibrated, and the uncalibrated module
 * takes its interval in seconds. On Android the uncalibrated sensor is optional.
 */
function createMagnetometer(): Sensor<MotionSample> {
  return Platform.OS === 'ios'
    ? adaptSensor(MagnetometerUncalibrated, MOTION_INTERVAL_MS / 1000, convertSample)
    : adaptSensor(Magnetometer, MOTION_INTERVAL_MS, convertSample);
}

export function createSensorsServices(): SensorsServices {
  return {
    accelerometer: adaptSensor(Accelerometer, ACCELEROMETER_INTERVAL_MS, convertSample),
    gyroscope: adaptSensor(Gyroscope, MOTION_INTERVAL_MS, measurement =>
      convertSample(measurement, DEGREES_PER_RADIAN)
    ),
    magnetometer: createMagnetometer(),
    barometer: adaptSensor(Barometer, MOTION_INTERVAL_MS, ({ pressure }) => pressure),
    // expo-sensors drops events within the interval, and a change may be reported only once.
    lightSensor: adaptSensor(LightSensor, 0, ({ illuminance }) => illuminance),
    proximitySensor: {
      isAvailable: () => DeviceHardware.hasProximitySensor(),
      getName: () => DeviceHardware.getProximitySensorName(),
      subscribeToReadings: listener =>
        convertSubscription(
          DeviceHardware.addListener('onProximity', ({ isNear }) => listener(isNear))
        ),
    },
    biometrics: biometricsAdapter,
    ultraWideband: {
      isAvailable: () => DeviceHardware.hasUltraWideband(),
      openSession: () => DeviceHardware.openUltraWidebandSession(),
    },
  };
}
