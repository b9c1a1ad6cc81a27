import type { Subscribe, Unsubscribe } from '@/utils/emitter';

/** Link state only: no member contacts a server. */
export interface NetworkService {
  isOnline: () => Promise<boolean>;
  /** May repeat the current value, also at once on subscription. */
  subscribeToOnline: Subscribe<boolean>;
  /** True also while another connection is the default one. */
  isWifiJoined: () => Promise<boolean>;
}

export interface CellularStatus {
  /** Always `unknown` on iOS. */
  simState: 'ready' | 'absent' | 'locked' | 'unknown';
  isRegistered: boolean;
}

export interface CellularService {
  hasModem: () => Promise<boolean>;
  canPlaceCalls: () => Promise<boolean>;
  getStatus: () => Promise<CellularStatus>;
  /** Resolves to false when the dialer did not open, as when the user cancels on iOS. */
  openDialer: (phoneNumber: string) => Promise<boolean>;
}

export type BluetoothState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface BluetoothService {
  /** Reports the current state, then each change. Shows the iOS permission dialog if it is due. */
  subscribeToState: Subscribe<BluetoothState>;
  /** Scans while it has a listener. No name or address leaves the adapter. */
  subscribeToAdvertisements: Subscribe<void>;
}

export interface NfcService {
  isAvailable: () => Promise<boolean>;
  isEnabled: () => Promise<boolean>;
}

/** The quality of a position. The coordinates never leave the adapter. */
export interface LocationFix {
  timestampMs: number;
  horizontalAccuracyM: number | null;
  verticalAccuracyM: number | null;
  isMocked: boolean;
}

export interface SatelliteStatus {
  visibleCount: number;
  usedCount: number;
}

export interface LocationService {
  isEnabled: () => Promise<boolean>;
  /** False when the user granted approximate location only. */
  isPrecise: () => Promise<boolean>;
  /** Resolves once the receiver has started. The first fix may be a cached one. */
  watchFixes: (listener: (fix: LocationFix) => void) => Promise<Unsubscribe>;
  /** Silent on iOS. */
  subscribeToSatellites: Subscribe<SatelliteStatus>;
}

export interface ConnectivityServices {
  network: NetworkService;
  cellular: CellularService;
  bluetooth: BluetoothService;
  nfc: NfcService;
  location: LocationService;
}
