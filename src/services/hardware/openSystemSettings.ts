import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import type { SettingsPage } from './hardwareServices';

const ANDROID_ACTIONS: Record<SettingsPage, string> = {
  wifi: 'android.settings.WIFI_SETTINGS',
  mobileNetwork: 'android.settings.WIRELESS_SETTINGS',
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  nfc: 'android.settings.NFC_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  security: 'android.settings.SECURITY_SETTINGS',
  main: 'android.settings.SETTINGS',
};

export function openSystemSettings(page: SettingsPage): Promise<void> {
  return Platform.OS === 'android' ? sendIntent(ANDROID_ACTIONS[page]) : openSettings();
}
