import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Permission, PermissionService } from './permissionService';

const ALWAYS_GRANTED: Permission = {
  getStatus: () => Promise.resolve('granted'),
  requestAccess: () => Promise.resolve(true),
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
  return {
    camera: adaptExpoPermission(
      Camera.getCameraPermissionsAsync,
      Camera.requestCameraPermissionsAsync
    ),
    microphone: adaptExpoPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
    location: adaptExpoPermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
    // Barometer's own permission calls always answer "granted"; Pedometer's reach Core Motion.
    motion:
      Platform.OS === 'ios'
        ? adaptExpoPermission(Pedometer.getPermissionsAsync, Pedometer.requestPermissionsAsync)
        : ALWAYS_GRANTED,
    bluetooth: ALWAYS_GRANTED,
    nearbyDevices: ALWAYS_GRANTED,
  };
}
