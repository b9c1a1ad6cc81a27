import type { TestKey } from '@probewise/core';

import type { VolumeService } from '@/services/audio/audioServices';
import { observeUntil, raceWithTimeout, runInScope, waitForDuration } from '@/utils/async';

import type { StepContext } from '../runner/step';

const VOLUME_TEST_KEYS = ['button_volume_up', 'button_volume_down'] as const;

/** A press at either limit changes nothing, so the level returns to the middle beyond this offset. */
const MIDDLE_VOLUME = 0.5;
const MAX_VOLUME_OFFSET = 0.3;

/** Below the finest volume step in use, 1/150. */
const MIN_VOLUME_CHANGE = 0.005;

/** Above the coarsest step, 1/7. A larger jump is a return to the middle, or another route's level. */
const MAX_VOLUME_CHANGE = 0.15;

/** Longer than the delay before a held key repeats. */
const RELEASE_MS = 700;

/** Longer than a person holds a key that they were asked to press. */
const STUCK_MS = 3000;

const POLL_INTERVAL_MS = 100;
const CHANGE_EVENT_TIMEOUT_MS = 500;

export interface VolumeKeyProgress {
  /** The keys that have sent an event. Each passes once its events have stopped. */
  pressedKeys: readonly TestKey[];
}

type Context = StepContext<VolumeKeyProgress>;

/** Sets the volume and consumes the resulting event, so that it is not taken for a key press. */
async function applyVolume(volume: VolumeService, level: number): Promise<void> {
  if (Math.abs((await volume.getVolume()) - level) < MIN_VOLUME_CHANGE) return;
  await runInScope(new AbortController().signal, async signal => {
    const changeEvent = observeUntil(volume.subscribeToVolume, signal, () => true);
    await volume.setVolume(level);
    await raceWithTimeout(changeEvent, CHANGE_EVENT_TIMEOUT_MS);
  });
}

async function judgeKeyEvents(context: Context, testKeys: readonly TestKey[]): Promise<void> {
  const { services, signal, reportVerdict } = context;
  const eventTimes = new Map<TestKey, { firstMs: number; lastMs: number }>();
  let level = await services.volume.getVolume();

  const unsubscribeFromVolume = services.volume.subscribeToVolume(nextLevel => {
    const change = Math.abs(nextLevel - level);
    const testKey = nextLevel > level ? 'button_volume_up' : 'button_volume_down';
    // A first press leaves the middle; only a late event from `applyVolume` approaches it.
    const approach = Math.abs(level - MIDDLE_VOLUME) - Math.abs(nextLevel - MIDDLE_VOLUME);
    const isProgrammatic = eventTimes.size === 0 && approach >= MIN_VOLUME_CHANGE;
    level = nextLevel;
    if (change < MIN_VOLUME_CHANGE || change > MAX_VOLUME_CHANGE || isProgrammatic) return;
    eventTimes.set(testKey, {
      firstMs: Date.now(),
      ...eventTimes.get(testKey),
      lastMs: Date.now(),
    });
    context.reportProgress({ pressedKeys: [...eventTimes.keys()] });
  });
  // Behind the lock screen the events of a stuck key stop too, so earlier events are discarded.
  const unsubscribeFromForeground = services.lifecycle.subscribeToForeground(() => {
    eventTimes.clear();
    context.reportProgress({ pressedKeys: [] });
  });

  try {
    while (testKeys.some(testKey => !context.getTestSignal(testKey).aborted)) {
      if (Math.abs(level - MIDDLE_VOLUME) > MAX_VOLUME_OFFSET) {
        await services.volume.setVolume(MIDDLE_VOLUME);
      }
      for (const [testKey, { firstMs, lastMs }] of eventTimes) {
        if (Date.now() - lastMs >= RELEASE_MS) reportVerdict(testKey, { status: 'pass' });
        else if (lastMs - firstMs >= STUCK_MS) {
          reportVerdict(testKey, { status: 'suspect', reason: 'key_stuck', isLive: true });
        }
      }
      await waitForDuration(POLL_INTERVAL_MS, signal);
    }
  } finally {
    unsubscribeFromVolume();
    unsubscribeFromForeground();
  }
}

/** Passes each volume key whose events arrive and then stop. Restores the volume. */
export async function watchVolumeKeys(context: Context): Promise<void> {
  const { volume, setVolumeKeysIntercepted } = context.services;
  const testKeys = VOLUME_TEST_KEYS.filter(testKey => context.testKeys.includes(testKey));
  if (testKeys.length === 0) return;

  const originalLevel = await volume.getVolume();
  try {
    await setVolumeKeysIntercepted(true);
    await applyVolume(volume, MIDDLE_VOLUME);
    await judgeKeyEvents(context, testKeys);
  } finally {
    await Promise.all([setVolumeKeysIntercepted(false), applyVolume(volume, originalLevel)]);
  }
}
