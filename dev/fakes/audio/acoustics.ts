import { TONE_DELAY_MS } from '@/diagnostics/audio/envelope';
import type { MicrophoneKey } from '@/diagnostics/audio/microphones';
import type { PcmAudio } from '@/services/audio/audioServices';

import {
  addBuzz,
  addSine,
  convertDbToGain,
  convertToPcm,
  createNoise,
  insertGaps,
  mixWaveforms,
} from '../../audio/synthesis';

const SAMPLE_RATE_HZ = 48_000;
const GAP_START_TIMES_MS = [620, 860, 1030];
const VOICE = { frequencyHz: 220, startMs: 2500, syllableMs: 250 };

export type Driver = 'top' | 'bottom' | 'earpiece';

/** In centimetres from the middle of the top edge. */
type Layout = Record<Driver | MicrophoneKey, readonly [x: number, y: number]>;

const PHONE_LAYOUT: Layout = {
  top: [0, 0],
  earpiece: [0, 0],
  bottom: [1, 14.5],
  microphone_bottom: [-1, 14.5],
  microphone_front: [2, 0],
  microphone_back: [2, 2.2],
  microphone_extra: [-3, 0],
};
const TABLET_LAYOUT: Layout = {
  ...PHONE_LAYOUT,
  bottom: [1, 25],
  microphone_bottom: [-1, 25],
  microphone_front: [6, 15],
};

export function getDistanceCm(
  driver: Driver,
  microphone: MicrophoneKey,
  isTablet: boolean
): number {
  const layout = isTablet ? TABLET_LAYOUT : PHONE_LAYOUT;
  return Math.hypot(
    layout[driver][0] - layout[microphone][0],
    layout[driver][1] - layout[microphone][1]
  );
}

/** How a driver departs from a healthy one. */
export interface DriverWear {
  gainDb?: number;
  /** Harmonics of orders 4 to 20, relative to the tone. */
  buzzDb?: number;
  /** The length of each of three gaps. */
  gapMs?: number;
}

/** What a microphone delivers. RMS levels are fractions of full scale. */
export interface SoundField {
  durationMs: number;
  noiseRms: number;
  voiceRms?: number;
  tone?: DriverWear & { rms: number; latencyMs: number };
}

function cacheResults<Input, Result>(compute: (input: Input) => Result) {
  const results = new Map<string, Result>();
  return (input: Input): Result => {
    const key = JSON.stringify(input);
    const result = results.get(key) ?? compute(input);
    results.set(key, result);
    return result;
  };
}

const createUnitNoise = cacheResults((durationMs: number) =>
  createNoise(SAMPLE_RATE_HZ, 1, durationMs)
);

const createUnitVoice = cacheResults((sampleCount: number) => {
  const { sin, PI } = Math;
  const syllableLength = (VOICE.syllableMs / 1000) * SAMPLE_RATE_HZ;
  return addSine(new Float64Array(sampleCount), SAMPLE_RATE_HZ, { ...VOICE, rms: Math.SQRT2 }).map(
    (value, index) => value * sin((PI * index) / syllableLength)
  );
});

const createUnitTone = cacheResults(
  (shape: DriverWear & { sampleCount: number; startMs: number }) => {
    const { sampleCount, startMs, buzzDb, gapMs = 0 } = shape;
    const sine = addSine(new Float64Array(sampleCount), SAMPLE_RATE_HZ, { rms: 1, startMs });
    const tone =
      buzzDb === undefined
        ? sine
        : addBuzz(sine, SAMPLE_RATE_HZ, { rms: convertDbToGain(buzzDb), startMs });
    return insertGaps(tone, SAMPLE_RATE_HZ, {
      startTimesMs: GAP_START_TIMES_MS,
      durationMs: gapMs,
    });
  }
);

/** Simulated checkups repeat the same few recordings, so each is synthesized once. */
export const synthesizeRecording = cacheResults(
  ({ durationMs, noiseRms, voiceRms, tone }: SoundField): PcmAudio => {
    let waveform = createUnitNoise(durationMs).map(value => noiseRms * value);
    const sampleCount = waveform.length;
    if (voiceRms !== undefined)
      waveform = mixWaveforms(waveform, createUnitVoice(sampleCount), voiceRms);
    if (tone !== undefined) {
      const { buzzDb, gapMs, latencyMs, rms } = tone;
      const startMs = TONE_DELAY_MS + latencyMs;
      waveform = mixWaveforms(
        waveform,
        createUnitTone({ sampleCount, startMs, buzzDb, gapMs }),
        rms
      );
    }
    return convertToPcm(waveform, SAMPLE_RATE_HZ);
  }
);
