import { AUDIO_LIMITS } from '@probewise/core';

import { MICROPHONE_KEYS, type MicrophoneKey } from '@/diagnostics/audio/microphones';
import type {
  AudioAccessory,
  AudioLoopbackService,
  AudioPlayerService,
  AudioRoute,
  LoopbackRecording,
  LoopbackRequest,
  ToneChannel,
  VolumeControl,
} from '@/services/audio/audioServices';
import { waitForDuration } from '@/utils/async';
import { createEmitter } from '@/utils/emitter';

import type { SimulatedPhone } from '../SimulatedPhone';

import { synthesizeRecording, type SoundField } from './acoustics';

const ROUTE_SETUP_MS = 200;
const SOUND_DURATION_MS = 1200;
const VOICE = { signalRms: 0.05, signalHz: 220 };
const DEAD_MICROPHONE: SoundField = { noiseRms: 0.0001, signalRms: 0, signalHz: 0 };
const MIN_AUDIBLE_SAMPLE = 500;

/** The tone's level at full volume. */
const TONE_RMS = { loudspeaker: 0.03, earpiece: 0.006, external: 0.03 };
const MICROPHONE_GAINS: Record<MicrophoneKey, number> = {
  microphone_bottom: 1,
  microphone_back: 0.5,
  microphone_front: 0.8,
  microphone_extra: 0.6,
};

export const QUIET_ROOM_RMS = 0.004;

/** 16 dB above a voice. */
export const NOISY_ROOM_RMS = 0.315;

/** The speakers and microphones of a simulated phone, and the room around them. */
export class FakeAudioHardware {
  roomNoiseRms = QUIET_ROOM_RMS;
  callVolume = 0.4;
  /** A stereo channel that is silent on the loudspeaker and in headphones. */
  deadChannel: ToneChannel | null = null;
  /** Every speaker plays both channels, so a working one stands in for a dead one. */
  isMonoAudio = false;
  /** Noise suppression that removes a steady tone but keeps speech. */
  toneSuppressingMicrophones: (string | null)[] = [];
  /** A call or another app holds the audio hardware. */
  isBusy = false;
  /** What the system uses instead of a requested speaker or microphone. */
  outputSubstitutes: Partial<Record<string, AudioRoute['output']>> = {};
  inputSubstitutes: Partial<Record<string, string>> = {};
  /** Whether a person could hear the latest sound of each kind. */
  readonly audibility: Partial<Record<ToneChannel | 'playback', boolean>> = {};

  private accessories: AudioAccessory[] = [];
  private readonly accessoryChanges = createEmitter<AudioAccessory[]>();
  private recordingController = new AbortController();

  constructor(
    private readonly phone: SimulatedPhone,
    private readonly media: { volume: number }
  ) {}

  readonly callVolumeService: VolumeControl = {
    getVolume: () => Promise.resolve(this.callVolume),
    setVolume: volume => {
      this.callVolume = volume;
      return Promise.resolve();
    },
  };

  readonly loopbackService: AudioLoopbackService = {
    listMicrophones: () =>
      Promise.resolve(
        MICROPHONE_KEYS.filter(key => this.phone.components.has(key)).map(key => ({
          id: key,
          location: key === 'microphone_extra' ? 'top' : key.replace('microphone_', ''),
        }))
      ),
    hasEarpiece: () => Promise.resolve(this.phone.components.has('earpiece')),
    isMonoAudioEnabled: () => Promise.resolve(this.isMonoAudio),
    listAccessories: () => Promise.resolve(this.accessories),
    subscribeToAccessories: this.accessoryChanges.subscribe,
    recordAudio: request => this.recordAudio(request),
    cancelRecording: () => this.recordingController.abort(),
  };

  readonly playerService: AudioPlayerService = {
    playTone: (channel, signal) => {
      const output = this.accessories.length > 0 ? 'external' : 'loudspeaker';
      this.audibility[channel] = this.getOutputRms(output, channel) > 0;
      return this.runActivity('Playing a tone', SOUND_DURATION_MS, signal);
    },
    playRecording: ({ samples }, speaker, signal) => {
      const hasSound = samples.some(sample => sample > MIN_AUDIBLE_SAMPLE);
      this.audibility.playback = hasSound && this.getOutputRms(speaker, 'both') > 0;
      return this.runActivity('Playing a recording', SOUND_DURATION_MS, signal);
    },
  };

  setAccessories(accessories: AudioAccessory[]): void {
    this.accessories = accessories;
    this.accessoryChanges.emit(accessories);
  }

  private async runActivity(caption: string, durationMs: number, signal: AbortSignal) {
    const stopActivity = this.phone.startActivity(caption);
    await waitForDuration(durationMs, signal);
    stopActivity();
  }

  private getVolume(output: AudioRoute['output']): number {
    const hasCallVolume = this.phone.spec.info.platform === 'android';
    return output === 'earpiece' && hasCallVolume ? this.callVolume : this.media.volume;
  }

  private getOutputRms(output: AudioRoute['output'], channel: ToneChannel): number {
    if (output === null || (channel === this.deadChannel && !this.isMonoAudio)) return 0;
    const component = output === 'external' ? 'headphones' : output;
    if (this.phone.brokenComponents.has(component)) return 0;
    return TONE_RMS[output] * this.getVolume(output);
  }

  private readRoute({ microphoneId, speaker }: LoopbackRequest): AudioRoute {
    if (this.accessories.length > 0) return { input: 'external', output: 'external' };
    return {
      input: this.inputSubstitutes[microphoneId] ?? microphoneId,
      output: this.outputSubstitutes[speaker] ?? speaker,
    };
  }

  /** Without a tone, the user speaks. */
  private getSoundField({ input, output }: AudioRoute, channel: ToneChannel | null): SoundField {
    const microphoneKey = MICROPHONE_KEYS.find(key => key === input);
    if (microphoneKey !== undefined && !this.phone.isWorking(microphoneKey)) return DEAD_MICROPHONE;
    if (channel === null) return { ...VOICE, noiseRms: this.roomNoiseRms };
    const gain = microphoneKey === undefined ? 1 : MICROPHONE_GAINS[microphoneKey];
    const signalRms = this.toneSuppressingMicrophones.includes(input)
      ? 0
      : gain * this.getOutputRms(output, channel);
    return { noiseRms: this.roomNoiseRms, signalRms, signalHz: AUDIO_LIMITS.toneHz };
  }

  private async recordAudio(request: LoopbackRequest): Promise<LoopbackRecording | null> {
    this.recordingController = new AbortController();
    const { signal } = this.recordingController;
    const initialRoute = this.readRoute(request);
    await this.runActivity('Recording', ROUTE_SETUP_MS + request.durationMs, signal);
    if (signal.aborted || this.isBusy) return null;

    const route = this.readRoute(request);
    const channel = request.toneChannel;
    if (channel !== null) this.audibility[channel] = this.getOutputRms(route.output, channel) > 0;
    return {
      ...synthesizeRecording(this.getSoundField(route, channel)),
      routes: [initialRoute, route],
      outputVolume: this.getVolume(route.output),
    };
  }
}
