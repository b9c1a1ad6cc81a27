import { COMPONENT_KEYS, type ComponentKey } from '@probewise/core';

import type { DeviceInfo } from '@/services/device/deviceService';

export interface DeviceSpec {
  description: string;
  info: DeviceInfo;
  /** What Android declares, without the `android.hardware.` prefix. */
  features: string[];
  totalStorageBytes: number;
  /** The components that the system does not list: never fitted, or removed. */
  absentComponents: ComponentKey[];
  /** The components that are listed but have their typical fault. */
  brokenComponents: ComponentKey[];
  /** One speaker at the bottom plays both channels. Otherwise the left one plays at the top. */
  hasMonoLoudspeaker?: boolean;
}

const COMMON_ANDROID_FEATURES = [
  'bluetooth_le',
  'camera',
  'camera.autofocus',
  'camera.flash',
  'camera.front',
  'fingerprint',
  'location.gps',
  'microphone',
  'nfc',
  'sensor.accelerometer',
  'sensor.compass',
  'sensor.gyroscope',
  'sensor.light',
  'sensor.proximity',
  'telephony',
  'touchscreen.multitouch',
  'touchscreen.multitouch.jazzhand',
  'wifi',
];

const IPHONE_PRO: DeviceSpec = {
  description: 'iPhone 15 Pro, healthy',
  info: {
    platform: 'ios',
    modelId: 'iPhone16,1',
    modelName: 'iPhone 15 Pro',
    osVersion: 'iOS 18.2',
    isTablet: false,
  },
  features: [],
  totalStorageBytes: 255.4e9,
  absentComponents: ['microphone_extra', 'headphones', 'button_camera', 'camera_extra'],
  brokenComponents: [],
};

export const DEVICE_SPECS = {
  'iphone-pro': IPHONE_PRO,
  'android-tof': {
    description: 'Galaxy S10 5G with depth cameras, healthy',
    info: {
      platform: 'android',
      modelId: null,
      modelName: 'Samsung SM-G977B',
      osVersion: 'Android 12',
      isTablet: false,
    },
    features: [...COMMON_ANDROID_FEATURES, 'sensor.barometer'],
    totalStorageBytes: 238.6e9,
    absentComponents: [
      'microphone_front',
      'microphone_extra',
      'button_mute',
      'button_camera',
      'camera_extra',
      'ultra_wideband',
    ],
    brokenComponents: [],
  },
  'android-budget': {
    description: 'Budget Android phone, healthy',
    info: {
      platform: 'android',
      modelId: null,
      modelName: 'Motorola moto g24',
      osVersion: 'Android 14',
      isTablet: false,
    },
    features: COMMON_ANDROID_FEATURES,
    totalStorageBytes: 112.3e9,
    hasMonoLoudspeaker: true,
    absentComponents: [
      'microphone_front',
      'microphone_back',
      'microphone_extra',
      'button_mute',
      'button_camera',
      'camera_ultrawide',
      'camera_telephoto',
      'depth_sensor',
      'face_mapping',
      'barometer',
      'ultra_wideband',
      'charging_wireless',
    ],
    brokenComponents: [],
  },
  'tablet-wifi': {
    description: 'iPad Air without cellular, healthy',
    info: {
      platform: 'ios',
      modelId: 'iPad13,16',
      modelName: 'iPad Air (5th generation)',
      osVersion: 'iPadOS 18.2',
      isTablet: true,
    },
    features: [],
    totalStorageBytes: 63.9e9,
    absentComponents: [
      'earpiece',
      'microphone_bottom',
      'microphone_extra',
      'headphones',
      'button_mute',
      'button_camera',
      'camera_ultrawide',
      'camera_telephoto',
      'camera_extra',
      'flash',
      'vibration',
      'depth_sensor',
      'face_mapping',
      'proximity',
      'ultra_wideband',
      'cellular',
      'calling',
      'gps',
      'nfc',
      'charging_wireless',
    ],
    brokenComponents: [],
  },
  'iphone-damaged': {
    ...IPHONE_PRO,
    description: 'iPhone 15 Pro with three faults',
    absentComponents: [...IPHONE_PRO.absentComponents, 'camera_telephoto'],
    brokenComponents: ['depth_sensor', 'microphone_back'],
  },
} satisfies Record<string, DeviceSpec>;

export type DeviceId = keyof typeof DEVICE_SPECS;
export const DEVICE_IDS = Object.keys(DEVICE_SPECS) as DeviceId[];

/** For each platform, a device with the components that no listed device of that platform has. */
export const FULLY_EQUIPPED_SPECS: DeviceSpec[] = [
  {
    ...IPHONE_PRO,
    info: { ...IPHONE_PRO.info, modelId: 'iPhone17,1', modelName: 'iPhone 16 Pro' },
    absentComponents: ['headphones', 'camera_extra'],
  },
  { ...DEVICE_SPECS['android-tof'], absentComponents: ['button_mute', 'button_camera'] },
];

export function listComponents(spec: DeviceSpec): ComponentKey[] {
  return COMPONENT_KEYS.filter(component => !spec.absentComponents.includes(component));
}
