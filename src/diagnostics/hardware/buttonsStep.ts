import type { TestKey } from '@probewise/core';

import { findAppleModel } from '@/config/appleModels';
import type { DeviceInfo } from '@/services/device/deviceService';
import { observeUntil } from '@/utils/async';

import type { Step, StepContext } from '../runner/step';
import type { QuestionPrompt } from '../runner/verdict';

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

/** An Action button may be set to another action, so its lack of an event is not adverse. */
function createTimeoutQuestion(testKey: TestKey, { modelId }: DeviceInfo): QuestionPrompt {
  const canBeActionButton =
    testKey === 'button_mute' && findAppleModel(modelId)?.hardware.action_button !== false;
  return canBeActionButton
    ? { status: 'question' }
    : { status: 'question', reason: 'no_key_event', dependsOnUser: true };
}

async function watchRingSwitch(context: StepContext): Promise<void> {
  const signal = context.getTestSignal('button_mute');
  const startTimeMs = Date.now();
  const isRecent = () => Date.now() - startTimeMs >= STALE_CHANGE_MS;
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
    const { testKeys, services } = context;
    for (const testKey of testKeys) {
      context.reportProvisionalVerdict(
        testKey,
        createTimeoutQuestion(testKey, services.device.info)
      );
    }
    // The system does not report this button to apps.
    context.reportVerdict('button_camera', { status: 'question' });
    await Promise.all([
      testKeys.includes('button_power') && watchPowerButton(context),
      testKeys.includes('button_mute') && watchRingSwitch(context),
      watchVolumeKeys(context),
    ]);
  },
};
