import type { TestKey } from '@probewise/core';

import { quickChecksStep } from '@/diagnostics/quickChecksStep';

import { defineUserScript, type UserScript } from '../../user/userScript';

/** The user records a radio as faulty if it stays off although they have switched it on. */
export function createRadioScript(testKey: TestKey, isSwitchedOn: () => boolean): UserScript {
  return defineUserScript(quickChecksStep, {
    testKeys: [testKey],
    answerPrompt: () => (isSwitchedOn() ? 'fail' : 'skip'),
  });
}
