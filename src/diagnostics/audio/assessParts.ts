import type { Measured, Reason } from '@probewise/core';

import { checkLevel } from './checkLevel';
import { checkOrigin, locateSound } from './checkOrigin';
import {
  CHANNELS,
  filterUntried,
  includesPart,
  isChannel,
  isDetected,
  isSamePair,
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

function listVerifiedTrials({ trials }: TrialLog, part: AudioPart): Trial[] {
  return trials.filter(({ verifiedParts }) => verifiedParts.includes(part));
}

function getMissReason(log: TrialLog, part: AudioPart): Reason | undefined {
  const attempts = log.trials.filter(trial => includesPart(trial, part));
  if (attempts.length === 0) return undefined;
  if (listVerifiedTrials(log, part).length === 0) {
    if (isSource(part)) return 'speaker_not_selected';
    return attempts.some(trial => trial.isInputMixed)
      ? 'microphones_mixed'
      : 'microphone_not_selected';
  }
  const hasWorkingChannel = CHANNELS.some(channel => isDetected(log, channel));
  return isChannel(part) && hasWorkingChannel ? 'channel_silent' : 'tone_not_detected';
}

/** Either part of a pair can cause a missing tone, so an undetected `part` requests its other pairs. */
function checkDetection(log: TrialLog, part: AudioPart): Finding | null {
  if (isDetected(log, part)) return null;
  return {
    reason: getMissReason(log, part),
    analysis: listVerifiedTrials(log, part)[0]?.analysis,
    requests: listUntriedPairs(log, part),
  };
}

/** A microphone that missed every source is judged by a playback, which needs a working speaker. */
function checkPlaybackSource(log: TrialLog, part: AudioPart): Finding | null {
  if (isSource(part) || isDetected(log, part) || listUntriedPairs(log, part).length > 0)
    return null;
  const hasWorkingSource = log.sources.some(source => isDetected(log, source));
  return hasWorkingSource ? null : { requests: filterUntried(log, listBaselinePairs(log)) };
}

/** A defect counts until the repeat of its recording, and after it only if a second one shows it. */
function checkDefects(log: TrialLog, part: AudioPart): Finding | null {
  const trials = listDetections(log, part).filter(({ analysis }) => analysis.defect !== null);
  const [trial] = trials;
  if (!isSource(part) || trial === undefined) return null;
  const isConfirmed = trials.length > 1;
  const requests = isConfirmed ? [] : requestRepeat(log, trial);
  if (!isConfirmed && requests.length === 0) return null;

  const { analysis } = trial;
  const { defect, buzzDb, dropoutCount } = analysis;
  return defect === 'buzz'
    ? { reason: 'speaker_buzz', measured: { buzzDb: Math.round(buzzDb) }, analysis, requests }
    : { reason: 'speaker_dropout', measured: { toneGapCount: dropoutCount }, analysis, requests };
}

/** A clipped recording cannot show a buzz, so it is repeated once at a lower volume. */
function checkClipping(log: TrialLog, part: AudioPart): Finding | null {
  const [trial] = listDetections(log, part);
  if (!isSource(part) || trial?.analysis.isClipped !== true) return null;
  if (log.trials.some(other => isSamePair(other, trial) && other.isLowVolume === true)) return null;
  return { requests: [{ source: part, microphone: trial.microphone, isLowVolume: true }] };
}

/** The measurements of the weakest of `parts`, and of the stereo channels. */
function measureParts(log: TrialLog, parts: readonly AudioPart[]): Measured {
  const [weakestTrial] = parts
    .flatMap(part => listDetections(log, part)[0] ?? listVerifiedTrials(log, part)[0] ?? [])
    .sort((first, second) => first.analysis.snrDb - second.analysis.snrDb);
  if (weakestTrial === undefined) return {};

  const { peakHz, snrDb } = weakestTrial.analysis;
  const measured: Measured = weakestTrial.analysis.isDetected ? { peakHz, snrDb } : { snrDb };
  if (parts.includes('left') && parts.every(part => listVerifiedTrials(log, part).length > 0)) {
    measured.isLeftChannelHeard = isDetected(log, 'left');
    measured.isRightChannelHeard = isDetected(log, 'right');
    if (weakestTrial.analysis.isDetected) measured.soundOrigin = locateSound(log);
    if (weakestTrial.isMonoRoute) measured.isMonoRoute = true;
  }
  return measured;
}

export interface Assessment extends Finding {
  hasPassed: boolean;
}

/** Assesses the parts of one test, the channels of a speaker or microphones, by their first finding. */
export function assessParts(log: TrialLog, parts: readonly AudioPart[]): Assessment {
  const hasBothChannels = parts.includes('left') && parts.every(part => isDetected(log, part));
  const findings = [checkDetection, checkPlaybackSource, checkDefects, checkClipping, checkLevel]
    .flatMap(checkPart => parts.map(part => checkPart(log, part)))
    .concat(hasBothChannels ? checkOrigin(log) : null)
    .filter(finding => finding !== null);
  const finding = findings.find(({ reason }) => reason !== undefined);
  return {
    ...finding,
    hasPassed: parts.length > 0 && findings.length === 0,
    measured: { ...measureParts(log, parts), ...finding?.measured },
    requests: findings.flatMap(({ requests }) => requests),
  };
}
