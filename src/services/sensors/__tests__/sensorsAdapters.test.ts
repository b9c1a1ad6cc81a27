import { authenticateAsync, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as Sensors from 'expo-sensors';
import { Platform } from 'react-native';

import { DeviceHardware } from '../../../../modules/device-hardware';
import { biometricsAdapter } from '../biometricsAdapter';
import { createSensorsServices } from '../createSensorsServices';

jest.mock('../../../../modules/device-hardware', () => ({
  DeviceHardware: { getStrongBiometricStatus: jest.fn() },
}));
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => {
  const names = [
    'Accelerometer',
    'Barometer',
    'Gyroscope',
    'LightSensor',
    'Magnetometer',
    'MagnetometerUncalibrated',
  ];
  return Object.fromEntries(
    names.map(name => [name, { setUpdateInterval: jest.fn(), addListener: jest.fn() }])
  );
});

it.each([
  [
    'Accelerometer',
    'accelerometer',
    { x: 0, y: 0.1, z: -1, timestamp: 7 },
    { x: 0, y: 0.1, z: -1, timestampSec: 7 },
  ],
  [
    'Gyroscope',
    'gyroscope',
    { x: 0, y: 0, z: Math.PI, timestamp: 7 },
    { x: 0, y: 0, z: 180, timestampSec: 7 },
  ],
  ['Barometer', 'barometer', { pressure: 1013.2 }, 1013.2],
  ['LightSensor', 'lightSensor', { illuminance: 320 }, 320],
])('converts a measurement of %s', (libraryName, serviceName, measurement, expectedReading) => {
  const listener = jest.fn();
  createSensorsServices()[serviceName].subscribeToReadings(listener);

  Sensors[libraryName].addListener.mock.lastCall[0](measurement);

  expect(listener).toHaveBeenCalledWith(expectedReading);
});

it.each([
  ['ios', 'MagnetometerUncalibrated', 0.05, 'magnetometer'],
  ['android', 'Magnetometer', 50, 'magnetometer'],
  ['android', 'LightSensor', 0, 'lightSensor'],
])(
  'on %s sets the interval of %s to %d',
  (platform, libraryName, expectedInterval, serviceName) => {
    jest.replaceProperty(Platform, 'OS', platform);

    createSensorsServices()[serviceName].subscribeToReadings(jest.fn());

    expect(Sensors[libraryName].setUpdateInterval).toHaveBeenLastCalledWith(expectedInterval);
  }
);

it('removes the listener of the library on unsubscription', () => {
  const remove = jest.fn();
  Sensors.Gyroscope.addListener.mockReturnValue({ remove });

  createSensorsServices().gyroscope.subscribeToReadings(jest.fn())();

  expect(remove).toHaveBeenCalled();
});

it('disables the passcode fallback of the biometric prompt', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await biometricsAdapter.authenticateUser('strong');

  expect(authenticateAsync.mock.lastCall[0]).toMatchObject({
    disableDeviceFallback: true,
    fallbackLabel: '',
    cancelLabel: 'Cancel',
  });
});

it.each(['strong', 'weak'])('requires the %s class when asked to', async biometricClass => {
  authenticateAsync.mockResolvedValue({ success: true });

  await biometricsAdapter.authenticateUser(biometricClass);

  expect(authenticateAsync.mock.lastCall[0].biometricsSecurityLevel).toBe(biometricClass);
});

it.each([
  ['BIOMETRIC_SUCCESS', true, 0],
  ['BIOMETRIC_ERROR_HW_UNAVAILABLE', true, 1],
  ['BIOMETRIC_ERROR_NONE_ENROLLED', false, 11],
])('converts %s on Android to an enrolment of %s', async (_name, isEnrolled, status) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  DeviceHardware.getStrongBiometricStatus.mockResolvedValue(status);

  expect(await biometricsAdapter.isEnrolled('strong')).toBe(isEnrolled);
});

it.each([
  ['authentication_failed', 'rejected'],
  ['user_cancel', 'cancelled'],
  ['user_fallback', 'cancelled'],
  ['lockout', 'lockedOut'],
  ['passcode_not_set', 'notEnrolled'],
  ['not_available', 'unavailable'],
  ['unknown: -1000, UI activation timed out', 'unavailable'],
])('converts the authentication error "%s" to %s', async (error, expectedOutcome) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await biometricsAdapter.authenticateUser('strong')).toBe(expectedOutcome);
});

it('converts authentication types', async () => {
  supportedAuthenticationTypesAsync.mockResolvedValue([1, 2, 3]);

  expect(await biometricsAdapter.listKinds()).toEqual(['fingerprint', 'face', 'iris']);
});
