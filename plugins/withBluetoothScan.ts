import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SCAN_PERMISSION = {
  'android:name': 'android.permission.BLUETOOTH_SCAN',
  'android:usesPermissionFlags': 'neverForLocation',
};

/** RxAndroidBle declares the app's location permissions again, which Google Play rejects. */
const DUPLICATE_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

/** The plugin of react-native-ble-plx would also limit the location permissions to Android 11. */
const withBluetoothScan: ConfigPlugin = config =>
  withAndroidManifest(config, manifestConfig => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      permission => permission.$['android:name'] !== SCAN_PERMISSION['android:name']
    );
    manifest['uses-permission'] = [...otherPermissions, { $: SCAN_PERMISSION }];
    manifest['uses-permission-sdk-23'] = DUPLICATE_PERMISSIONS.map(name => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    }));
    return manifestConfig;
  });

export default withBluetoothScan;
