import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  watchPositionAsync,
  type LocationObject,
} from 'expo-location';
import { Platform } from 'react-native';

import { convertSubscription } from '@/utils/convertSubscription';

import { DeviceHardware } from '../../../modules/device-hardware';

import type { LocationService } from './connectivityServices';

/** A missing accuracy is negative on iOS, and 0 or null on Android. */
function convertAccuracy(accuracyM: number | null): number | null {
  return accuracyM !== null && accuracyM > 0 ? accuracyM : null;
}

/** expo-location needs Google's services there, and its fixes can come from the network. */
const watchAndroidFixes: LocationService['watchFixes'] = listener => {
  const subscription = DeviceHardware.addListener('onGpsFix', fix =>
    listener({
      ...fix,
      horizontalAccuracyM: convertAccuracy(fix.horizontalAccuracyM),
      verticalAccuracyM: null,
    })
  );
  return Promise.resolve(convertSubscription(subscription));
};

/** expo-location never marks a fix as mocked on iOS, so the module reads each fix's source. */
const watchIosFixes: LocationService['watchFixes'] = async listener => {
  const reportPosition = async ({ coords, timestamp }: LocationObject) =>
    listener({
      timestampMs: timestamp,
      horizontalAccuracyM: convertAccuracy(coords.accuracy),
      verticalAccuracyM: convertAccuracy(coords.altitudeAccuracy),
      isMocked: await DeviceHardware.isLatestFixExternal(),
    });
  const options = { accuracy: Accuracy.BestForNavigation, distanceInterval: 0 };
  return convertSubscription(
    await watchPositionAsync(options, position => void reportPosition(position))
  );
};

export const locationAdapter: LocationService = {
  isEnabled: hasServicesEnabledAsync,
  isPrecise: async () => {
    const { ios, android } = await getForegroundPermissionsAsync();
    return ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
  },
  watchFixes: listener =>
    Platform.OS === 'android' ? watchAndroidFixes(listener) : watchIosFixes(listener),
  subscribeToSatellites: listener =>
    convertSubscription(DeviceHardware.addListener('onSatellites', listener)),
};
