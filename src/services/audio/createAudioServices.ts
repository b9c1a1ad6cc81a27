import { audioLoopbackAdapter } from './audioLoopbackAdapter';
import { audioPlayerAdapter } from './audioPlayerAdapter';
import type { AudioServices } from './audioServices';
import { callVolumeAdapter, volumeAdapter } from './volumeAdapter';

export function createAudioServices(): AudioServices {
  return {
    volume: volumeAdapter,
    callVolume: callVolumeAdapter,
    audioLoopback: audioLoopbackAdapter,
    audioPlayer: audioPlayerAdapter,
  };
}
