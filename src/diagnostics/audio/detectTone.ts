import { AUDIO_LIMITS } from '@probewise/core';

import type { PcmAudio } from '@/services/audio/audioServices';

import { computePowerSpectrum, summarizeBand, type PowerSpectrum } from './fft';

export const TONE_DELAY_MS = 250;
export const RECORDING_DURATION_MS = 1250;

/** Leaves 200 ms for the output latency, after which the tone lasts to the end of the recording. */
const TONE_WINDOW_START_MS = 450;

/** Everyday noise is far from white, so the floor is measured next to the tone. */
const NOISE_HALF_WIDTH_HZ = 250;

/** About the quantization noise of 16-bit samples in one bin. Keeps ratios finite in silence. */
const MIN_POWER = 10;

/**
 * A voice, a bell or a siren drifts in level or phase; the tone shares the recorder's clock. Noise
 * also disturbs a weak tone, so the required steadiness follows the SNR between two bounds. The
 * upper bound leaves room for a speaker's limiter and a microphone's gain control.
 */
const REQUIRED_STEADINESS_DB = { min: 7, max: 12, belowSnr: 23 };
const STEADINESS_BLOCK_MS = 100;

/** A hum or an alarm that sounded before the tone was requested is not the tone. */
const MIN_ONSET_DB = 9;

/** Whole cycles within `TONE_DELAY_MS`, so a steady sound at the peak does not leak into them. */
const NEIGHBOR_OFFSETS_HZ = [-24, -16, -8, 8, 16, 24];

const MIN_ANALYSIS_RATE_HZ = 4000;

/** Up to 2 kHz, the low-pass kernel attenuates by about this many dB times the square of the kHz. */
const KERNEL_DROOP_DB = 5;

const SPECTRUM_BAND_HZ = 50;
export const SPECTRUM_BAND_COUNT = (2 * AUDIO_LIMITS.toneHz) / SPECTRUM_BAND_HZ - 1;

export interface ToneAnalysis {
  isDetected: boolean;
  peakHz: number;
  snrDb: number;
  /** Levels above the noise floor in equal bands between 0 and 2 kHz, centered on the tone. */
  spectrumDb: number[];
}

interface Waveform {
  values: Float64Array;
  sampleRateHz: number;
}

/** A Blackman window of 1 ms passes 1 kHz and rejects 3 kHz and above, which would alias onto it. */
function createLowPassKernel(sampleRateHz: number): Float64Array {
  const tapCount = Math.round(sampleRateHz / AUDIO_LIMITS.toneHz);
  return new Float64Array(tapCount).map((_, index) => {
    const angle = (2 * Math.PI * index) / tapCount;
    return (0.42 - 0.5 * Math.cos(angle) + 0.08 * Math.cos(2 * angle)) / (0.42 * tapCount);
  });
}

/** Reduces the recording to about 4 kHz. A recording that is too short is padded with silence. */
function decimateAudio({ samples, sampleRateHz }: PcmAudio): Waveform {
  const factor = Math.floor(sampleRateHz / MIN_ANALYSIS_RATE_HZ);
  const kernel = createLowPassKernel(sampleRateHz);
  const tapCount = kernel.length;
  const inputCount = (RECORDING_DURATION_MS / 1000) * sampleRateHz;
  const values = new Float64Array(Math.floor((inputCount - tapCount) / factor));
  for (let index = 0; index < values.length; index += 1) {
    const offset = index * factor;
    let sum = 0;
    for (let tap = 0; tap < tapCount; tap += 1) {
      sum += (kernel[tap] ?? 0) * (samples[offset + tap] ?? 0);
    }
    values[index] = sum;
  }
  return { values, sampleRateHz: sampleRateHz / factor };
}

function getSampleIndex({ values, sampleRateHz }: Waveform, timeMs: number): number {
  return Math.min(values.length, Math.round((timeMs / 1000) * sampleRateHz));
}

function convertToDb(powerRatio: number): number {
  return 10 * Math.log10(powerRatio);
}

/** Fits a parabola through the levels of the bin at `peakIndex` and its two neighbors. */
function interpolatePeakHz({ powers, binWidthHz }: PowerSpectrum, peakIndex: number): number {
  const getLevelDb = (offset: number) => convertToDb((powers[peakIndex + offset] ?? 0) + MIN_POWER);
  const curvature = getLevelDb(-1) - 2 * getLevelDb(0) + getLevelDb(1);
  const binOffset = curvature < 0 ? (getLevelDb(-1) - getLevelDb(1)) / (2 * curvature) : 0;
  return (peakIndex + Math.max(-0.5, Math.min(0.5, binOffset))) * binWidthHz;
}

