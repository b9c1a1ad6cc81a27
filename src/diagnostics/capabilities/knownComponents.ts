import type { ComponentKey } from '@probewise/core';

import { findAppleModel } from '@/config/appleModels';
import type { DeviceInfo, DeviceService } from '@/services/device/deviceService';

/** True or false where the model is known to have or to lack a component. */
export type KnownComponents = Partial<Record<ComponentKey, boolean>>;

const COMPONENTS_BY_ANDROID_FEATURE: Record<string, ComponentKey> = {
  'android.hardware.bluetooth_le': 'bluetooth',
  'android.hardware.camera': 'camera_main',
  'android.hardware.camera.flash': 'flash',
  'android.hardware.camera.front': 'camera_front',
  'android.hardware.fingerprint': 'biometrics',
  'android.hardware.location.gps': 'gps',
  'android.hardware.microphone': 'microphone_bottom',
  'android.hardware.nfc': 'nfc',
  'android.hardware.sensor.accelerometer': 'accelerometer',
  'android.hardware.sensor.barometer': 'barometer',
  'android.hardware.sensor.compass': 'compass',
  'android.hardware.sensor.gyroscope': 'gyroscope',
  'android.hardware.sensor.light': 'ambient_light',
  'android.hardware.sensor.proximity': 'proximity',
  'android.hardware.telephony': 'cellular',
  'android.hardware.uwb': 'ultra_wideband',
  'android.hardware.wifi': 'wifi',
};

/** Components without a probe, which an Android device lacks unless it declares their feature. */
const UNDECLARED_ANDROID_COMPONENTS: KnownComponents = {
  bluetooth: false,
  button_camera: false,
  button_mute: false,
  gps: false,
  wifi: false,
};

/** No feature declares a depth camera. These models are reported to offer theirs to apps. */
const ANDROID_DEPTH_MODELS: { name: string; pattern: RegExp; component: ComponentKey }[] = [
  { name: 'Galaxy S10 5G', pattern: /\bSM-G977/, component: 'face_mapping' },
  { name: 'Galaxy S10 5G', pattern: /\bSM-G977/, component: 'depth_sensor' },
  { name: 'Galaxy Note10+', pattern: /\bSM-N97[56]/, component: 'depth_sensor' },
  { name: 'Galaxy S20+', pattern: /\bSM-G98[56]/, component: 'depth_sensor' },
  { name: 'P30 Pro', pattern: /\bVOG-/, component: 'depth_sensor' },
  { name: 'Honor View 20', pattern: /\bPCT-/, component: 'depth_sensor' },
  { name: 'Pixel 4', pattern: /\bPixel 4( XL)?$/, component: 'face_mapping' },
];

/** Every iPhone and iPad in the model table has these. */
const COMMON_APPLE_COMPONENTS: KnownComponents = {
  accelerometer: true,
  biometrics: true,
  camera_front: true,
  camera_main: true,
  compass: true,
  gyroscope: true,
};

function listAppleComponents({ modelId, isTablet }: DeviceInfo): KnownComponents {
  // No API lists these, so a model that is not in the table gets those of its product line.
  const productLineComponents = {
    button_camera: false,
    button_mute: !isTablet,
    charging_wireless: !isTablet,
  };
  const hardware = findAppleModel(modelId)?.hardware;
  if (hardware === undefined) return productLineComponents;

  // No model with Camera Control has a ring switch.
  const hasRingSwitch = !isTablet && hardware.button_camera !== true;
  return {
    ...productLineComponents,
    ...COMMON_APPLE_COMPONENTS,
    ...hardware,
    proximity: !isTablet,
    button_mute: hasRingSwitch || hardware.action_button === true,
  };
}

export async function readKnownComponents(device: DeviceService): Promise<KnownComponents> {
  if (device.info.platform === 'ios') return listAppleComponents(device.info);

  const knownComponents: KnownComponents = { ...UNDECLARED_ANDROID_COMPONENTS };
  for (const feature of await device.listFeatures()) {
    const component = COMPONENTS_BY_ANDROID_FEATURE[feature];
    if (component !== undefined) knownComponents[component] = true;
  }
  for (const { pattern, component } of ANDROID_DEPTH_MODELS) {
    if (pattern.test(device.info.modelName)) knownComponents[component] = true;
  }
  return knownComponents;
}
