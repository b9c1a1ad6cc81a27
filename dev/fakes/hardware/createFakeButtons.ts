import { getTestDefinition, type TestKey } from '@probewise/core';

import { buttonsStep } from '@/diagnostics/hardware/buttonsStep';
import { createEmitter } from '@/utils/emitter';

import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

import { performActivity } from './performActivity';

/** The library polls the silent mode twice a second, and an audible probe sound takes as long again. */
const SILENT_MODE_LATENCY_MS = 750;

export function createFakeButtons(phone: SimulatedPhone) {
  const state = {
    /** iOS reports a lock only with a passcode. */
    hasPasscode: true,
    /** False for an Action button that is set to another action. */
    doesButtonSilence: true,
  };
  const screenLocks = createEmitter();
  const silentModeChanges = createEmitter();

  /** Resolves to whether the device visibly reacted. */
  async function pressButton(button: TestKey, waitFor: (durationMs: number) => Promise<void>) {
    await performActivity(phone, 'Pressing a button', waitFor(USER_DURATIONS_MS.tap));
    if (!phone.isWorking(getTestDefinition(button).component)) return false;
    if (button === 'button_volume_up') phone.volumeKeyPresses.emit('up');
    if (button === 'button_volume_down') phone.volumeKeyPresses.emit('down');
    if (button === 'button_mute' && state.doesButtonSilence) {
      setTimeout(silentModeChanges.emit, SILENT_MODE_LATENCY_MS);
    }
    if (button === 'button_power') {
      phone.setForeground(false);
      if (state.hasPasscode || phone.spec.info.platform === 'android') screenLocks.emit();
      await performActivity(
        phone,
        'Unlocking the screen',
        waitFor(USER_DURATIONS_MS.gesture)
      ).finally(() => phone.setForeground(true));
    }
    return true;
  }

  const userScript = defineUserScript(buttonsStep, {
    async performStep({ pendingKeys, waitFor }) {
      for (const button of pendingKeys) await pressButton(button, waitFor);
    },
    async answerPrompt({ status }, { testKeys: [button], waitFor }) {
      const hasReacted =
        status === 'question' && button !== undefined && (await pressButton(button, waitFor));
      return hasReacted ? 'pass' : 'fail';
    },
  });

  const services = {
    subscribeToScreenLock: phone.trackSubscriptions(
      'Watching the power button',
      screenLocks.subscribe
    ),
    subscribeToSilentModeChanges: phone.trackSubscriptions(
      'Watching the silent mode',
      silentModeChanges.subscribe
    ),
    setVolumeKeysIntercepted: phone.createActivitySwitch('Handling the volume keys'),
  };
  return { services, userScript, state };
}
