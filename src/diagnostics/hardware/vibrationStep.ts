import {
  BUZZ_DURATION_MS,
  type VibrationPulse,
  type VibratorService,
} from '@/services/hardware/hardwareServices';
import { waitForDuration } from '@/utils/async';

import { waitForPrecondition } from '../common/waitForPrecondition';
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

export const vibrationStep: Step<VibrationProgress> = {
  id: 'vibration',
  stage: 'still',
  getInstruction: () => 'keepStill',
  async runProcedure(context) {
    const { battery, device, vibrator, openSystemSettings } = context.services;
    await waitForPrecondition(context, async () =>
      device.info.platform === 'ios' && (await battery.isLowPowerMode())
        ? {
            status: 'blocked',
            reason: 'low_power_mode',
            openSettings: () => openSystemSettings('main'),
          }
        : null
    );
    context.reportVerdict('vibration', {
      status: 'question',
      playStimulus: signal => playPattern(vibrator, context.reportProgress, signal),
    });
  },
};
