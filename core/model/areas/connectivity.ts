import type { ReasonEvidence } from './evidence';

export const GPS_LIMITS = {
  /** Satellites give 3 to 15 m. Wi-Fi positioning gives 30 m or worse, cell towers about 1 km. */
  maxHorizontalErrorM: 20,
  maxVerticalErrorM: 30,
  /** A position and the receiver's clock are four unknowns. */
  minSatelliteCount: 4,
} as const;

export const POWER_LIMITS = {
  holdSec: 3,
  /** Charge limits start at 80%, so a connected battery below this level must charge. */
  minChargeLimitPercent: 75,
} as const;

export const CONNECTIVITY_REASONS = {
  wifi_not_joined: 'neutral',
  sim_absent: 'neutral',
  sim_locked: 'neutral',
  cellular_no_service: 'neutral',
  sim_or_service_missing: 'neutral',
  call_unavailable: 'neutral',
  bluetooth_off: 'neutral',
  nfc_off: 'neutral',
  location_off: 'neutral',
  location_approximate: 'neutral',
  gps_no_fix: 'neutral',
  gps_mocked: 'neutral',
  charger_missing: 'neutral',
  charging_coil_unknown: 'neutral',
  advertisement_heard: 'neutral',
  bluetooth_not_started: 'neutral',
  pad_missing: 'neutral',
  cable_no_power: 'neutral',
  pad_no_power: 'neutral',
  power_status_unknown: 'neutral',
  power_intermittent: 'adverse',
  not_charging: 'adverse',
} as const satisfies ReasonEvidence;

export interface ConnectivityMeasurements {
  isWifiJoined: boolean;
  isCellularRegistered: boolean;
  simState: 'ready' | 'unknown';
  isRadioOn: boolean;
  gpsAccuracyM: number;
  visibleSatelliteCount: number;
  usedSatelliteCount: number;
  isAdvertisementHeard: boolean;
  powerDropCount: number;
}
