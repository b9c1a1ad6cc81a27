import type { Subscribe } from '@/utils/emitter';

/** The media volume, from 0 to 1. */
export interface VolumeService {
  getVolume: () => Promise<number>;
  setVolume: (volume: number) => Promise<void>;
  /** Reports levels, not keys: `setVolume` also emits, and a press at the limit does not. */
  subscribeToVolume: Subscribe<number>;
}

export type VolumeControl = Pick<VolumeService, 'getVolume' | 'setVolume'>;

export type Speaker = 'loudspeaker' | 'earpiece';

export type ToneChannel = 'left' | 'right' | 'both';

/** The name of a WAV file in `assets/tones`, which the native projects bundle. */
export function getToneName(channel: ToneChannel): string {
  return `tone_${channel}`;
}

export type AudioAccessory = 'wired' | 'wireless';

/** Mono, 16 bits a sample. */
export interface PcmAudio {
  samples: Int16Array;
  sampleRateHz: number;
}

export interface MicrophoneDescriptor {
  id: string;
  /** The system's lowercase name for the position, such as `bottom`. Empty where it gives none. */
  location: string;
}

/** The devices that were in use. Null where the system named none. */
export interface AudioRoute {
  output: Speaker | 'external' | null;
  /** The `id` of a built-in microphone, or `external`. */
  input: string | null;
}

export interface LoopbackRequest {
  microphoneId: string;
  speaker: Speaker;
  /** Null records without a tone. */
  toneChannel: ToneChannel | null;
  toneDelayMs: number;
  durationMs: number;
}

export interface LoopbackRecording extends PcmAudio {
  /** Read early in the recording and again at its end. */
  routes: readonly AudioRoute[];
  /** Android can combine several microphones behind one routed input. Empty where it is not told. */
  activeMicrophoneIds: readonly string[];
  /** 1 when the route mixes both channels into one. Null where the system does not say. */
  outputChannelCount: number | null;
  /** The volume of the output route, from 0 to 1. */
  outputVolume: number;
}

export interface AudioLoopbackService {
  listMicrophones: () => Promise<MicrophoneDescriptor[]>;
  hasEarpiece: () => Promise<boolean>;
  isMonoAudioEnabled: () => Promise<boolean>;
  listAccessories: () => Promise<AudioAccessory[]>;
  subscribeToAccessories: Subscribe<AudioAccessory[]>;
  /** Precedes `recordAudio`. Resolves to false while a call or another app holds the audio. */
  selectRoute: (microphoneId: string, speaker: Speaker) => Promise<boolean>;
  restoreRoute: () => Promise<void>;
  /** Resolves to null when a call, another app or `cancelRecording` takes the audio away. */
  recordAudio: (request: LoopbackRequest) => Promise<LoopbackRecording | null>;
  cancelRecording: () => void;
  /** Android's privacy switch cannot be read. It shows only by silencing the latest recording. */
  wasRecordingSilenced: () => Promise<boolean>;
}

/** Each call resolves when the sound has ended, or has stopped because `signal` aborted. */
export interface AudioPlayerService {
  /** Plays on the media route: headphones when connected, otherwise the loudspeaker. */
  playTone: (channel: ToneChannel, signal: AbortSignal) => Promise<void>;
  playRecording: (audio: PcmAudio, speaker: Speaker, signal: AbortSignal) => Promise<void>;
}

export interface AudioServices {
  volume: VolumeService;
  /** Android only: the earpiece has a volume of its own there. */
  callVolume: VolumeControl;
  audioLoopback: AudioLoopbackService;
  audioPlayer: AudioPlayerService;
}
