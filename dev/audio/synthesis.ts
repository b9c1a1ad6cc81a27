import { AUDIO_LIMITS } from '@probewise/core';

import { RECORDING_DURATION_MS } from '@/diagnostics/audio/envelope';
import { FULL_SCALE } from '@/diagnostics/audio/levels';
import type { PcmAudio } from '@/services/audio/audioServices';

import { createRandom } from '../random';

interface SineOptions {
  /** As a fraction of full scale. */
  rms: number;
  startMs: number;
  endMs?: number;
  frequencyHz?: number;
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** White noise. */
export function createNoise(
  sampleRateHz: number,
  rms: number,
  durationMs = RECORDING_DURATION_MS
): Float64Array {
  const random = createRandom(1);
  const sampleCount = Math.round((durationMs / 1000) * sampleRateHz);
  return new Float64Array(sampleCount).map(() => rms * random.nextGaussian());
}

export function addSine(
  waveform: Float64Array,
  sampleRateHz: number,
  { rms, startMs, endMs = Infinity, frequencyHz = AUDIO_LIMITS.toneHz }: SineOptions
): Float64Array {
  const amplitude = rms * Math.SQRT2;
  const phaseStep = (2 * Math.PI * frequencyHz) / sampleRateHz;
  const sum = waveform.slice();
  const endIndex = Math.min(sum.length, (endMs * sampleRateHz) / 1000);
  for (let index = Math.ceil((startMs * sampleRateHz) / 1000); index < endIndex; index += 1) {
    sum[index] = (sum[index] ?? 0) + amplitude * Math.sin(phaseStep * index);
  }
  return sum;
}

/** Adds harmonics of orders 4 to 20 with a total of `rms`. Amplitudes fall as order^-`rolloff`. */
export function addBuzz(
  waveform: Float64Array,
  sampleRateHz: number,
  { rms, startMs, rolloff = 0 }: { rms: number; startMs: number; rolloff?: number }
): Float64Array {
  const { toneHz } = AUDIO_LIMITS;
  const orders = Array.from({ length: 17 }, (_, index) => index + 4).filter(
    order => order * toneHz < sampleRateHz / 2
  );
  const scale = rms / Math.hypot(...orders.map(order => order ** -rolloff));
  return orders.reduce(
    (sum, order) =>
      addSine(sum, sampleRateHz, {
        rms: scale * order ** -rolloff,
        startMs,
        frequencyHz: order * toneHz,
      }),
    waveform
  );
}

/** Multiplies `waveform` by `gain` for `durationMs` from each of `startTimesMs`. */
export function insertGaps(
  waveform: Float64Array,
  sampleRateHz: number,
  {
    startTimesMs,
    durationMs,
    gain = 0,
  }: { startTimesMs: number[]; durationMs: number; gain?: number }
): Float64Array {
  return waveform.map((value, index) => {
    const timeMs = (1000 * index) / sampleRateHz;
    const isInGap = startTimesMs.some(
      startMs => timeMs >= startMs && timeMs < startMs + durationMs
    );
    return isInGap ? gain * value : value;
  });
}

export function mixWaveforms(first: Float64Array, second: Float64Array, secondGain = 1) {
  return first.map((value, index) => value + secondGain * (second[index] ?? 0));
}

/** Quantizes values from -1 to 1, and clips those beyond. */
export function convertToPcm(waveform: Float64Array, sampleRateHz: number): PcmAudio {
  const { max, min, round } = Math;
  const quantizeSample = (value: number) =>
    max(-FULL_SCALE, min(FULL_SCALE - 1, round(value * FULL_SCALE)));
  return { samples: new Int16Array(waveform.map(quantizeSample)), sampleRateHz };
}