/** The complex amplitude at `frequencyHz` between two times, with its phase relative to time 0. */
function measurePhasor(waveform: Waveform, frequencyHz: number, startMs: number, endMs: number) {
  const startIndex = getSampleIndex(waveform, startMs);
  const sampleCount = getSampleIndex(waveform, endMs) - startIndex;
  const phaseStep = (2 * Math.PI * frequencyHz) / waveform.sampleRateHz;
  let real = 0;
  let imaginary = 0;
  for (let index = startIndex; index < startIndex + sampleCount; index += 1) {
    const value = (waveform.values[index] ?? 0) / sampleCount;
    real += value * Math.cos(phaseStep * index);
    imaginary -= value * Math.sin(phaseStep * index);
  }
  return { real, imaginary, power: real ** 2 + imaginary ** 2 };
}

/** Splits the power at `peakHz` in the tone window into a constant and a fluctuating part. */
function measureSteadiness(waveform: Waveform, peakHz: number) {
  const blockCount = (RECORDING_DURATION_MS - TONE_WINDOW_START_MS) / STEADINESS_BLOCK_MS;
  const mean = { real: 0, imaginary: 0, power: 0 };
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex += 1) {
    const startMs = TONE_WINDOW_START_MS + blockIndex * STEADINESS_BLOCK_MS;
    const phasor = measurePhasor(waveform, peakHz, startMs, startMs + STEADINESS_BLOCK_MS);
    mean.real += phasor.real / blockCount;
    mean.imaginary += phasor.imaginary / blockCount;
    mean.power += phasor.power / blockCount;
  }
  const constantPower = mean.real ** 2 + mean.imaginary ** 2;
  return { constantPower, fluctuatingPower: Math.max(0, mean.power - constantPower) };
}

/** The power at `peakHz` before the tone was requested, less the broadband noise beside it. */
function measureEarlierPower(waveform: Waveform, peakHz: number): number {
  const measurePower = (offsetHz: number) =>
    measurePhasor(waveform, peakHz + offsetHz, 0, TONE_DELAY_MS).power;
  const neighborPowerSum = NEIGHBOR_OFFSETS_HZ.map(measurePower).reduce(
    (sum, power) => sum + power
  );
  return Math.max(0, measurePower(0) - neighborPowerSum / NEIGHBOR_OFFSETS_HZ.length);
}

/** Whether the sound at `peakHz` began on request and then kept its level and phase. */
function isRequestedTone(waveform: Waveform, peakHz: number, snrDb: number): boolean {
  const { constantPower, fluctuatingPower } = measureSteadiness(waveform, peakHz);
  const { min, max, belowSnr } = REQUIRED_STEADINESS_DB;
  const requiredSteadinessDb = Math.min(max, Math.max(min, snrDb - belowSnr));
  return (
    convertToDb(constantPower / fluctuatingPower) >= requiredSteadinessDb &&
    convertToDb(constantPower / measureEarlierPower(waveform, peakHz)) >= MIN_ONSET_DB
  );
}

/** Looks for the tone that was requested `TONE_DELAY_MS` into a recording at 16 to 48 kHz. */
export function detectTone(audio: PcmAudio): ToneAnalysis {
  const waveform = decimateAudio(audio);
  const toneWindow = waveform.values.subarray(getSampleIndex(waveform, TONE_WINDOW_START_MS));
  const spectrum = computePowerSpectrum(toneWindow, waveform.sampleRateHz);
  const noisePower = summarizeBand(spectrum, AUDIO_LIMITS.toneHz, NOISE_HALF_WIDTH_HZ).medianPower;
  const getLevelDb = (power: number) => convertToDb((power + MIN_POWER) / (noisePower + MIN_POWER));

  const { peakIndex, peakPower } = summarizeBand(
    spectrum,
    AUDIO_LIMITS.toneHz,
    AUDIO_LIMITS.toneToleranceHz
  );
  const peakHz = interpolatePeakHz(spectrum, peakIndex);
  const snrDb = getLevelDb(peakPower);
  const spectrumDb = Array.from({ length: SPECTRUM_BAND_COUNT }, (_, index) => {
    const centerHz = (index + 1) * SPECTRUM_BAND_HZ;
    const droopDb = KERNEL_DROOP_DB * ((centerHz / AUDIO_LIMITS.toneHz) ** 2 - 1);
    return getLevelDb(
      summarizeBand(spectrum, centerHz, SPECTRUM_BAND_HZ / 2).peakPower * 10 ** (droopDb / 10)
    );
  });
  return {
    isDetected: snrDb >= AUDIO_LIMITS.minSnrDb && isRequestedTone(waveform, peakHz, snrDb),
    peakHz: Math.round(peakHz),
    snrDb: Math.floor(snrDb),
    spectrumDb,
  };
}
