import { AUDIO_LIMITS } from '@probewise/core';

import type { PcmAudio } from '@/services/audio/audioServices';

import {
  decimateAudio,
  findSettledPhasor,
  getEnvelopeIndex,
  getPower,
  measureEnvelope,
  RECORDING_DURATION_MS,
  TONE_DELAY_MS,
  type Phasor,
  type Waveform,
} from './envelope';
import { computePowerSpectrum, summarizeBand, type PowerSpectrum } from './fft';
import { convertToDb, FULL_SCALE, measureNoiseDb } from './levels';
import { countDropouts, isClipped, measureBuzzDb } from './toneDefects';
import {
  isSteadyWhileSounding,
  measureOnsetDb,
  measureSteadinessDb,
  TONE_WINDOW_START_MS,
  weightEnvelope,
  type WeightedPhasor,
} from './toneIdentity';

const { toneHz, toneToleranceHz, minSnrDb, maxBuzzDb } = AUDIO_LIMITS;

/** Everyday noise is far from white, so the floor is measured next to the tone. */
const NOISE_HALF_WIDTH_HZ = 250;

/** About the quantization noise of 16-bit samples in a bin and a phasor. Keeps ratios finite. */
const MIN_BIN_POWER = 30;
const MIN_PHASOR_POWER = 0.001;

/**
 * A voice, a bell or a siren drifts in level or phase; the tone shares the recorder's clock. Noise
 * also disturbs a weak tone, so the required steadiness follows the SNR between two bounds. The
 * upper bound leaves room for a speaker's limiter and a microphone's gain control.
 */
const REQUIRED_STEADINESS_DB = { min: 5, max: 10, belowSnr: 25 };

/** A hum or an alarm that sounded before the tone was requested is not the tone. */
const MIN_ONSET_DB = 5;

/** Far more sounds peak somewhere in the band than at exactly `toneHz`, so they must meet more. */
const DETUNED_LIMITS = { minSteadinessDb: 16, minOnsetDb: 12 };

/** 171 ms at 48 kHz, from the end of the recording. */
const WIDEBAND_SAMPLE_COUNT = 8192;

export type ToneDefect = 'buzz' | 'dropout';

export interface ToneAnalysis {
  isDetected: boolean;
  peakHz: number;
  snrDb: number;
  /** The levels of the tone and of the room before it, in dB of full scale. */
  levelDb: number;
  noiseDb: number;
  isClipped: boolean;
  defect: ToneDefect | null;
  /** -Infinity for a clipped recording, whose harmonics are the microphone's. */
  buzzDb: number;
  dropoutCount: number;
  /** Up to half the sample rate. */
  spectrum: PowerSpectrum;
  /** The level at `peakHz` in each step of the envelope, in dB of full scale. */
  envelopeDb: number[];
}

/** Fits a parabola through the levels of the bin at `peakIndex` and its two neighbors. */
function interpolatePeakHz({ powers, binWidthHz }: PowerSpectrum, peakIndex: number): number {
  const getLevelDb = (offset: number) =>
    convertToDb((powers[peakIndex + offset] ?? 0) + MIN_BIN_POWER);
  const curvature = getLevelDb(-1) - 2 * getLevelDb(0) + getLevelDb(1);
  const binOffset = curvature < 0 ? (getLevelDb(-1) - getLevelDb(1)) / (2 * curvature) : 0;
  return (peakIndex + Math.max(-0.5, Math.min(0.5, binOffset))) * binWidthHz;
}

/** The spectrum of the tone window under the weights of `envelope`, padded with silence if short. */
function computeToneSpectrum({ values, sampleRateHz }: Waveform, envelope: WeightedPhasor[]) {
  const samplesPerMs = sampleRateHz / 1000;
  const startIndex = Math.round(TONE_WINDOW_START_MS * samplesPerMs);
  const samples = new Float64Array(Math.floor(RECORDING_DURATION_MS * samplesPerMs) - startIndex);
  for (let index = startIndex; index < values.length; index += 1) {
    const weight = envelope[getEnvelopeIndex(index / samplesPerMs)]?.weight ?? 0;
    samples[index - startIndex] = weight * (values[index] ?? 0);
  }
  return computePowerSpectrum(samples, sampleRateHz);
}

