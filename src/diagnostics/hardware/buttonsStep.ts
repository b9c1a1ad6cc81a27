import type { TestKey } from '@probewise/core';

import type { Services } from '@/services/services';

import type { Step } from '../runner/step';
import type { Verdicts } from '../runner/verdict';

import { detectScreenLock } from './detectScreenLock';
import { detectVolumeKey } from './detectVolumeKey';

export const BUTTON_TEST_KEYS = [
  'button_volume_up',
  'button_volume_down',
  'button_power',
  'button_mute',
  'button_camera',
] as const;

export type ButtonTestKey = (typeof BUTTON_TEST_KEYS)[number];

/** The step is sequential, so `testKeys` holds one button. */
export function getActiveButton(testKeys: readonly TestKey[]): ButtonTestKey {
  const button = BUTTON_TEST_KEYS.find(testKey => testKeys.includes(testKey));
  if (button === undefined) throw new RangeError(`testKeys [${testKeys.join()}] has no button`);
  return button;
}

async function detectPress(button: ButtonTestKey, services: Services, signal: AbortSignal) {
  switch (button) {
    case 'button_volume_up':
      return detectVolumeKey(services.volume, 'up', signal);
    case 'button_volume_down':
      return detectVolumeKey(services.volume, 'down', signal);
    case 'button_power':
      return detectScreenLock(services, signal);
    // The system reports neither of these to apps, so their prompt opens at once.
    case 'button_mute':
    case 'button_camera':
      return false;
  }
}

export const buttonsStep: Step<never, never> = {
  id: 'buttons',
  testKeys: BUTTON_TEST_KEYS,
  isSequential: true,
  async runProcedure({ services, testKeys, signal }): Promise<Verdicts> {
    const button = getActiveButton(testKeys);
    const isPressed = await detectPress(button, services, signal);
    return { [button]: { status: isPressed ? 'pass' : 'inconclusive' } };
  },
};
