import type { Subscribe } from '@/utils/emitter';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface Lifecycle {
  isForeground: () => boolean;
  subscribeToForeground: Subscribe<boolean>;
}

export interface SystemServices {
  appVersion: string;
  keyValueStorage: KeyValueStorage;
  lifecycle: Lifecycle;
  createUuid: () => string;
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
  openSettings: () => Promise<void>;
  restartApp: () => Promise<void>;
  playSelectionHaptic: () => Promise<void>;
}
