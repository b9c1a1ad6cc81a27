import type { ToneAnalysis } from './detectTone';
import type { Microphone } from './microphones';

/** The loudspeaker's two stereo channels, and the earpiece. */
export type ToneSource = 'left' | 'right' | 'earpiece';

export type AudioPart = ToneSource | Microphone;

export interface Pair {
  source: ToneSource;
  microphone: Microphone;
}

/** One recording of a pair. */
export interface Trial extends Pair {
  /** The parts of the pair that the system really used. A trial says nothing about the other. */
  verifiedParts: readonly AudioPart[];
  isMuted: boolean;
  isRoomTooLoud: boolean;
  analysis: ToneAnalysis;
}

/** The trials that requested `part`, whether or not the system used it. */
export function listAttempts(trials: readonly Trial[], part: AudioPart): Trial[] {
  return trials.filter(({ source, microphone }) => source === part || microphone === part);
}

/** The analysis of the best trial that used `part`; undefined when none did. */
export function findBestAnalysis(trials: readonly Trial[], part: AudioPart) {
  const analyses = trials
    .filter(({ verifiedParts }) => verifiedParts.includes(part))
    .map(({ analysis }) => analysis)
    .sort((first, second) => second.snrDb - first.snrDb);
  return analyses.find(({ isDetected }) => isDetected) ?? analyses[0];
}

export function isProven(trials: readonly Trial[], part: AudioPart): boolean {
  return findBestAnalysis(trials, part)?.isDetected === true;
}

/**
 * The untried pair that is likely to prove most of `requestedParts`. A miss casts doubt on both of
 * its parts, so each is then tried with other partners. Undefined when no pair can add evidence.
 */
export function chooseNextPair(
  pairs: readonly Pair[],
  requestedParts: readonly AudioPart[],
  trials: readonly Trial[]
): Pair | undefined {
  const isOpen = (part: AudioPart) => requestedParts.includes(part) && !isProven(trials, part);
  const scorePart = (part: AudioPart) =>
    isProven(trials, part) ? 0 : Number(isOpen(part)) - listAttempts(trials, part).length;
  const scorePair = ({ source, microphone }: Pair) => scorePart(source) + scorePart(microphone);
  const isTried = ({ source, microphone }: Pair) =>
    trials.some(trial => trial.source === source && trial.microphone === microphone);

  return pairs
    .filter(pair => !isTried(pair) && (isOpen(pair.source) || isOpen(pair.microphone)))
    .sort((first, second) => scorePair(second) - scorePair(first))[0];
}
