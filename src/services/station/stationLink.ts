import type { Payload } from '@probewise/core';

import type { Subscribe, Unsubscribe } from '@/utils/emitter';

export type Station = { isCompatible: true; shopName: string } | { isCompatible: false };

export type StationSendResult =
  'sent' | 'station_disconnected' | 'station_timeout' | 'station_error';

export interface StationLink {
  isConnected: () => boolean;
  /** The station that has said hello. A charger or an ordinary computer never does. */
  getStation: () => Station | null;
  /** An iPhone accepts a station only until every such request has been released. */
  requestListening: () => Unsubscribe;
  onAttach: Subscribe<Station>;
  onDetach: Subscribe<void>;
  /** Resolves to `sent` only on the station's acknowledgement. */
  send: (payload: Payload) => Promise<StationSendResult>;
}

/** The cable, as raw bytes. */
export interface ByteStream {
  requestListening: () => Unsubscribe;
  subscribeToData: Subscribe<Uint8Array>;
  subscribeToClose: Subscribe<void>;
  writeBytes: (bytes: Uint8Array) => Promise<void>;
  /** Drops the current connection. A station that is still plugged in connects again. */
  dropConnection: () => void;
}
