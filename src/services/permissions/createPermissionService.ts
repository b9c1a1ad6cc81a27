import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Pedometer } from 'expo-sensors';
import { PermissionsAndroid, Platform, type Permission as AndroidPermission } from 'react-native';

import { DeviceHardware } from '../../../modules/device-hardware';

import type { Permission, PermissionService } from './permissionService';

const ALWAYS_GRANTED: Permission = {
  getStatus: () => Promise.resolve('granted'),
  requestAccess: () => Promise.resolve(true),
};

/** The API level of Android 12, which introduced the "Nearby devices" permissions. */
const NEARBY_DEVICES_API_LEVEL = 31;

/** Android does not say whether it will show the dialog again; a request then fails at once. */
function adaptNearbyPermissions(names: AndroidPermission[]): Permission {
  if (Number(Platform.Version) < NEARBY_DEVICES_API_LEVEL) return ALWAYS_GRANTED;
  return {
    getStatus: async () => {
      const grants = await Promise.all(names.map(name => PermissionsAndroid.check(name)));
      return grants.every(Boolean) ? 'granted' : 'undetermined';
    },
    requestAccess: async () => {
      const answers = await PermissionsAndroid.requestMultiple(names);
      return names.every(name => answers[name] === 'granted');
    },
  };
}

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
    // react-native-ble-plx reads the name of each device that it hears, which needs BLUETOOTH_CONNECT.
    bluetooth: isIos
      ? adaptExpoPermission(
          () => DeviceHardware.getBluetoothPermission(),
          () => DeviceHardware.requestBluetoothPermission()
        )
      : adaptNearbyPermissions([
          'android.permission.BLUETOOTH_SCAN',
          'android.permission.BLUETOOTH_CONNECT',
        ]),
    // iOS asks only when a session starts ranging, which the test never does.
    nearbyDevices: isIos
      ? ALWAYS_GRANTED
      : adaptNearbyPermissions(['android.permission.UWB_RANGING']),
  };
}
