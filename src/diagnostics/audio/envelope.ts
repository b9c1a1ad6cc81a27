import { AUDIO_LIMITS } from '@probewise/core';

import type { PcmAudio } from '@/services/audio/audioServices';
import { computeQuantile } from '@/utils/math';

export const TONE_DELAY_MS = 250;
export const RECORDING_DURATION_MS = 1250;
export const ENVELOPE_STEP_MS = 5;

/** An output that starts from cold can be 500 ms late. Every tone sounds from this time on. */
const SETTLED_START_MS = 850;

const MIN_ANALYSIS_RATE_HZ = 4000;

/** The sum of the integer kernel. An interpreter multiplies integers without allocating. */
const KERNEL_SUM = 2 ** 15;
const KERNEL_GAIN_AT_TONE = 0.25 / 0.42;

export interface Waveform {
  values: Float64Array;
  sampleRateHz: number;
}

export interface Phasor {
  real: number;
  imaginary: number;
}

/** The complex RMS amplitude at one frequency, for each `ENVELOPE_STEP_MS` of a recording. */
export type Envelope = readonly Phasor[];

export function getPower({ real, imaginary }: Phasor): number {
  return real * real + imaginary * imaginary;
}

export function getDifferencePower(first: Phasor, second: Phasor): number {
  return (first.real - second.real) ** 2 + (first.imaginary - second.imaginary) ** 2;
}

export function getEnvelopeIndex(timeMs: number): number {
  return Math.floor(timeMs / ENVELOPE_STEP_MS);
}

/**
 * A Blackman window of 1 ms passes 1 kHz and rejects 3 kHz and above, which would alias onto it.
 * It is symmetric, so only the half from its center on is returned.
 */
function createLowPassKernel(sampleRateHz: number): Int16Array {
  const windowLength = sampleRateHz / AUDIO_LIMITS.toneHz;
  return new Int16Array(Math.ceil(windowLength / 2)).map((_, index) => {
    const angle = (2 * Math.PI * index) / windowLength;
    const weight = 0.42 + 0.5 * Math.cos(angle) + 0.08 * Math.cos(2 * angle);
    return Math.round((KERNEL_SUM * weight) / (0.42 * windowLength));
  });
}

/** Reduces the sample rate to about 4 kHz, and keeps the amplitude at the tone's frequency. */
export function decimateAudio({ samples, sampleRateHz }: PcmAudio): Waveform {
  const factor = Math.floor(sampleRateHz / MIN_ANALYSIS_RATE_HZ);
  const kernel = createLowPassKernel(sampleRateHz);
  const tapCount = kernel.length;
  const values = new Float64Array(
    Math.max(0, Math.floor((samples.length - 2 * tapCount) / factor))
  );
  for (let index = 0; index < values.length; index += 1) {
    const center = index * factor + tapCount;
    let sum = (kernel[0] ?? 0) * (samples[center] ?? 0);
    for (let tap = 1; tap < tapCount; tap += 1) {
      sum += (kernel[tap] ?? 0) * ((samples[center - tap] ?? 0) + (samples[center + tap] ?? 0));
    }
    values[index] = sum / (KERNEL_SUM * KERNEL_GAIN_AT_TONE);
  }
  return { values, sampleRateHz: sampleRateHz / factor };
}

/** Phases are relative to time 0, so a steady sine at `frequencyHz` gives equal phasors. */
export function measureEnvelope({ values, sampleRateHz }: Waveform, frequencyHz: number): Envelope {
  const stepLength = (ENVELOPE_STEP_MS / 1000) * sampleRateHz;
  const sampleCount = Math.floor(stepLength);
  const phaseStep = (2 * Math.PI * frequencyHz) / sampleRateHz;
  const scale = Math.SQRT2 / sampleCount;
  return Array.from({ length: Math.floor(values.length / stepLength) }, (_, stepIndex) => {
    const startIndex = Math.floor(stepIndex * stepLength);
    let real = 0;
    let imaginary = 0;
    for (let index = startIndex; index < startIndex + sampleCount; index += 1) {
      const value = values[index] ?? 0;
      real += value * Math.cos(phaseStep * index);
      imaginary -= value * Math.sin(phaseStep * index);
    }
    return { real: scale * real, imaginary: scale * imaginary };
  });
}

/** The median phasor from `SETTLED_START_MS` on, which neither a gap nor a knock moves. */
export function findSettledPhasor(envelope: Envelope): Phasor {
  const phasors = envelope.slice(getEnvelopeIndex(SETTLED_START_MS));
  const computeMedian = (component: keyof Phasor) =>
    computeQuantile(
      phasors.map(phasor => phasor[component]),
      0.5
    );
  return { real: computeMedian('real'), imaginary: computeMedian('imaginary') };
}
