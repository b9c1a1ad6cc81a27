import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APP_ID = 'app.probewise';
const BACKGROUND_COLOR = '#2B216C';

const PURPOSES = {
  camera:
    'Probewise tests each camera, the flash and the depth and face-mapping sensors. No picture or face data is saved or sent.',
  microphone:
    'Probewise listens for a test tone to check each microphone and speaker. No sound is saved or sent.',
  location:
    'Probewise checks how accurate a GPS position is. Where you are is never saved or sent.',
  motion: 'Probewise reads the air pressure to test the barometer. It reads no fitness data.',
  faceId: 'Probewise asks for one Face ID match to check that Face ID works.',
  bluetooth:
    'Probewise listens for any nearby device to test the Bluetooth antenna. No name or address is saved or sent.',
  nfc: 'Probewise checks that the NFC chip is available. It reads no cards or tags.',
  nearbyInteraction:
    'Probewise checks that the ultra-wideband chip is available. It contacts no other device.',
};

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  // Without it, expo-sensors gives about five motion samples a second from Android 12 on.
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'NFC',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'UWB_RANGING',
  'VIBRATE',
];

/** Declared by the app template or by a library, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

function qualifyPermission(name: string): string {
  return `android.permission.${name}`;
}

const config: ExpoConfig = {
  name: 'Probewise',
  slug: 'probewise',
  scheme: 'probewise',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // With `true`, iPadOS scales the app into a window and reports the size of the whole screen.
    requireFullScreen: false,
    infoPlist: {
      NSBluetoothAlwaysUsageDescription: PURPOSES.bluetooth,
      NSNearbyInteractionUsageDescription: PURPOSES.nearbyInteraction,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: ANDROID_PERMISSIONS.map(qualifyPermission),
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(qualifyPermission),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    // An app built with the iOS 27 SDK launches only with the UIScene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-audio', { microphonePermission: PURPOSES.microphone, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        cameraPermission: PURPOSES.camera,
        microphonePermission: PURPOSES.microphone,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: PURPOSES.faceId }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PURPOSES.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: PURPOSES.motion,
      },
    ],
    ['expo-sensors', { motionPermission: PURPOSES.motion }],
    ['react-native-nfc-manager', { nfcPermission: PURPOSES.nfc, includeNdefEntitlement: false }],
    './plugins/withBluetoothScan',
    './plugins/withOptionalHardware',
    './plugins/withLocalStorage',
    './plugins/withStationUsb',
    './plugins/withTones',
  ],
};

export default config;
