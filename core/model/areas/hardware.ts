import type { ReasonEvidence } from './evidence';

export const VIBRATION_LIMITS = {
  /** The weakest pulse over the noisiest pause, in amplitude. */
  minShakeRatio: 1.5,
} as const;

export const HARDWARE_REASONS = {
  storage_full: 'neutral',
  storage_corrupt: 'adverse',
  battery_unreadable: 'adverse',
  battery_faulty: 'adverse',
  battery_temperature: 'neutral',
  charge_state_unknown: 'adverse',
  low_power_mode: 'neutral',
  vibration_not_detected: 'adverse',
  no_key_event: 'adverse',
  key_stuck: 'adverse',
} as const satisfies ReasonEvidence;

/** `paused` is connected to power without charging, as under a charge limit. */
export type ChargeState = 'unknown' | 'unplugged' | 'charging' | 'full' | 'paused';
export type PowerSource = 'cable' | 'wireless' | 'other';
export type BatteryHealth = 'good' | 'overheated' | 'cold' | 'dead' | 'overvoltage' | 'failed';

export interface HardwareMeasurements {
  advertisedGb: number;
  usableGb: number;
  freeGb: number;
  isFileIntact: boolean;
  batteryPercent: number;
  batteryHealth: BatteryHealth;
  batteryCycleCount: number;
  chargeState: ChargeState;
  powerSource: PowerSource;
  /** The change of acceleration between samples: in the weakest pulse, and in the noisiest pause. */
  motorOnShakeG: number;
  motorOffShakeG: number;
}
