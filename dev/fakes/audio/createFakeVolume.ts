import type { VolumeService } from '@/services/audio/audioServices';
import { createEmitter } from '@/utils/emitter';

import type { SimulatedPhone } from '../SimulatedPhone';

const VOLUME_STEP = 1 / 16;

export function createFakeVolume(phone: SimulatedPhone) {
  const state = { volume: 0.25 };
  const changes = createEmitter<number>();

  function changeVolume(volume: number): void {
    const clampedVolume = Math.min(1, Math.max(0, volume));
    if (clampedVolume === state.volume) return;
    state.volume = clampedVolume;
    changes.emit(clampedVolume);
  }
  phone.volumeKeyPresses.subscribe(key =>
    changeVolume(state.volume + (key === 'up' ? VOLUME_STEP : -VOLUME_STEP))
  );

  const service: VolumeService = {
    getVolume: () => Promise.resolve(state.volume),
    setVolume: volume => Promise.resolve(volume).then(changeVolume),
    subscribeToVolume: changes.subscribe,
  };
  return { service, state };
}
