import type { Measured } from '@probewise/core';

import type { Prompt, Verdict } from '../runner/verdict';

import type { RecordingProblem } from './recording';
import { findBestAnalysis, isProven, listAttempts, type AudioPart, type Trial } from './trials';

export const PROBLEM_PROMPTS = {
  audio_accessory_connected: { status: 'blocked', reason: 'audio_accessory_connected' },
  // A faulty audio chip refuses every recording, as a call does for a while.
  interrupted: { status: 'suspect', reason: 'interrupted', faultReason: 'recorder_refused' },
} as const satisfies Record<RecordingProblem, Prompt>;

/** The figures of the weakest part, and of each stereo channel. */
function measureParts(parts: readonly AudioPart[], trials: readonly Trial[]): Measured {
  const [weakest] = parts
    .flatMap(part => findBestAnalysis(trials, part) ?? [])
    .sort((first, second) => first.snrDb - second.snrDb);
  if (weakest === undefined) return {};

  const { isDetected, peakHz, snrDb } = weakest;
  const measured: Measured = isDetected ? { peakHz, snrDb } : { snrDb };
  if (parts.includes('left')) {
    measured.isLeftChannelHeard = isProven(trials, 'left');
    measured.isRightChannelHeard = isProven(trials, 'right');
  }
  return measured;
}

/** A system replaces a dead part with another, but some also ignore the choice of a working one. */
export function createUnselectedPrompt(isSpeaker: boolean): Prompt {
  const reason = isSpeaker ? 'speaker_not_selected' : 'microphone_not_selected';
  return { status: 'suspect', reason, isPartSpecific: true };
}

/** The verdict of the test that covers `parts`: the channels of one speaker, or microphones. */
export function judgeParts(parts: readonly AudioPart[], trials: readonly Trial[]): Verdict {
  if (parts.length === 0) return { status: 'unsupported' };
  const measured = measureParts(parts, trials);
  const unprovenParts = parts.filter(part => !isProven(trials, part));
  if (unprovenParts.length === 0) return { status: 'pass', measured };

  for (const part of unprovenParts) {
    const attempts = listAttempts(trials, part);
    if (attempts.length === 0) continue;
    if (findBestAnalysis(trials, part) === undefined) {
      return { ...createUnselectedPrompt(typeof part === 'string'), measured };
    }
    if (attempts.some(({ isMuted }) => isMuted)) {
      return { status: 'blocked', reason: 'audio_muted', measured };
    }
  }
  if (trials.length === 0) return { status: 'question' };
  const isTooLoud = trials.some(({ isRoomTooLoud }) => isRoomTooLoud);
  return {
    status: 'question',
    reason: isTooLoud ? 'room_too_loud' : 'tone_not_detected',
    measured,
  };
}
