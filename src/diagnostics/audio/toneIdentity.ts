import { computeMean, computeQuantile } from '@/utils/math';

import {
  ENVELOPE_STEP_MS,
  findSettledPhasor,
  getDifferencePower,
  getEnvelopeIndex,
  getPower,
  TONE_DELAY_MS,
  type Envelope,
  type Phasor,
} from './envelope';
import { convertToDb } from './levels';

/** Leaves 150 ms for the latency of a running output. */
export const TONE_WINDOW_START_MS = 400;

const WEIGHT_BLOCK_MS = 25;
const STEADINESS_BLOCK_MS = 100;

/** A block matches the settled phasor when their difference has at most this fraction of its power. */
const MAX_MATCH_ERROR = 0.1;
const MATCH_BLOCK_MS = 20;
const MIN_MATCH_MS = 380;

/** Of the blocks from the first match on. A beeping alarm sounds for about half of them. */
const MIN_MATCH_FRACTION = 2 / 3;

export interface WeightedPhasor extends Phasor {
  weight: number;
}

function splitIntoBlocks<Item>(items: readonly Item[], blockMs: number): Item[][] {
  const blockLength = blockMs / ENVELOPE_STEP_MS;
  return Array.from({ length: Math.ceil(items.length / blockLength) }, (_, index) =>
    items.slice(index * blockLength, (index + 1) * blockLength)
  );
}

/** The weighted mean, with the sum of the weights. */
function averagePhasors(phasors: readonly WeightedPhasor[]): WeightedPhasor {
  const sum = { real: 0, imaginary: 0, weight: 0 };
  for (const { real, imaginary, weight } of phasors) {
    sum.real += weight * real;
    sum.imaginary += weight * imaginary;
    sum.weight += weight;
  }
  return { ...sum, real: sum.real / sum.weight, imaginary: sum.imaginary / sum.weight };
}

/** Weights each block that exceeds the median power by the inverse ratio, so a bark masks less. */
export function weightEnvelope(envelope: Envelope): WeightedPhasor[] {
  const blocks = splitIntoBlocks(envelope, WEIGHT_BLOCK_MS).map(phasors => ({
    phasors,
    power: 1 + computeMean(phasors.map(getPower)),
  }));
  const powers = blocks.slice(TONE_WINDOW_START_MS / WEIGHT_BLOCK_MS).map(({ power }) => power);
  const medianPower = computeQuantile(powers, 0.5);
  return blocks.flatMap(({ phasors, power }) =>
    phasors.map(phasor => ({ ...phasor, weight: Math.min(1, medianPower / power) }))
  );
}

/** The constant over the fluctuating power in the tone window. */
export function measureSteadinessDb(envelope: readonly WeightedPhasor[]): number {
  const toneWindow = envelope.slice(getEnvelopeIndex(TONE_WINDOW_START_MS));
  const blocks = splitIntoBlocks(toneWindow, STEADINESS_BLOCK_MS).map(averagePhasors);
  const mean = averagePhasors(blocks);
  const errorSum = blocks.reduce(
    (sum, block) => sum + block.weight * getDifferencePower(block, mean),
    0
  );
  return convertToDb(getPower(mean) / (errorSum / mean.weight));
}

/** The constant power in the tone window over that before the tone was requested. */
export function measureOnsetDb(envelope: readonly WeightedPhasor[]): number {
  const before = averagePhasors(envelope.slice(0, getEnvelopeIndex(TONE_DELAY_MS)));
  const after = averagePhasors(envelope.slice(getEnvelopeIndex(TONE_WINDOW_START_MS)));
  return convertToDb(getPower(after) / getPower(before));
}

/** Whether a tone that starts late or has gaps keeps one level and phase while it sounds. */
export function isSteadyWhileSounding(envelope: readonly WeightedPhasor[]): boolean {
  const settled = findSettledPhasor(envelope);
  const blocks = splitIntoBlocks(envelope, MATCH_BLOCK_MS).map(averagePhasors);
  const matches = blocks.map(
    block => getDifferencePower(block, settled) < MAX_MATCH_ERROR * getPower(settled)
  );
  const matchCount = matches.filter(Boolean).length;
  return (
    matchCount * MATCH_BLOCK_MS >= MIN_MATCH_MS &&
    matchCount >= MIN_MATCH_FRACTION * (matches.length - matches.indexOf(true))
  );
}
