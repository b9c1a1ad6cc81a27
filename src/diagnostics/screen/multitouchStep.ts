import type { DeviceService } from '@/services/device/deviceService';
import { observeUntil } from '@/utils/async';

import type { Step } from '../runner/step';

import {
  judgeTouchTimeout,
  startClockAtFirstTouch,
  type TouchesInput,
  type TouchPoint,
} from './touches';

export interface MultitouchProgress {
  points: readonly TouchPoint[];
  peakTouchCount: number;
  requiredTouchCount: number;
}

export type MultitouchInput = TouchesInput | { type: 'cancel' };

/** Five, or the most that an Android device declares. */
async function readRequiredTouchCount(device: DeviceService): Promise<number> {
  if (device.info.platform === 'ios') return 5;
  const features = await device.listFeatures();
  if (features.includes('android.hardware.touchscreen.multitouch.jazzhand')) return 5;
  return features.includes('android.hardware.touchscreen.multitouch') ? 2 : 1;
}

export const multitouchStep: Step<MultitouchProgress, MultitouchInput> = {
  id: 'multitouch',
  stage: 'screen',
  getInstruction: () => 'restFingers',
  async runProcedure(context) {
    const { services, signal, reportVerdict } = context;
    const requiredTouchCount = await readRequiredTouchCount(services.device);
    let measured = { peakTouchCount: 0, requiredTouchCount };
    // React Native reports an empty list before a cancellation, so this keeps the last count above 0.
    let lastTouchCount = 0;

    const handleTouches = (points: readonly TouchPoint[]) => {
      if (points.length > 0) lastTouchCount = points.length;
      measured = { ...measured, peakTouchCount: Math.max(measured.peakTouchCount, points.length) };
      const fraction = measured.peakTouchCount / requiredTouchCount;
      context.reportProgress({ points, ...measured });
      context.reportProvisionalVerdict('multitouch', judgeTouchTimeout(fraction, measured));
      if (fraction >= 1) reportVerdict('multitouch', { status: 'pass', measured });
    };

    handleTouches([]);
    startClockAtFirstTouch(context);
    const cancellation = await observeUntil(context.subscribeToInput, signal, input => {
      if (input.type === 'touches') handleTouches(input.points);
      // One cancelled finger is an edge swipe or a dialog; several are a system gesture.
      return input.type === 'cancel' && lastTouchCount > 1;
    });
    if (cancellation === null) return;
    reportVerdict('multitouch', {
      status: 'blocked',
      reason: 'system_gesture',
      measured,
      openSettings: () => services.openSystemSettings('main'),
    });
  },
};
