import { getTestDefinition } from '@probewise/core';

import { buttonsStep, getActiveButton } from '@/diagnostics/hardware/buttonsStep';
import { createEmitter } from '@/utils/emitter';

import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

import { performActivity } from './performActivity';

export function createFakeButtons(phone: SimulatedPhone) {
  /** iOS reports a lock only with a passcode. */
  const state = { hasPasscode: true };
  const screenLocks = createEmitter();

  const userScript = defineUserScript(buttonsStep, {
    async performStep({ testKeys, waitFor }) {
      const button = getActiveButton(testKeys);
      await performActivity(phone, 'Pressing the button', waitFor(USER_DURATIONS_MS.tap));
      if (!phone.isWorking(getTestDefinition(button).component)) return;
      if (button === 'button_volume_up') phone.volumeKeyPresses.emit('up');
      if (button === 'button_volume_down') phone.volumeKeyPresses.emit('down');
      if (button !== 'button_power') return;

      phone.setForeground(false);
      if (state.hasPasscode || phone.spec.info.platform === 'android') screenLocks.emit();
      await performActivity(
        phone,
        'Unlocking the screen',
        waitFor(USER_DURATIONS_MS.gesture)
      ).finally(() => phone.setForeground(true));
    },
    async judgePrompt(testKey, { waitFor }) {
      await performActivity(phone, 'Pressing the button', waitFor(USER_DURATIONS_MS.tap));
      return phone.isWorking(getTestDefinition(testKey).component);
    },
  });

  return { subscribeToScreenLock: screenLocks.subscribe, userScript, state };
}
