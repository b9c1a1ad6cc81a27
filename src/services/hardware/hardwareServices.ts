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

export interface BatteryService {
  /** 0 to 1. Null when the system does not report it. */
  getLevel: () => Promise<number | null>;
}

export interface HardwareServices {
  disk: DiskService;
  battery: BatteryService;
}
