import type { AudioServices } from './audioServices';
import { volumeAdapter } from './volumeAdapter';

export function createAudioServices(): AudioServices {
  return { volume: volumeAdapter };
}
