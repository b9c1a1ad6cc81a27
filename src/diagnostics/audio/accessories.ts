import type { AudioAccessory, AudioLoopbackService } from '@/services/audio/audioServices';
import { observeUntil, runInScope } from '@/utils/async';

export async function hasAccessory(loopback: AudioLoopbackService): Promise<boolean> {
  return (await loopback.listAccessories()).length > 0;
}

/** Resolves to true once the accessories satisfy `isExpected`, or to false when `signal` aborts. */
export function waitForAccessories(
  loopback: AudioLoopbackService,
  signal: AbortSignal,
  isExpected: (accessories: AudioAccessory[]) => boolean
): Promise<boolean> {
  return runInScope(signal, async scopeSignal => {
    const change = observeUntil(loopback.subscribeToAccessories, scopeSignal, isExpected);
    if (!isExpected(await loopback.listAccessories())) await change;
    return !signal.aborted;
  });
}
