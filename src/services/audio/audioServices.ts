import type { Subscribe } from '@/utils/emitter';

/** The media volume, from 0 to 1. */
export interface VolumeService {
  getVolume: () => Promise<number>;
  setVolume: (volume: number) => Promise<void>;
  /** Reports levels, not keys: `setVolume` also emits, and a press at the limit does not. */
  subscribeToVolume: Subscribe<number>;
}

export interface AudioServices {
  volume: VolumeService;
}
