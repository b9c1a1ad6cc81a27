import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const ATTACH_ACTIONS = [
  'android.hardware.usb.action.USB_ACCESSORY_ATTACHED',
  'android.hardware.usb.action.USB_DEVICE_ATTACHED',
];

/** A resource of modules/station-link. */
const FILTER_RESOURCE = '@xml/station_usb_filter';

/** Has Android offer to open the app, and grant it access, when a station is plugged in. */
const withStationUsb: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const otherFilters = (activity['intent-filter'] ?? []).filter(
      filter => filter.action?.[0]?.$['android:name'] !== ATTACH_ACTIONS[0]
    );
    const action = ATTACH_ACTIONS.map(name => ({ $: { 'android:name': name } }));
    Object.assign(activity, {
      'intent-filter': [...otherFilters, { action }],
      'meta-data': action.map(({ $ }) => ({ $: { ...$, 'android:resource': FILTER_RESOURCE } })),
    });
    return modConfig;
  });

export default withStationUsb;
