import type { MicrophoneKey } from '@/diagnostics/audio/microphones';
import type { Speaker, ToneChannel } from '@/services/audio/audioServices';

import { convertDbToGain } from '../../audio/synthesis';
import type { SimulatedPhone } from '../SimulatedPhone';

import { getDistanceCm, type Driver, type DriverWear, type SoundField } from './acoustics';

export const QUIET_ROOM_RMS = 0.0015;
export const VOICE_RMS = 0.05;
export const TYPICAL_LATENCY_MS = 60;

const SELF_NOISE_RMS = 0.0001;

/** The tone's level 1 cm from each driver at full volume. */
const TONE_RMS: Record<Driver, number> = { top: 1.2, bottom: 1.2, earpiece: 0.3 };

/** The gain of a volume setting is about its cube, so 0.7 is 18 dB above 0.35. */
const VOLUME_EXPONENT = 3;

const NEAR_FIELD_CM = 4;

/** A sound as a person perceives it. */
export interface PlayedSound {
  driver: Driver | 'headphones';
  /** Relative to a healthy driver at full volume. */
  gain: number;
  isDistorted: boolean;
}

/** The speakers and microphones of a simulated device, and the room around them. */
export class FakeSoundPath {
  roomNoiseRms = QUIET_ROOM_RMS;
  voiceRms = VOICE_RMS;
  outputLatencyMs = TYPICAL_LATENCY_MS;
  /** Raises the tone at a microphone within `NEAR_FIELD_CM` of its driver. */
  nearFieldGainDb = 0;
  driverWear: Partial<Record<Driver, DriverWear>> = {};
  microphoneGainsDb: Partial<Record<MicrophoneKey, number>> = {};
  /** Noise suppression that removes a steady tone but keeps speech. */
  toneSuppressingMicrophones: MicrophoneKey[] = [];
  /** Plays both channels of the loudspeaker, in place of the device's own drivers. */
  soleDriver: Driver | null = null;
  /** A channel that a fault silences on the loudspeaker and in headphones. */
  deadChannel: ToneChannel | null = null;
  /** A channel that the balance setting silences. */
  balanceMutedChannel: ToneChannel | null = null;
  /** The setting under which every speaker plays both channels. */
  isMonoAudio = false;

  constructor(private readonly phone: SimulatedPhone) {}

  playSound(output: Speaker | 'headphones', channel: ToneChannel, volume: number): PlayedSound {
    const driver = output === 'loudspeaker' ? this.getChannelDriver(channel) : output;
    const {
      gainDb = 0,
      buzzDb,
      gapMs,
    } = driver === 'headphones' ? {} : (this.driverWear[driver] ?? {});
    const isChannelSilent =
      [this.deadChannel, this.balanceMutedChannel].includes(channel) && !this.isMonoAudio;
    const isSilent = isChannelSilent || this.phone.brokenComponents.has(output);
    return {
      driver,
      gain: isSilent ? 0 : convertDbToGain(gainDb) * volume ** VOLUME_EXPONENT,
      isDistorted: buzzDb !== undefined || gapMs !== undefined,
    };
  }

  /** Without a `sound`, the user speaks. */
  getSoundField(
    microphone: MicrophoneKey,
    sound: PlayedSound | null,
    durationMs: number
  ): SoundField {
    const isWorking = this.phone.isWorking(microphone);
    const gain = isWorking ? convertDbToGain(this.microphoneGainsDb[microphone] ?? 0) : 0;
    const room = { durationMs, noiseRms: Math.hypot(gain * this.roomNoiseRms, SELF_NOISE_RMS) };
    if (sound === null) return { ...room, voiceRms: gain * this.voiceRms };
    const { driver } = sound;
    if (driver === 'headphones' || this.toneSuppressingMicrophones.includes(microphone))
      return room;

    const distanceCm = getDistanceCm(driver, microphone, this.phone.spec.info.isTablet);
    const pathGain =
      convertDbToGain(distanceCm < NEAR_FIELD_CM ? this.nearFieldGainDb : 0) / distanceCm;
    const rms = TONE_RMS[driver] * sound.gain * pathGain * gain;
    return { ...room, tone: { ...this.driverWear[driver], rms, latencyMs: this.outputLatencyMs } };
  }

  private getChannelDriver(channel: ToneChannel): Driver {
    const isTop = channel === 'left' && this.phone.spec.hasMonoLoudspeaker !== true;
    return this.soleDriver ?? (isTop ? 'top' : 'bottom');
  }
}
