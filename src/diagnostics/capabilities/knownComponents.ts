import type { ComponentKey } from '@probewise/core';

import { findAppleModel } from '@/config/appleModels';
import type { DeviceService } from '@/services/device/deviceService';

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

/** Every iPhone and iPad in the model table has these. */
const COMMON_APPLE_COMPONENTS: KnownComponents = {
  accelerometer: true,
  biometrics: true,
  camera_front: true,
  camera_main: true,
  compass: true,
  gyroscope: true,
};

export async function readKnownComponents(device: DeviceService): Promise<KnownComponents> {
  const appleModel = findAppleModel(device.info.modelId);
  if (appleModel !== null) return { ...COMMON_APPLE_COMPONENTS, ...appleModel.hardware };

  const knownComponents: KnownComponents = {};
  for (const feature of await device.listFeatures()) {
    const component = COMPONENTS_BY_ANDROID_FEATURE[feature];
    if (component !== undefined) knownComponents[component] = true;
  }
  return knownComponents;
}
