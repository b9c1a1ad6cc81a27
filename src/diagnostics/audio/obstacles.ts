import type { TestKey } from '@probewise/core';

import type { Speaker } from '@/services/audio/audioServices';
import type { Services } from '@/services/services';

import { waitForPrecondition } from '../common/waitForPrecondition';
import type { StepContext } from '../runner/step';
import type { BlockedPrompt, SuspectPrompt } from '../runner/verdict';

import type { RecordingProblem } from './recording';

type Obstacle = BlockedPrompt | SuspectPrompt;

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

/** A wired accessory that is listed without being there is a fault, recorded against the speakers. */
async function findObstacle(
  { services, testKeys }: StepContext,
  testKey: TestKey
): Promise<Obstacle | null> {
  const accessories = await services.audioLoopback.listAccessories();
  if (accessories.includes('wired')) {
    const reason = 'wired_accessory_listed';
    return isSpeakerTest(testKey) || testKey === testKeys[0]
      ? { status: 'suspect', reason, faultReason: 'headphone_mode_stuck' }
      : { status: 'blocked', reason };
  }
  if (accessories.length > 0)
    return createProblemPrompt(services, testKey, 'audio_accessory_connected');
  const isMuted = await services.audioLoopback.isMicrophoneMuted();
  return isMuted ? createProblemPrompt(services, testKey, 'microphone_muted') : null;
}

/** Resolves when no accessory is connected and the microphone is on, or when the attempt ends. */
export async function waitForBuiltInAudio(context: StepContext): Promise<void> {
  await Promise.all(
    context.testKeys.map(testKey =>
      waitForPrecondition(context, () => findObstacle(context, testKey), [testKey])
    )
  );
}
