import { AUDIO_LIMITS } from '@probewise/core';

import { computeMean } from '@/utils/math';

import {
  filterUntried,
  isDetected,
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

/** In dB of full scale: a typical loudspeaker at the microphone beside it. */
const SOLE_MICROPHONE_REFERENCE_DB = -10;

/** A part this loud passes without a comparison, because a much louder counterpart would clip. */
const MIN_UNCOMPARED_LEVEL_DB = -20;

/** An earpiece plays this much lower than a loudspeaker. */
const EARPIECE_LOSS_DB = 12;

/** Phones record their speaker 12 to 19 dB lower at the far end than at the near end. */
const FAR_END_LOSS_DB = { typical: 15, max: 19 };

/** The limit for a microphone that also records the room this much lower than the others do. */
const MAX_CORROBORATED_DEFICIT_DB = 15;

/** The level of `trial`, raised by a working earpiece's losses, up to full scale, where others clip. */
export function getCorrectedLevelDb({ source, microphone, analysis }: Trial): number {
  const distanceLossDb = microphone.testKey === 'microphone_bottom' ? FAR_END_LOSS_DB.typical : 0;
  const lossDb = source === 'earpiece' ? EARPIECE_LOSS_DB + distanceLossDb : 0;
  return Math.min(0, analysis.levelDb + lossDb);
}

/** The highest corrected level among the trials of `parts`; -Infinity when none holds the tone. */
export function getBestLevelDb(log: TrialLog, ...parts: AudioPart[]): number {
  return Math.max(...listDetections(log, ...parts).map(getCorrectedLevelDb));
}

/** The parts of the same kind as `part`, including it. */
export function listPeers(log: TrialLog, part: AudioPart): readonly AudioPart[] {
  return isSource(part) ? log.sources : log.microphones;
}

/** How far `part` is below `counterpart`, on average over the partners that detected the latter. */
function measureMeanDeficitDb(log: TrialLog, part: AudioPart, counterpart: AudioPart): number {
  const partners: readonly AudioPart[] = isSource(part) ? log.microphones : log.sources;
  return computeMean(
    partners
      .filter(partner => listDetections(log, counterpart, partner).length > 0)
      .map(
        partner => getBestLevelDb(log, counterpart, partner) - getBestLevelDb(log, part, partner)
      )
  );
}

/** A working part with no partner beside it, as in a tablet, has a low best pair but no low mean. */
function isExplainedByDistance(log: TrialLog, part: AudioPart, counterparts: AudioPart[]): boolean {
  return counterparts
    .filter(counterpart => isDetected(log, counterpart))
    .every(counterpart => measureMeanDeficitDb(log, part, counterpart) <= FAR_END_LOSS_DB.max);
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
  if (loudestTrial === undefined || levelDb >= MIN_UNCOMPARED_LEVEL_DB) return null;

  // Until the baseline is complete, a low level can be that of a distant partner.
  const baselineRequests = filterUntried(log, listBaselinePairs(log));
  if (baselineRequests.length > 0) return { requests: baselineRequests };

  const counterparts = listPeers(log, part).filter(peer => peer !== part);
  const isSolePart = counterparts.length === 0;
  const otherTrials = counterparts.flatMap(counterpart => listDetections(log, counterpart));
  const referenceDb = isSolePart
    ? SOLE_MICROPHONE_REFERENCE_DB
    : Math.max(...otherTrials.map(getCorrectedLevelDb));
  const otherNoiseDb = Math.max(...otherTrials.map(({ analysis }) => analysis.noiseDb));
  const noiseDeficitDb = otherNoiseDb - loudestTrial.analysis.noiseDb;
  if (referenceDb - levelDb <= getMaxDeficitDb(part, noiseDeficitDb)) return null;
  if (!isSolePart && isExplainedByDistance(log, part, counterparts)) return null;

  // Without a counterpart, a low level can be normal for the model, and is not adverse.
  const microphoneReason = isSolePart ? 'microphone_level_unknown' : 'microphone_weak';
  return {
    reason: isSource(part) ? 'speaker_weak' : microphoneReason,
    measured: { levelDeficitDb: Math.round(referenceDb - levelDb) },
    analysis: loudestTrial.analysis,
    requests: [...listUntriedPairs(log, part), ...requestRepeat(log, loudestTrial)],
  };
}
