import type { VolumeService } from '@/services/audio/audioServices';
import { createEmitter } from '@/utils/emitter';

import type { SimulatedPhone } from '../SimulatedPhone';

const VOLUME_STEP = 1 / 16;
const KEY_REPEAT_INTERVAL_MS = 100;

export function createFakeVolume(phone: SimulatedPhone) {
  const state = { volume: 0.25, stuckKey: null as 'up' | 'down' | null };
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
    subscribeToVolume: phone.trackSubscriptions('Watching the volume', listener => {
      const unsubscribe = changes.subscribe(listener);
      const timer = setInterval(() => {
        if (state.stuckKey !== null) phone.volumeKeyPresses.emit(state.stuckKey);
      }, KEY_REPEAT_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }),
  };
  return { service, state };
}