/** Tries exactly `toneHz` first, where a louder sound elsewhere in the band does not hide it. */
function findTone(waveform: Waveform) {
  const envelope = weightEnvelope(measureEnvelope(waveform, toneHz));
  const spectrum = computeToneSpectrum(waveform, envelope);
  const noisePower = summarizeBand(spectrum, toneHz, NOISE_HALF_WIDTH_HZ).medianPower;
  const getSnrDb = (power: number) =>
    convertToDb((power + MIN_BIN_POWER) / (noisePower + MIN_BIN_POWER));

  const snrDb = getSnrDb(summarizeBand(spectrum, toneHz, 0).peakPower);
  const { min, max, belowSnr } = REQUIRED_STEADINESS_DB;
  const isSteady =
    measureSteadinessDb(envelope) >= Math.min(max, Math.max(min, snrDb - belowSnr)) ||
    isSteadyWhileSounding(envelope);
  if (snrDb >= minSnrDb && isSteady && measureOnsetDb(envelope) >= MIN_ONSET_DB) {
    return { isDetected: true, peakHz: toneHz, snrDb, envelope };
  }

  const { peakIndex, peakPower } = summarizeBand(spectrum, toneHz, toneToleranceHz);
  const peakHz = interpolatePeakHz(spectrum, peakIndex);
  const peakEnvelope = weightEnvelope(measureEnvelope(waveform, peakHz));
  const isDetected =
    getSnrDb(peakPower) >= minSnrDb &&
    measureSteadinessDb(peakEnvelope) >= DETUNED_LIMITS.minSteadinessDb &&
    measureOnsetDb(peakEnvelope) >= DETUNED_LIMITS.minOnsetDb;
  return { isDetected, peakHz, snrDb: getSnrDb(peakPower), envelope: peakEnvelope };
}

function getPhasorLevelDb(phasor: Phasor): number {
  return convertToDb((getPower(phasor) + MIN_PHASOR_POWER) / FULL_SCALE ** 2);
}

function classifyDefect(buzzDb: number, dropoutCount: number): ToneDefect | null {
  if (dropoutCount > 0) return 'dropout';
  return buzzDb > maxBuzzDb ? 'buzz' : null;
}

/** Looks for the tone that was requested `TONE_DELAY_MS` into a recording at 16 to 48 kHz. */
export function detectTone(audio: PcmAudio): ToneAnalysis {
  const { sampleRateHz } = audio;
  const samples = audio.samples.subarray(0, (RECORDING_DURATION_MS / 1000) * sampleRateHz);
  const { isDetected, peakHz, snrDb, envelope } = findTone(
    decimateAudio({ samples, sampleRateHz })
  );

  const lastSamples = new Int16Array(WIDEBAND_SAMPLE_COUNT);
  lastSamples.set(samples.subarray(-WIDEBAND_SAMPLE_COUNT));
  const spectrum = computePowerSpectrum(new Float64Array(lastSamples), sampleRateHz);
  const hasClipping = isClipped(lastSamples);
  const buzzDb = isDetected && !hasClipping ? measureBuzzDb(spectrum, peakHz) : -Infinity;
  const dropoutCount = isDetected ? countDropouts(envelope) : 0;
  return {
    isDetected,
    peakHz: Math.round(peakHz),
    snrDb: Math.floor(snrDb),
    levelDb: getPhasorLevelDb(findSettledPhasor(envelope)),
    noiseDb: measureNoiseDb(audio, TONE_DELAY_MS),
    isClipped: hasClipping,
    defect: classifyDefect(buzzDb, dropoutCount),
    buzzDb,
    dropoutCount,
    spectrum,
    envelopeDb: envelope.map(getPhasorLevelDb),
  };
}
