import type { DeviceService } from '@/services/device/deviceService';
import { observeUntil } from '@/utils/async';

import type { Step } from '../runner/step';

import type { TouchPoint } from './touchGridStep';

export interface MultitouchProgress {
  points: readonly TouchPoint[];
  peakTouchCount: number;
  requiredTouchCount: number;
}

export type MultitouchInput =
  { type: 'touches'; points: readonly TouchPoint[] } | { type: 'cancel' };

/** Five, or the most that an Android device declares. */
async function readRequiredTouchCount(device: DeviceService): Promise<number> {
  if (device.info.platform === 'ios') return 5;
  const features = await device.listFeatures();
  if (features.includes('android.hardware.touchscreen.multitouch.jazzhand')) return 5;
  return features.includes('android.hardware.touchscreen.multitouch') ? 2 : 1;
}

export const multitouchStep: Step<MultitouchProgress, MultitouchInput> = {
  id: 'multitouch',
  testKeys: ['multitouch'],
  async runProcedure({ services, signal, reportProgress, subscribeToInput }) {
    const requiredTouchCount = await readRequiredTouchCount(services.device);
    let points: readonly TouchPoint[] = [];
    let peakTouchCount = 0;
    reportProgress({ points, peakTouchCount, requiredTouchCount });

    const lastInput = await observeUntil(subscribeToInput, signal, input => {
      // One cancelled finger is an edge swipe or a dialog; several are a system gesture.
      const isSystemGesture = input.type === 'cancel' && points.length > 1;
      points = input.type === 'touches' ? input.points : [];
      peakTouchCount = Math.max(peakTouchCount, points.length);
      reportProgress({ points, peakTouchCount, requiredTouchCount });
      return isSystemGesture || peakTouchCount >= requiredTouchCount;
    });

    const measured = { peakTouchCount, requiredTouchCount };
    if (lastInput === null) return { multitouch: { status: 'inconclusive', measured } };
    if (lastInput.type === 'touches') return { multitouch: { status: 'pass', measured } };
    const { openSettings } = services;
    return { multitouch: { status: 'blocked', reason: 'system_gesture', measured, openSettings } };
  },
};
