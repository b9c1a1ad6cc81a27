import type { AudioServices } from './audioServices';

export function createAudioServices(): AudioServices {
  return {};
}
