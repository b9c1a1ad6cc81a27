import type { ReasonEvidence } from './evidence';

export const AUDIO_LIMITS = { toneHz: 1000, toneToleranceHz: 50, minSnrDb: 20 } as const;

export const AUDIO_REASONS = {
  audio_accessory_connected: 'neutral',
  mono_audio: 'neutral',
  audio_muted: 'neutral',
  speaker_not_selected: 'adverse',
  microphone_not_selected: 'adverse',
  no_working_speaker: 'neutral',
  no_headphones: 'neutral',
  headphones_not_recognized: 'adverse',
  room_too_loud: 'neutral',
  tone_not_detected: 'adverse',
  no_voice: 'adverse',
  wired_accessory_listed: 'adverse',
  headphone_mode_stuck: 'adverse',
  recorder_refused: 'adverse',
} as const satisfies ReasonEvidence;

export interface AudioMeasurements {
  peakHz: number;
  snrDb: number;
  isLeftChannelHeard: boolean;
  isRightChannelHeard: boolean;
  areHeadphonesDetected: boolean;
}
