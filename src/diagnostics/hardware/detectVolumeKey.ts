import type { VolumeService } from '@/services/audio/audioServices';
import { observeUntil, raceWithTimeout, runInScope } from '@/utils/async';

export type VolumeKey = 'up' | 'down';

/** A press at either limit changes nothing, so the test starts from the middle. */
const MIDDLE_VOLUME = 0.5;

/** Below the finest volume step in use, 1/150. */
const MIN_VOLUME_CHANGE = 0.005;

/** Above the coarsest step, 1/7. A larger jump is another route's level, as after an unplugging. */
const MAX_VOLUME_CHANGE = 0.15;

const CHANGE_EVENT_TIMEOUT_MS = 500;

/** Sets the volume and consumes the resulting event, so that it is not taken for a key press. */
async function applyVolume(volume: VolumeService, level: number): Promise<void> {
  if (Math.abs((await volume.getVolume()) - level) < MIN_VOLUME_CHANGE) return;
  await runInScope(new AbortController().signal, async signal => {
    const changeEvent = observeUntil(volume.subscribeToVolume, signal, () => true);
    await volume.setVolume(level);
    await raceWithTimeout(changeEvent, CHANGE_EVENT_TIMEOUT_MS);
  });
}

async function observeKey(volume: VolumeService, key: VolumeKey, signal: AbortSignal) {
  let previousLevel = await volume.getVolume();
  let isFirstEvent = true;
  return observeUntil(volume.subscribeToVolume, signal, level => {
    const change = key === 'up' ? level - previousLevel : previousLevel - level;
    // A first press leaves the middle; only a late event from `applyVolume` approaches it.
    const approach = Math.abs(previousLevel - MIDDLE_VOLUME) - Math.abs(level - MIDDLE_VOLUME);
    const isProgrammatic = isFirstEvent && approach >= MIN_VOLUME_CHANGE;
    previousLevel = level;
    isFirstEvent = false;
    return change >= MIN_VOLUME_CHANGE && change <= MAX_VOLUME_CHANGE && !isProgrammatic;
  });
}

/** Resolves to whether `key` was pressed before `signal` aborted. Restores the volume. */
export async function detectVolumeKey(
  volume: VolumeService,
  key: VolumeKey,
  signal: AbortSignal
): Promise<boolean> {
  const originalLevel = await volume.getVolume();
  try {
    await applyVolume(volume, MIDDLE_VOLUME);
    return (await observeKey(volume, key, signal)) !== null;
  } finally {
    await applyVolume(volume, originalLevel);
  }
}
