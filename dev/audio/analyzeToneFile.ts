import { readFileSync } from 'node:fs';

import { detectTone } from '@/diagnostics/audio/detectTone';
import { RECORDING_DURATION_MS } from '@/diagnostics/audio/envelope';

import { decodeWav } from './decodeWav';

const MIN_SAMPLE_RATE_HZ = 16_000;
const MAX_SAMPLE_RATE_HZ = 48_000;

/** A recorder or a resampler can drop its last buffer. */
const DURATION_TOLERANCE_MS = 50;

/** Analyzes the first `RECORDING_DURATION_MS` of a WAV file. */
export function analyzeToneFile(filePath: string) {
  const audio = decodeWav(readFileSync(filePath));
  const { samples, sampleRateHz } = audio;
  if (sampleRateHz < MIN_SAMPLE_RATE_HZ || sampleRateHz > MAX_SAMPLE_RATE_HZ) {
    throw new RangeError(
      `sample rate is ${sampleRateHz} Hz, expected ${MIN_SAMPLE_RATE_HZ} to ${MAX_SAMPLE_RATE_HZ} Hz`
    );
  }
  const durationMs = Math.round((1000 * samples.length) / sampleRateHz);
  if (durationMs < RECORDING_DURATION_MS - DURATION_TOLERANCE_MS) {
    throw new RangeError(`duration is ${durationMs} ms, expected ${RECORDING_DURATION_MS} ms`);
  }
  const { isDetected, peakHz, snrDb, defect } = detectTone(audio);
  return { filePath, isDetected, peakHz, snrDb, defect };
}
