import type { PcmAudio } from '@/services/audio/audioServices';
import { computeQuantile } from '@/utils/math';

export const FULL_SCALE = 32_768;

/** The quantization noise of 16-bit samples, which keeps levels finite in digital silence. */
const MIN_BLOCK_POWER = 1 / 12;
const BLOCK_MS = 25;

/** Syllables stand this far above the pauses between them; steady noise does not. */
const MIN_VOICE_RANGE_DB = 10;

export function convertToDb(powerRatio: number): number {
  return 10 * Math.log10(powerRatio);
}

/** The level of each `BLOCK_MS` up to `endMs` in dB of full scale, without its DC offset. */
function measureBlockLevelsDb({ samples, sampleRateHz }: PcmAudio, endMs = Infinity): number[] {
  const blockLength = Math.floor((BLOCK_MS / 1000) * sampleRateHz);
  const blockCount = Math.floor(Math.min(samples.length / blockLength, endMs / BLOCK_MS));
  return Array.from({ length: Math.max(1, blockCount) }, (_, blockIndex) => {
    let sum = 0;
    let squareSum = 0;
    for (let index = blockIndex * blockLength; index < (blockIndex + 1) * blockLength; index += 1) {
      const sample = samples[index] ?? 0;
      sum += sample;
      squareSum += sample * sample;
    }
    const power = squareSum / blockLength - (sum / blockLength) ** 2;
    return convertToDb((power + MIN_BLOCK_POWER) / FULL_SCALE ** 2);
  });
}

/** The median level up to `endMs` in dB of full scale, which a knock does not raise. */
export function measureNoiseDb(audio: PcmAudio, endMs?: number): number {
  return computeQuantile(measureBlockLevelsDb(audio, endMs), 0.5);
}

/** Whether at least a tenth of `audio` is `MIN_VOICE_RANGE_DB` above its quietest fifth. */
export function hasVoice(audio: PcmAudio): boolean {
  const levelsDb = measureBlockLevelsDb(audio);
  return computeQuantile(levelsDb, 0.9) - computeQuantile(levelsDb, 0.2) >= MIN_VOICE_RANGE_DB;
}
