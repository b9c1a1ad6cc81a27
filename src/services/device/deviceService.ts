export interface DeviceInfo {
  platform: 'ios' | 'android';
  /** Apple's model identifier, such as `iPhone16,1`. Null on Android. */
  modelId: string | null;
  modelName: string;
  /** With the system's name, such as `iOS 18.2`. */
  osVersion: string;
  isTablet: boolean;
}

export interface DeviceService {
  info: DeviceInfo;
  /** The features that Android declares, such as `android.hardware.nfc`. Empty on iOS. */
  listFeatures: () => Promise<string[]>;
}
