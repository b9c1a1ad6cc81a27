import {
  BUZZ_DURATION_MS,
  type VibrationPulse,
  type VibratorService,
} from '@/services/hardware/hardwareServices';
import { waitForDuration } from '@/utils/async';

import { blockOnSetting } from '../common/blockOnSetting';
import type { Step } from '../runner/step';

export const VIBRATION_PATTERN: readonly VibrationPulse[] = ['buzz', 'tap', 'tap', 'buzz'];

const PULSE_DURATIONS_MS = { buzz: BUZZ_DURATION_MS, tap: 120 };
const PAUSE_MS = 250;

export interface VibrationProgress {
  startedPulseCount: number;
  isVibrating: boolean;
}

async function playPattern(
  vibrator: VibratorService,
  reportProgress: (progress: VibrationProgress) => void,
  signal: AbortSignal
): Promise<void> {
  reportProgress({ startedPulseCount: 0, isVibrating: false });
  for (const [index, pulse] of VIBRATION_PATTERN.entries()) {
    await waitForDuration(PAUSE_MS, signal);
    if (signal.aborted) return;

    await vibrator.startPulse(pulse);
    reportProgress({ startedPulseCount: index + 1, isVibrating: true });
    await waitForDuration(PULSE_DURATIONS_MS[pulse], signal);
    vibrator.stopPulse();
    reportProgress({ startedPulseCount: index + 1, isVibrating: false });
  }
}

export const vibrationStep: Step<VibrationProgress, never> = {
  id: 'vibration',
  testKeys: ['vibration'],
  async runProcedure({ services, reportProgress }) {
    const { battery, device, vibrator } = services;
    const areHapticsAllowed = async () =>
      device.info.platform !== 'ios' || !(await battery.isLowPowerMode());
    if (!(await areHapticsAllowed())) {
      return {
        vibration: blockOnSetting(services, {
          reason: 'low_power_mode',
          page: 'main',
          isResolved: areHapticsAllowed,
        }),
      };
    }
    return {
      vibration: {
        status: 'inconclusive',
        runDemonstration: signal => playPattern(vibrator, reportProgress, signal),
      },
    };
  },
};
