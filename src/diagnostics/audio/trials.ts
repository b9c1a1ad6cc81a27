import type { Measured, Reason } from '@probewise/core';

import type { ToneAnalysis } from './detectTone';
import type { Microphone } from './microphones';

export const CHANNELS = ['left', 'right'] as const;

/** The loudspeaker's two stereo channels, and the earpiece. */
export type ToneSource = (typeof CHANNELS)[number] | 'earpiece';

export type AudioPart = ToneSource | Microphone;

export interface TrialRequest {
  source: ToneSource;
  microphone: Microphone;
  isLowVolume?: boolean;
}

/** One recording of one source. */
export interface Trial extends TrialRequest {
  /** The requested parts that the system really used. A trial says nothing about the other. */
  verifiedParts: readonly AudioPart[];
  /** Whether another listed microphone recorded together with the requested one. */
  isInputMixed: boolean;
  isMonoRoute: boolean;
  analysis: ToneAnalysis;
}

/** The parts of a device, and the trials so far. */
export interface TrialLog {
  sources: readonly ToneSource[];
  microphones: readonly Microphone[];
  trials: Trial[];
}

/** What keeps a part from passing. Without a `reason`, only recordings are missing. */
export interface Finding {
  reason?: Reason;
  measured?: Measured;
  /** The recording that shows it. */
  analysis?: ToneAnalysis;
  /** The recordings that can still overturn it. It is confirmed when there are none. */
  requests: TrialRequest[];
}

export function isChannel(part: AudioPart): boolean {
  return CHANNELS.some(channel => channel === part);
}

export function isSource(part: AudioPart): part is ToneSource {
  return isChannel(part) || part === 'earpiece';
}

export function isSamePair(first: TrialRequest, second: TrialRequest): boolean {
  return first.source === second.source && first.microphone === second.microphone;
}

export function includesPart({ source, microphone }: TrialRequest, part: AudioPart): boolean {
  return source === part || microphone === part;
}

export function listPairs(
  sources: readonly ToneSource[],
  microphones: readonly Microphone[]
): TrialRequest[] {
  return sources.flatMap(source => microphones.map(microphone => ({ source, microphone })));
}

export function filterUntried(
  { trials }: TrialLog,
  pairs: readonly TrialRequest[]
): TrialRequest[] {
  return pairs.filter(pair => !trials.some(trial => isSamePair(trial, pair)));
}

export function listUntriedPairs(log: TrialLog, part: AudioPart): TrialRequest[] {
  const pairs = listPairs(log.sources, log.microphones);
  return filterUntried(log, pairs).filter(pair => includesPart(pair, part));
}

/** A second recording like `trial`, unless there is one. */
export function requestRepeat({ trials }: TrialLog, trial: Trial): TrialRequest[] {
  const { source, microphone, isLowVolume } = trial;
  const repeats = trials.filter(
    other => isSamePair(other, trial) && other.isLowVolume === isLowVolume
  );
  return repeats.length > 1 ? [] : [{ source, microphone, isLowVolume }];
}

/** The trials that used every one of `parts` and hold the tone, loudest first. */
export function listDetections({ trials }: TrialLog, ...parts: AudioPart[]): Trial[] {
  return trials
    .filter(trial => trial.analysis.isDetected)
    .filter(trial => parts.every(part => trial.verifiedParts.includes(part)))
    .sort((first, second) => second.analysis.levelDb - first.analysis.levelDb);
}

export function isDetected(log: TrialLog, part: AudioPart): boolean {
  return listDetections(log, part).length > 0;
}

/**
 * The pairs that give each part a partner at its own end of the device, whichever channel is at the
 * bottom. The pairs that share no part come first, so that results arrive early.
 */
export function listBaselinePairs({ sources, microphones }: TrialLog): TrialRequest[] {
  const [first, second = first, third = second] = microphones;
  if (first === undefined || second === undefined || third === undefined) return [];
  const pairs: TrialRequest[] = [
    { source: 'right', microphone: first },
    { source: 'left', microphone: second },
    { source: 'earpiece', microphone: third },
    { source: 'left', microphone: first },
    { source: 'right', microphone: second },
  ];
  return pairs.filter(({ source }) => sources.includes(source));
}
