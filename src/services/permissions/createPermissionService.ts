import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Pedometer } from 'expo-sensors';
import { PermissionsAndroid, Platform } from 'react-native';

import { DeviceHardware } from '../../../modules/device-hardware';

import type { Permission, PermissionService } from './permissionService';

const ALWAYS_GRANTED: Permission = {
  getStatus: () => Promise.resolve('granted'),
  requestAccess: () => Promise.resolve(true),
};

const UWB_PERMISSION = 'android.permission.UWB_RANGING';

/** Android does not say whether it will show the dialog again; a request then fails at once. */
const ANDROID_NEARBY_DEVICES: Permission = {
  getStatus: async () =>
    (await PermissionsAndroid.check(UWB_PERMISSION)) ? 'granted' : 'undetermined',
  requestAccess: async () => (await PermissionsAndroid.request(UWB_PERMISSION)) === 'granted',
};

function adaptExpoPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>
): Permission {
  return {
    getStatus: async () => {
      const { granted, canAskAgain } = await getPermission();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestAccess: async () => (await requestPermission()).granted,
  };
}

export function createPermissionService(): PermissionService {
  const isIos = Platform.OS === 'ios';
  return {
    camera: adaptExpoPermission(
      Camera.getCameraPermissionsAsync,
      Camera.requestCameraPermissionsAsync
    ),
    microphone: adaptExpoPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
    location: adaptExpoPermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
    // Barometer's own permission calls always answer "granted"; Pedometer's reach Core Motion.
    motion: isIos
      ? adaptExpoPermission(Pedometer.getPermissionsAsync, Pedometer.requestPermissionsAsync)
      : ALWAYS_GRANTED,
    // Android reads the adapter's power state without a runtime permission.
    bluetooth: isIos
      ? adaptExpoPermission(
          () => DeviceHardware.getBluetoothPermission(),
          () => DeviceHardware.requestBluetoothPermission()
        )
      : ALWAYS_GRANTED,
    // iOS asks only when a session starts ranging, which the test never does.
    nearbyDevices: isIos ? ALWAYS_GRANTED : ANDROID_NEARBY_DEVICES,
  };
}
