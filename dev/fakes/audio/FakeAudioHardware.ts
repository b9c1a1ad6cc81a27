import { MICROPHONE_KEYS } from '@/diagnostics/audio/microphones';
import type {
  AudioAccessory,
  AudioLoopbackService,
  AudioPlayerService,
  LoopbackRecording,
  LoopbackRequest,
  Speaker,
  ToneChannel,
  VolumeControl,
} from '@/services/audio/audioServices';
import { waitForDuration } from '@/utils/async';
import { createEmitter } from '@/utils/emitter';

import type { SimulatedPhone } from '../SimulatedPhone';

import { synthesizeRecording } from './acoustics';
import type { FakeSoundPath, PlayedSound } from './FakeSoundPath';

const ROUTE_SETUP_MS = 200;
const SOUND_DURATION_MS = 1200;

/** The peak sample of a voice that a healthy microphone recorded. */
const VOICE_PEAK = 3300;

/** The audio system of a simulated device: its routes, volumes, recorder and player. */
export class FakeAudioHardware {
  /** The earpiece's volume: a stream of its own on Android, and that route's volume on iOS. */
  callVolume = 0.4;
  /** A call or another app holds the audio hardware. */
  isBusy = false;
  /** Android's privacy switch. */
  isMicrophoneMuted = false;
  /** The system lists wired headphones that are not there. */
  isHeadphoneModeStuck = false;
  outputChannelCount = 2;
  /** What the system uses instead of a requested speaker or microphone. */
  outputSubstitutes: Partial<Record<Speaker, Speaker>> = {};
  inputSubstitutes: Partial<Record<string, string>> = {};
  /** The microphones that the system reports as active in every recording. */
  activeMicrophoneIds: string[] = [];
  /** The latest sound of each kind. Null when it went to headphones that are not there. */
  readonly playedSounds: Partial<Record<ToneChannel | 'playback', PlayedSound | null>> = {};

  private accessories: AudioAccessory[] = [];
  private readonly accessoryChanges = createEmitter<AudioAccessory[]>();
  private recordingController = new AbortController();
  private selectedSpeaker: Speaker = 'loudspeaker';
  private wasRecordingSilenced = false;

  constructor(
    private readonly phone: SimulatedPhone,
    private readonly soundPath: FakeSoundPath,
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
    isMonoAudioEnabled: () => Promise.resolve(this.soundPath.isMonoAudio),
    listAccessories: () => Promise.resolve(this.listAccessories()),
    subscribeToAccessories: this.accessoryChanges.subscribe,
    selectRoute: (_, speaker) => {
      this.selectSpeaker(speaker);
      return Promise.resolve(true);
    },
    restoreRoute: () => {
      this.selectSpeaker('loudspeaker');
      return Promise.resolve();
    },
    recordAudio: request => this.recordAudio(request),
    cancelRecording: () => this.recordingController.abort(),
    wasRecordingSilenced: () => Promise.resolve(this.wasRecordingSilenced),
  };

  readonly playerService: AudioPlayerService = {
    playTone: (channel, signal) => {
      const hasListener = !this.isHeadphoneModeStuck || this.accessories.length > 0;
      this.playedSounds[channel] = hasListener ? this.playSound('loudspeaker', channel) : null;
      return this.runActivity('Playing a tone', SOUND_DURATION_MS, signal);
    },
    playRecording: ({ samples }, speaker, signal) => {
      const sound = this.playSound(speaker, 'both');
      const peak = samples.reduce((max, sample) => (sample > max ? sample : max), 0);
      this.playedSounds.playback = { ...sound, gain: (sound.gain * peak) / VOICE_PEAK };
      return this.runActivity('Playing a recording', SOUND_DURATION_MS, signal);
    },
  };

  setAccessories(accessories: AudioAccessory[]): void {
    this.accessories = accessories;
    this.accessoryChanges.emit(this.listAccessories());
  }

  private listAccessories(): AudioAccessory[] {
    return this.isHeadphoneModeStuck ? ['wired'] : this.accessories;
  }

  private async runActivity(caption: string, durationMs: number, signal: AbortSignal) {
    const stopActivity = this.phone.startActivity(caption);
    await waitForDuration(durationMs, signal);
    stopActivity();
  }

  /** On iOS the media volume is that of the selected route, so a change of route swaps the two. */
  private selectSpeaker(speaker: Speaker): void {
    if (this.phone.spec.info.platform !== 'ios' || speaker === this.selectedSpeaker) return;
    this.selectedSpeaker = speaker;
    [this.media.volume, this.callVolume] = [this.callVolume, this.media.volume];
  }

  private getVolume(speaker: Speaker): number {
    return speaker === this.selectedSpeaker ? this.media.volume : this.callVolume;
  }

  private playSound(speaker: Speaker, channel: ToneChannel): PlayedSound {
    const output = this.listAccessories().length > 0 ? 'headphones' : speaker;
    return this.soundPath.playSound(output, channel, this.getVolume(speaker));
  }

  private async recordAudio(request: LoopbackRequest): Promise<LoopbackRecording | null> {
    const { microphoneId, toneChannel, durationMs } = request;
    const input = this.inputSubstitutes[microphoneId] ?? microphoneId;
    const output = this.outputSubstitutes[request.speaker] ?? request.speaker;
    const readRoute = () =>
      this.listAccessories().length > 0
        ? ({ input: 'external', output: 'external' } as const)
        : { input: this.inputSubstitutes[microphoneId] ?? microphoneId, output };

    this.recordingController = new AbortController();
    const { signal } = this.recordingController;
    const initialRoute = readRoute();
    await this.runActivity('Recording', ROUTE_SETUP_MS + durationMs, signal);
    this.wasRecordingSilenced = this.isMicrophoneMuted && !this.isBusy;
    if (signal.aborted || this.isBusy || this.isMicrophoneMuted) return null;

    const sound = toneChannel && this.playSound(output, toneChannel);
    if (toneChannel !== null) this.playedSounds[toneChannel] = sound;
    const microphone = MICROPHONE_KEYS.find(key => key === input) ?? 'microphone_extra';
    return {
      ...synthesizeRecording(this.soundPath.getSoundField(microphone, sound, durationMs)),
      routes: [initialRoute, readRoute()],
      activeMicrophoneIds: this.activeMicrophoneIds,
      outputChannelCount: this.outputChannelCount,
      outputVolume: this.getVolume(output),
    };
  }
}
