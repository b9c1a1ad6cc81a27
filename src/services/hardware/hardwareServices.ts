import type { BatteryHealth, ChargeState, PowerSource } from '@probewise/core';

import type { Subscribe } from '@/utils/emitter';

export interface DiskSpace {
  totalBytes: number;
  freeBytes: number;
}

export interface DiskService {
  /** Null when the system does not report it. */
  getSpace: () => DiskSpace | null;
  /** Writes `content` to a temporary file, reads the file back and deletes it. */
  writeAndReadBack: (content: string) => Promise<string>;
}

export interface PowerStatus {
  chargeState: ChargeState;
  /** Null on iOS, which does not tell. */
  source: PowerSource | 'none' | null;
}

/** A field is null where the system does not report it; on iOS both are. */
export interface BatteryCondition {
  health: BatteryHealth | null;
  cycleCount: number | null;
}

export interface BatteryService {
  /** 0 to 1. Null when the system does not report it. */
  getLevel: () => Promise<number | null>;
  getPowerStatus: () => Promise<PowerStatus>;
  getCondition: () => Promise<BatteryCondition>;
  isLowPowerMode: () => Promise<boolean>;
}

export interface VibratorService {
  isAvailable: () => Promise<boolean>;
  /** Runs the motor at full strength. Resolves once requested, whether or not the motor moves. */
  startPulse: (durationMs: number) => Promise<void>;
  stopPulse: () => Promise<void>;
}

export interface ScreenService {
  /** False in split screen and in a window. */
  isAppFullScreen: () => Promise<boolean>;
  /** False restores the user's own brightness. */
  setFullBrightness: (isEnabled: boolean) => Promise<void>;
}

export type SettingsPage =
  'wifi' | 'mobileNetwork' | 'bluetooth' | 'nfc' | 'location' | 'security' | 'main';

export interface HardwareServices {
  disk: DiskService;
  battery: BatteryService;
  vibrator: VibratorService;
  screen: ScreenService;
  /** Android can spend the first press on showing its slider, unless the app handles the keys. */
  setVolumeKeysIntercepted: (isIntercepted: boolean) => Promise<void>;
  /** iOS only. Within the first second, it can report a change from before the subscription. */
  subscribeToSilentModeChanges: Subscribe<void>;
  /** The screen went off (Android), or the device locked with a passcode set (iOS). */
  subscribeToScreenLock: Subscribe<void>;
  /** iOS lets an app open only its own page, whatever `page` is. */
  openSystemSettings: (page: SettingsPage) => Promise<void>;
}
