import type { Vector } from '@/services/sensors/sensorsServices';
import { waitForDuration } from '@/utils/async';

import { waitForPrecondition } from '../common/waitForPrecondition';
import type { Step, StepContext } from '../runner/step';
import { computeMagnitude } from '../sensors/vector';

import { detectVibration, type Slot, type VibrationDetection } from './detectVibration';

/** Each pulse follows a pause, in slots. No steady rhythm, such as footsteps, gives this sequence. */
export const VIBRATION_PATTERN = [
  { pauseSlotCount: 1, pulseSlotCount: 1 },
  { pauseSlotCount: 1, pulseSlotCount: 2 },
  { pauseSlotCount: 2, pulseSlotCount: 1 },
] as const;

/** A linear motor starts and stops within the short slot; a rotating one may need the long slot. */
const SHORT_SLOT_MS = 140;
const LONG_SLOT_MS = 300;

/** The fraction of each slot that is left out while the motor starts or stops. */
const SETTLING_FRACTION = 0.4;

export interface VibrationProgress {
  startedPulseCount: number;
  isVibrating: boolean;
}

type Context = StepContext<VibrationProgress>;

/** `runSlot` takes the duration of one slot. */
async function playPattern(
  { services: { vibrator }, reportProgress }: Context,
  signal: AbortSignal,
  slotMs: number,
  runSlot: (isMotorOn: boolean) => Promise<void> = () => waitForDuration(slotMs, signal)
): Promise<void> {
  reportProgress({ startedPulseCount: 0, isVibrating: false });
  for (const [index, { pauseSlotCount, pulseSlotCount }] of VIBRATION_PATTERN.entries()) {
    for (let count = 0; count < pauseSlotCount; count += 1) await runSlot(false);
    if (signal.aborted) return;

    await vibrator.startPulse(pulseSlotCount * slotMs);
    reportProgress({ startedPulseCount: index + 1, isVibrating: true });
    for (let count = 0; count < pulseSlotCount; count += 1) await runSlot(true);
    await vibrator.stopPulse();
    reportProgress({ startedPulseCount: index + 1, isVibrating: false });
  }
}

async function measurePattern(context: Context, slotMs: number): Promise<VibrationDetection> {
  const { services, signal } = context;
  const slots: Slot[] = [];
  const samples: Vector[] = [];
  const unsubscribe = services.accelerometer.subscribeToReadings(sample => {
    if (Number.isFinite(computeMagnitude(sample))) samples.push(sample);
  });
  await playPattern(context, signal, slotMs, async isMotorOn => {
    samples.length = 0;
    await waitForDuration(slotMs, signal);
    slots.push({
      isMotorOn,
      samples: samples.slice(Math.floor(SETTLING_FRACTION * samples.length)),
    });
  }).finally(unsubscribe);
  return detectVibration(slots);
}

export const vibrationStep: Step<VibrationProgress> = {
  id: 'vibration',
  stage: 'still',
  getInstruction: () => 'keepStill',
  async runProcedure(context) {
    const { battery, device, openSystemSettings } = context.services;
    const isIos = device.info.platform === 'ios';
    await waitForPrecondition(context, async () =>
      isIos && (await battery.isLowPowerMode())
        ? {
            status: 'blocked',
            reason: 'low_power_mode',
            openSettings: () => openSystemSettings('main'),
          }
        : null
    );

    const first = await measurePattern(context, SHORT_SLOT_MS);
    const last = first.outcome === 'detected' ? first : await measurePattern(context, LONG_SLOT_MS);
    if (last.outcome === 'detected') {
      context.reportVerdict('vibration', { status: 'pass', measured: last.measured });
      return;
    }
    // A working iPhone motor can stay below the noise of the accelerometer.
    const isAdverse = !isIos && first.outcome === 'undetected' && last.outcome === 'undetected';
    context.reportVerdict('vibration', {
      status: 'question',
      ...(isAdverse && { reason: 'vibration_not_detected', measured: last.measured }),
      playStimulus: signal => playPattern(context, signal, LONG_SLOT_MS),
    });
  },
};
