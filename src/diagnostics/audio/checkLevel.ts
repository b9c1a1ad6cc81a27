import { AUDIO_LIMITS } from '@probewise/core';

import {
  filterUntried,
  isSource,
  listBaselinePairs,
  listDetections,
  listUntriedPairs,
  requestRepeat,
  type AudioPart,
  type Finding,
  type Trial,
  type TrialLog,
} from './trials';

/**
 * In dB of full scale: a loudspeaker at the microphone beside it. Levels are capped at this one, so
 * a part near it passes before its counterparts are recorded. A sole microphone is compared with it.
 */
const REFERENCE_LEVEL_DB = -10;

/** An earpiece plays this much lower than a loudspeaker. */
const EARPIECE_LOSS_DB = 12;

/** Phones record their speaker 12 to 19 dB lower at the far end than at the near end. */
const FAR_END_LOSS_DB = 15;

/** The limit for a microphone that also records the room this much lower than the others do. */
const MAX_CORROBORATED_DEFICIT_DB = 15;

/** The level of `trial`, raised by the losses that a working earpiece has. */
export function getCorrectedLevelDb({ source, microphone, analysis }: Trial): number {
  const distanceLossDb = microphone.testKey === 'microphone_bottom' ? FAR_END_LOSS_DB : 0;
  const lossDb = source === 'earpiece' ? EARPIECE_LOSS_DB + distanceLossDb : 0;
  return Math.min(REFERENCE_LEVEL_DB, analysis.levelDb + lossDb);
}

/** The corrected level of the best pair of `part`; -Infinity when no trial detected it. */
export function getBestLevelDb(log: TrialLog, part: AudioPart): number {
  return Math.max(...listDetections(log, part).map(getCorrectedLevelDb));
}

/** The parts of the same kind as `part`, including it. */
export function listPeers(log: TrialLog, part: AudioPart): readonly AudioPart[] {
  return isSource(part) ? log.sources : log.microphones;
}

function getMaxDeficitDb(part: AudioPart, noiseDeficitDb: number): number {
  if (isSource(part)) return AUDIO_LIMITS.maxSpeakerDeficitDb;
  return noiseDeficitDb > MAX_CORROBORATED_DEFICIT_DB
    ? MAX_CORROBORATED_DEFICIT_DB
    : AUDIO_LIMITS.maxMicrophoneDeficitDb;
}

/** Working phones span 60 dB in level, so a part is compared with the loudest of its counterparts. */
export function checkLevel(log: TrialLog, part: AudioPart): Finding | null {
  const [loudestTrial] = listDetections(log, part);
  const levelDb = getBestLevelDb(log, part);
  const isNearReference = REFERENCE_LEVEL_DB - levelDb <= getMaxDeficitDb(part, Infinity);
  if (loudestTrial === undefined || isNearReference) return null;

  // Until the baseline is complete, a low level can be that of a distant partner.
  const baselineRequests = filterUntried(log, listBaselinePairs(log));
  if (baselineRequests.length > 0) return { requests: baselineRequests };

  const counterparts = listPeers(log, part).filter(peer => peer !== part);
  const otherTrials = counterparts.flatMap(counterpart => listDetections(log, counterpart));
  const referenceDb =
    counterparts.length === 0
      ? REFERENCE_LEVEL_DB
      : Math.max(...otherTrials.map(getCorrectedLevelDb));
  const otherNoiseDb = Math.max(...otherTrials.map(({ analysis }) => analysis.noiseDb));
  const noiseDeficitDb = otherNoiseDb - loudestTrial.analysis.noiseDb;
  if (referenceDb - levelDb <= getMaxDeficitDb(part, noiseDeficitDb)) return null;
  // Without a counterpart, a low level can be normal for the model, and is not adverse.
  const microphoneReason =
    counterparts.length === 0 ? 'microphone_level_unknown' : 'microphone_weak';
  return {
    reason: isSource(part) ? 'speaker_weak' : microphoneReason,
    measured: { levelDeficitDb: Math.round(referenceDb - levelDb) },
    analysis: loudestTrial.analysis,
    requests: [...listUntriedPairs(log, part), ...requestRepeat(log, loudestTrial)],
  };
}
