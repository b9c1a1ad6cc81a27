import type { Measured } from '@probewise/core';

import { askAboutFault } from '../common/askAboutFault';
import type { BlockedVerdict, Verdict } from '../runner/verdict';

import { findBestAnalysis, isProven, listAttempts, type AudioPart, type Trial } from './trials';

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
export function createUnselectedVerdict(isSpeaker: boolean): BlockedVerdict {
  const reason = isSpeaker ? 'speaker_not_selected' : 'microphone_not_selected';
  return { ...askAboutFault(reason), isPartSpecific: true };
}

/** The verdict of the test that covers `parts`: the channels of one speaker, or microphones. */
export function judgeParts(parts: readonly AudioPart[], trials: readonly Trial[]): Verdict {
  if (parts.length === 0) return { status: 'unsupported' };
  const measured = measureParts(parts, trials);
  const openParts = parts.filter(part => !isProven(trials, part));
  if (openParts.length === 0) return { status: 'pass', measured };

  for (const part of openParts) {
    const attempts = listAttempts(trials, part);
    if (attempts.length === 0) continue;
    if (findBestAnalysis(trials, part) === undefined) {
      return { ...createUnselectedVerdict(typeof part === 'string'), measured };
    }
    if (attempts.some(({ isMuted }) => isMuted)) {
      return { status: 'blocked', reason: 'audio_muted', measured };
    }
  }
  return { status: 'inconclusive', measured };
}
