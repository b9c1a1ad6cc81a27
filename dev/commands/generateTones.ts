import { writeFileSync } from 'node:fs';

import { AUDIO_LIMITS } from '@probewise/core';

// Writes assets/tones. Run from the project root: npx tsx dev/commands/generateTones.ts

import type { ToneChannel } from '@/services/audio/audioServices';
import { encodeWav } from '@/services/audio/encodeWav';

import { convertToPcm } from '../audio/synthesis';

import { runCommand } from './runCommand';

const SAMPLE_RATE_HZ = 24_000;
const AMPLITUDE = 0.5;
const FADE_SEC = 0.01;

/** Outlasts a loopback recording, because Android names a route only while it plays. */
const DURATION_SEC = 1.2;

const STEREO_GAINS: Record<ToneChannel, number[]> = { left: [1, 0], right: [0, 1], both: [1, 1] };

runCommand(() => {
  const tone = Array.from({ length: DURATION_SEC * SAMPLE_RATE_HZ }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, timeSec / FADE_SEC, (DURATION_SEC - timeSec) / FADE_SEC);
    return AMPLITUDE * envelope * Math.sin(2 * Math.PI * AUDIO_LIMITS.toneHz * timeSec);
  });
  for (const [channel, gains] of Object.entries(STEREO_GAINS)) {
    const frames = new Float64Array(tone.flatMap(value => gains.map(gain => gain * value)));
    const { samples } = convertToPcm(frames, SAMPLE_RATE_HZ);
    const file = encodeWav(samples, SAMPLE_RATE_HZ, gains.length);
    writeFileSync(`assets/tones/tone_${channel}.wav`, file);
  }
});
