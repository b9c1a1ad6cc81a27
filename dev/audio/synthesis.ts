import { AUDIO_LIMITS } from '@probewise/core';

import { RECORDING_DURATION_MS } from '@/diagnostics/audio/detectTone';
import type { PcmAudio } from '@/services/audio/audioServices';

import { createRandom } from '../random';

const FULL_SCALE = 32768;

interface SineOptions {
  /** As a fraction of full scale. */
  rms: number;
  startMs: number;
  endMs?: number;
  frequencyHz?: number;
}

/** White noise as long as one loopback recording. */
export function createNoise(sampleRateHz: number, rms: number): Float64Array {
  const random = createRandom(1);
  const sampleCount = Math.round((RECORDING_DURATION_MS / 1000) * sampleRateHz);
  return new Float64Array(sampleCount).map(() => rms * random.nextGaussian());
}

export function addSine(
  waveform: Float64Array,
  sampleRateHz: number,
  { rms, startMs, endMs = Infinity, frequencyHz = AUDIO_LIMITS.toneHz }: SineOptions
): Float64Array {
  const amplitude = rms * Math.SQRT2;
  const phaseStep = (2 * Math.PI * frequencyHz) / sampleRateHz;
  return waveform.map((value, index) => {
    const timeMs = (1000 * index) / sampleRateHz;
    const isSounding = timeMs >= startMs && timeMs < endMs;
    return isSounding ? value + amplitude * Math.sin(phaseStep * index) : value;
  });
}

/** Quantizes values from -1 to 1, and clips those beyond. */
export function convertToPcm(waveform: Float64Array, sampleRateHz: number): PcmAudio {
  const { max, min, round } = Math;
  const quantizeSample = (value: number) =>
    max(-FULL_SCALE, min(FULL_SCALE - 1, round(value * FULL_SCALE)));
  return { samples: new Int16Array(waveform.map(quantizeSample)), sampleRateHz };
}
