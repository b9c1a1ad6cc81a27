export interface PhoneConnection {
  /** Ends or throws on disconnection, and after `closeConnection`. */
  chunks: AsyncIterable<Uint8Array>;
  writeBytes: (bytes: Uint8Array<ArrayBuffer>) => Promise<unknown>;
  /** Never rejects, and may be called more than once. */
  closeConnection: () => Promise<void>;
  /** True when the app can restart without the connection showing it. */
  needsRepeatedHello: boolean;
}

export interface PhonePort {
  /** Stays the same while the phone is plugged in. */
  name: string;
  /** Resolves to null when the phone is not ready yet; the next poll retries. */
  openConnection: () => Promise<PhoneConnection | null>;
}

export interface Transport {
  name: string;
  /** Rejects while the transport is unavailable. */
  listPorts: () => Promise<PhonePort[]>;
}
