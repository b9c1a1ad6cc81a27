import * as Device from 'expo-device';
import { Platform } from 'react-native';

import type { DeviceService } from './deviceService';

/** `Build.MODEL` is often a bare code, such as `SM-G977B`, so the manufacturer goes first. */
function formatAndroidModel(manufacturer: string, model: string): string {
  if (model.toLowerCase().startsWith(manufacturer.toLowerCase())) return model;
  return `${manufacturer.charAt(0).toUpperCase()}${manufacturer.slice(1)} ${model}`;
}

export function createDeviceService(): DeviceService {
  const isIos = Platform.OS === 'ios';
  const isTablet = Device.deviceType === Device.DeviceType.TABLET;
  const appleSystemName = isTablet ? 'iPadOS' : 'iOS';
  const systemName = isIos ? appleSystemName : 'Android';
  const model = Device.modelName ?? systemName;
  return {
    info: {
      platform: isIos ? 'ios' : 'android',
      modelId: Device.modelId as string | null,
      modelName: isIos ? model : formatAndroidModel(Device.manufacturer ?? '', model),
      osVersion: `${systemName} ${Device.osVersion ?? ''}`.trim(),
      isTablet,
    },
    listFeatures: Device.getPlatformFeaturesAsync,
  };
}
