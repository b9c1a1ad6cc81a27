import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  watchPositionAsync,
  type LocationObject,
} from 'expo-location';

import { convertSubscription } from '@/utils/convertSubscription';

import { DeviceHardware } from '../../../modules/device-hardware';

import type { LocationFix, LocationService } from './connectivityServices';

/** A missing accuracy is negative on iOS, and 0 or null on Android. */
function convertAccuracy(accuracyM: number | null): number | null {
  return accuracyM !== null && accuracyM > 0 ? accuracyM : null;
}

function convertFix({ coords, timestamp, mocked }: LocationObject): LocationFix {
  return {
    timestampMs: timestamp,
    horizontalAccuracyM: convertAccuracy(coords.accuracy),
    verticalAccuracyM: convertAccuracy(coords.altitudeAccuracy),
    isMocked: mocked === true,
  };
}

export const locationAdapter: LocationService = {
  isEnabled: hasServicesEnabledAsync,
  isPrecise: async () => {
    const { ios, android } = await getForegroundPermissionsAsync();
    return ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
  },
  watchFixes: async listener => {
    const options = {
      accuracy: Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      // The dialog asks to switch on network location, which says nothing about the receiver.
      mayShowUserSettingsDialog: false,
    };
    return convertSubscription(
      await watchPositionAsync(options, position => listener(convertFix(position)))
    );
  },
  subscribeToSatellites: listener =>
    convertSubscription(DeviceHardware.addListener('onSatellites', listener)),
};
