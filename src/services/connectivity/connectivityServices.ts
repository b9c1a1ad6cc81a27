import type { Subscribe } from '@/utils/emitter';

/** Link state only: no member contacts a server. */
export interface NetworkService {
  isOnline: () => Promise<boolean>;
  /** May repeat the current value, also at once on subscription. */
  subscribeToOnline: Subscribe<boolean>;
  /** True also while another connection is the default one. */
  isWifiJoined: () => Promise<boolean>;
}

export interface ConnectivityServices {
  network: NetworkService;
}
