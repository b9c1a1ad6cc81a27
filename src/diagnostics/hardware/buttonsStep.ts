import type { TestKey } from '@probewise/core';

import { observeUntil } from '@/utils/async';

import type { Step, StepContext } from '../runner/step';

import { watchPowerButton } from './watchPowerButton';
import { watchVolumeKeys, type VolumeKeyProgress } from './watchVolumeKeys';

export const BUTTON_TEST_KEYS = [
  'button_power',
  'button_volume_up',
  'button_volume_down',
  'button_mute',
  'button_camera',
] as const;

export type ButtonTestKey = (typeof BUTTON_TEST_KEYS)[number];

/** A change of the silent mode that is reported sooner happened before the test. */
const STALE_CHANGE_MS = 1500;

export function findFirstButton(testKeys: readonly TestKey[]): ButtonTestKey | undefined {
  return BUTTON_TEST_KEYS.find(testKey => testKeys.includes(testKey));
}

/** An Action button may be set to another action, so no change is not adverse. */
async function watchRingSwitch(context: StepContext): Promise<void> {
  const signal = context.getTestSignal('button_mute');
  const startTimeMs = Date.now();
  const isRecent = () => Date.now() - startTimeMs >= STALE_CHANGE_MS;
  context.reportProvisionalVerdict('button_mute', { status: 'question' });
  await observeUntil(context.services.subscribeToSilentModeChanges, signal, isRecent);
  if (!signal.aborted) context.reportVerdict('button_mute', { status: 'pass' });
}

/** Watches every button at once, so that a press counts in any order. */
export const buttonsStep: Step<VolumeKeyProgress> = {
  id: 'buttons',
  stage: 'buttons',
  isSequential: true,
  getInstruction(testKeys, _device, runTestKeys) {
    if (runTestKeys.includes('biometrics')) return 'unlockAndPressButtons';
    return (testKeys.length === 1 ? findFirstButton(testKeys) : undefined) ?? 'pressButtons';
  },
  async runProcedure(context) {
    const { testKeys } = context;
    // The system does not report this button to apps.
    context.reportVerdict('button_camera', { status: 'question' });
    await Promise.all([
      testKeys.includes('button_power') && watchPowerButton(context),
      testKeys.includes('button_mute') && watchRingSwitch(context),
      watchVolumeKeys(context),
    ]);
  },
};
