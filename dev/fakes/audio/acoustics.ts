import { TONE_DELAY_MS } from '@/diagnostics/audio/detectTone';
import type { PcmAudio } from '@/services/audio/audioServices';

import { addSine, convertToPcm, createNoise } from '../../audio/synthesis';

const SAMPLE_RATE_HZ = 16_000;
const OUTPUT_LATENCY_MS = 60;

/** What reaches a microphone. Levels are fractions of full scale. */
export interface SoundField {
  noiseRms: number;
  signalRms: number;
  signalHz: number;
}

/** Simulated checkups repeat the same few recordings, so each is synthesized once. */
const recordingCache = new Map<string, PcmAudio>();

export function synthesizeRecording({ noiseRms, signalRms, signalHz }: SoundField): PcmAudio {
  const cacheKey = [noiseRms, signalRms, signalHz].join();
  let recording = recordingCache.get(cacheKey);
  if (recording === undefined) {
    const waveform = addSine(createNoise(SAMPLE_RATE_HZ, noiseRms), SAMPLE_RATE_HZ, {
      rms: signalRms,
      frequencyHz: signalHz,
      startMs: TONE_DELAY_MS + OUTPUT_LATENCY_MS,
    });
    recording = convertToPcm(waveform, SAMPLE_RATE_HZ);
    recordingCache.set(cacheKey, recording);
  }
  return recording;
}
