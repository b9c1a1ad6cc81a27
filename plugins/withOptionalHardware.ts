import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Google Play hides an app from devices that lack a required feature, and treats the features that
 * the app's permissions and its portrait orientation imply as required unless they are listed.
 */
const OPTIONAL_FEATURES = [
  'bluetooth',
  'bluetooth_le',
  'camera',
  'camera.any',
  'camera.autofocus',
  'camera.flash',
  'camera.front',
  'fingerprint',
  'location',
  'location.gps',
  'location.network',
  'microphone',
  'nfc',
  'screen.portrait',
  'telephony',
  'usb.accessory',
  'usb.host',
  'uwb',
  'wifi',
].map(name => `android.hardware.${name}`);

/** Lets the app install on an Android device whatever hardware it lacks. */
const withOptionalHardware: ConfigPlugin = config =>
  withAndroidManifest(config, manifestConfig => {
    const { manifest } = manifestConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      feature => !OPTIONAL_FEATURES.includes(feature.$['android:name'])
    );
    manifest['uses-feature'] = [
      ...otherFeatures,
      ...OPTIONAL_FEATURES.map(name => ({
        $: { 'android:name': name, 'android:required': 'false', 'tools:node': 'replace' } as const,
      })),
    ];
    // The library needs Android 12, and modules/device-hardware calls it only there.
    Object.assign(manifest, {
      'uses-sdk': [{ $: { 'tools:overrideLibrary': 'androidx.core.uwb' } }],
    });
    return manifestConfig;
  });

export default withOptionalHardware;
