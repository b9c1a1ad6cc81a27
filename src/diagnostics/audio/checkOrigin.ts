import type { Measured } from '@probewise/core';

import { getCorrectedLevelDb } from './checkLevel';
import type { Microphone } from './microphones';
import {
  CHANNELS,
  filterUntried,
  isDetected,
  listDetections,
  listPairs,
  type Finding,
  type ToneSource,
  type TrialLog,
} from './trials';

/** Sources at opposite ends of a phone differ by 24 dB or more in `measureBottomBiasDb`. */
const MIN_BIAS_DIFFERENCE_DB = 8;

/** Of the loudspeaker under the corrected earpiece at the bottom microphone: it is not beside it. */
const MIN_FAR_END_DEFICIT_DB = 10;

/**
 * The lowest microphone, and the first other one that has not missed every tone. A tablet may have
 * no bottom microphone; its back one is beside the camera, at the top.
 */
function listLocatingMicrophones(log: TrialLog): Microphone[] {
  const { microphones, trials } = log;
  const lower = microphones.find(({ testKey }) => testKey !== 'microphone_back');
  const isUsable = (microphone: Microphone) =>
    isDetected(log, microphone) || !trials.some(trial => trial.microphone === microphone);
  const upper = microphones.find(microphone => microphone !== lower && isUsable(microphone));
  return [lower, upper].filter(microphone => microphone !== undefined);
}

function findBottomMicrophone({ microphones }: TrialLog): Microphone | undefined {
  return microphones.find(({ testKey }) => testKey === 'microphone_bottom');
}

/** How much louder `source` is at the lower microphone than at the upper one. */
function measureBottomBiasDb(log: TrialLog, source: ToneSource): number | undefined {
  const [lowerDb, upperDb] = listLocatingMicrophones(log).map(
    microphone => listDetections(log, source, microphone)[0]?.analysis.levelDb
  );
  return lowerDb === undefined || upperDb === undefined ? undefined : lowerDb - upperDb;
}

/** One microphone cannot prove that the sound comes from the bottom, but it can contradict it. */
function isFarFromBottomMicrophone(log: TrialLog): boolean {
  const microphone = findBottomMicrophone(log);
  if (microphone === undefined) return false;
  const getLevelDb = (...sources: ToneSource[]) =>
    Math.max(
      ...sources.flatMap(source => listDetections(log, source, microphone)).map(getCorrectedLevelDb)
    );
  return getLevelDb('earpiece') - getLevelDb(...CHANNELS) >= MIN_FAR_END_DEFICIT_DB;
}

/** Where the loudspeaker's channels sound. A mono loudspeaker plays both at the bottom. */
export function locateSound(log: TrialLog): NonNullable<Measured['soundOrigin']> {
  const [leftDb, rightDb] = CHANNELS.map(channel => measureBottomBiasDb(log, channel));
  if (leftDb !== undefined && rightDb !== undefined) {
    if (Math.abs(leftDb - rightDb) >= MIN_BIAS_DIFFERENCE_DB) return 'both_ends';
    const biasDb = Math.max(leftDb, rightDb);
    // The earpiece is at the top, so its bias cancels a difference between the microphones' gains.
    const topBiasDb = measureBottomBiasDb(log, 'earpiece') ?? 0;
    const isAtLowerMicrophone = biasDb - topBiasDb >= MIN_BIAS_DIFFERENCE_DB;
    if (isAtLowerMicrophone && findBottomMicrophone(log) !== undefined) return 'bottom';
    if (biasDb <= -MIN_BIAS_DIFFERENCE_DB) return 'top';
  }
  return isFarFromBottomMicrophone(log) ? 'top' : 'unknown';
}

/** A top speaker that plays both channels can hide a dead bottom one. */
export function checkOrigin(log: TrialLog): Finding | null {
  const origin = locateSound(log);
  if (origin === 'both_ends' || origin === 'bottom') return null;
  return {
    reason: origin === 'top' ? 'bottom_speaker_silent' : 'speaker_not_located',
    analysis: listDetections(log, 'right')[0]?.analysis,
    requests: filterUntried(log, listPairs(log.sources, listLocatingMicrophones(log))),
  };
}
