import type { ReasonEvidence } from './evidence';

export const AUDIO_LIMITS = {
  toneHz: 1000,
  toneToleranceHz: 50,
  minSnrDb: 20,
  /** The harmonics of orders 10 to 20, relative to the tone. */
  maxBuzzDb: -33,
  /** How far a part's best level may be below that of its loudest counterpart. */
  maxSpeakerDeficitDb: 22,
  maxMicrophoneDeficitDb: 30,
} as const;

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
  microphone_muted: 'neutral',
  microphones_mixed: 'neutral',
  microphone_level_unknown: 'neutral',
  microphone_weak: 'adverse',
  speaker_buzz: 'adverse',
  speaker_dropout: 'adverse',
  speaker_weak: 'adverse',
  channel_silent: 'adverse',
  bottom_speaker_silent: 'adverse',
  speaker_not_located: 'neutral',
} as const satisfies ReasonEvidence;

export interface AudioMeasurements {
  peakHz: number;
  snrDb: number;
  isLeftChannelHeard: boolean;
  isRightChannelHeard: boolean;
  soundOrigin: 'both_ends' | 'bottom' | 'top' | 'unknown';
  isMonoRoute: boolean;
  buzzDb: number;
  toneGapCount: number;
  levelDeficitDb: number;
  areHeadphonesDetected: boolean;
}
