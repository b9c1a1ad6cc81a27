import { Pedometer } from 'expo-sensors';
import { PermissionsAndroid, Platform } from 'react-native';

import { DeviceHardware } from '../../../../modules/device-hardware';
import { createPermissionService } from '../createPermissionService';

jest.mock('../../../../modules/device-hardware', () => ({
  DeviceHardware: { getBluetoothPermission: jest.fn() },
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-camera', () => ({ Camera: {} }));
jest.mock('expo-location', () => ({}));
jest.mock('expo-sensors', () => ({ Pedometer: { requestPermissionsAsync: jest.fn() } }));

function createPermissions(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createPermissionService();
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('converts the iOS Bluetooth permission %j to %s', async (response, expectedStatus) => {
  DeviceHardware.getBluetoothPermission.mockResolvedValue(response);

  expect(await createPermissions('ios').bluetooth.getStatus()).toBe(expectedStatus);
});

it('requests the motion permission through Pedometer on iOS', async () => {
  Pedometer.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createPermissions('ios').motion.requestAccess()).toBe(false);
});

it.each([
  ['granted', true],
  ['denied', false],
  ['never_ask_again', false],
])('converts the Android ranging answer %s to %s', async (answer, expectedValue) => {
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ 'android.permission.UWB_RANGING': answer });

  expect(await createPermissions('android').nearbyDevices.requestAccess()).toBe(expectedValue);
});

it.each([
  ['android', 'motion'],
  ['ios', 'nearbyDevices'],
])('needs no permission on %s for %s', async (platform, kind) => {
  expect(await createPermissions(platform)[kind].getStatus()).toBe('granted');
});

it.each([
  [30, 'granted'],
  [31, 'undetermined'],
])(
  'on Android API level %d, a fresh install has the Bluetooth status %s',
  async (apiLevel, expectedStatus) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

    expect(await createPermissions('android').bluetooth.getStatus()).toBe(expectedStatus);
  }
);
