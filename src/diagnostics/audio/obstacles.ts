import type { TestKey } from '@probewise/core';

import type { Speaker } from '@/services/audio/audioServices';
import type { Services } from '@/services/services';

import { waitForPrecondition } from '../common/waitForPrecondition';
import type { StepContext } from '../runner/step';
import type { BlockedPrompt, SuspectPrompt } from '../runner/verdict';

import type { RecordingProblem } from './recording';

type Obstacle = BlockedPrompt | SuspectPrompt;

const ACCESSORY_PROMPT: Obstacle = { status: 'blocked', reason: 'audio_accessory_connected' };

export function isSpeakerTest(testKey: TestKey): testKey is Speaker {
  return testKey === 'loudspeaker' || testKey === 'earpiece';
}

export function addSettingsButton(services: Services, obstacle: Obstacle): Obstacle {
  return { ...obstacle, openSettings: () => services.openSystemSettings('main') };
}

export function createProblemPrompt(
  services: Services,
  testKey: TestKey,
  reason: RecordingProblem
): Obstacle {
  // A faulty audio chip refuses every recording, as a call does for a while.
  if (reason === 'interrupted' && !isSpeakerTest(testKey)) {
    return { status: 'suspect', reason, faultReason: 'recorder_refused' };
  }
  const prompt: Obstacle = { status: 'blocked', reason };
  return reason === 'microphone_muted' ? addSettingsButton(services, prompt) : prompt;
}

/** `wiredPrompt` applies while a wired accessory is listed. */
async function findObstacle(services: Services, wiredPrompt: Obstacle): Promise<Obstacle | null> {
  const accessories = await services.audioLoopback.listAccessories();
  if (accessories.length === 0) return null;
  return accessories.includes('wired') ? wiredPrompt : ACCESSORY_PROMPT;
}

/**
 * Resolves when no accessory is connected, or when the attempt ends. A wired accessory that is
 * listed without being there is a fault, recorded only against the speakers.
 */
export async function waitForBuiltInAudio(context: StepContext): Promise<void> {
  const waitForTests = (testKeys: readonly TestKey[], wiredPrompt: Obstacle) =>
    waitForPrecondition(context, () => findObstacle(context.services, wiredPrompt), testKeys);
  const reason = 'wired_accessory_listed';
  const speakerKeys = context.testKeys.filter(isSpeakerTest);
  await Promise.all([
    waitForTests(speakerKeys, { status: 'suspect', reason, faultReason: 'headphone_mode_stuck' }),
    waitForTests(
      context.testKeys.filter(testKey => !isSpeakerTest(testKey)),
      speakerKeys.length > 0 ? { status: 'blocked', reason, dependsOnUser: true } : ACCESSORY_PROMPT
    ),
  ]);
}
