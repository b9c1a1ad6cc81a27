import type { PcmAudio } from '@/services/audio/audioServices';

const FULL_SCALE = 32_768;

/** RMS levels as fractions of full scale. Speech at arm's length records at 0.01 to 0.05. */
const MIN_VOICE_RMS = 0.008;
const MAX_ROOM_RMS = 0.05;

function measureRms({ samples }: PcmAudio): number {
  let squareSum = 0;
  for (const sample of samples) squareSum += sample * sample;
  return Math.sqrt(squareSum / samples.length) / FULL_SCALE;
}

export function hasVoice(audio: PcmAudio): boolean {
  return measureRms(audio) >= MIN_VOICE_RMS;
}

/** For a recording without the tone: whether the room would also drown a voice. */
export function isRoomTooLoud(audio: PcmAudio): boolean {
  return measureRms(audio) > MAX_ROOM_RMS;
}
