import { MICROPHONE_KEYS } from '@/diagnostics/audio/microphones';

import { convertDbToGain } from '../audio/synthesis';
import type { DriverWear } from '../fakes/audio/acoustics';
import { QUIET_ROOM_RMS, TYPICAL_LATENCY_MS, VOICE_RMS } from '../fakes/audio/FakeSoundPath';

import type { Condition, Fault } from './row';

const LOOPBACK_KEYS = ['loudspeaker', 'earpiece', ...MICROPHONE_KEYS] as const;
const WEAK_GAIN_DB = -35;

function createWornSpeakerFault(label: string, field: keyof DriverWear, value: number): Fault {
  return {
    label,
    testKeys: ['loudspeaker'],
    setEnabled: ({ audio }, isEnabled) => {
      const { driverWear } = audio.soundPath;
      driverWear.bottom = { ...driverWear.bottom, [field]: isEnabled ? value : undefined };
    },
  };
}

export const AUDIO_FAULTS: Record<string, Fault> = {
  speaker_buzz: createWornSpeakerFault('Buzzing speaker', 'buzzDb', -20),
  speaker_dropout: createWornSpeakerFault('Speaker cuts out', 'gapMs', 30),
  speaker_weak: createWornSpeakerFault('Weak speaker', 'gainDb', WEAK_GAIN_DB),
  microphone_weak: {
    label: 'Weak primary microphone',
    testKeys: ['microphone_bottom', 'microphone_front'],
    setEnabled: ({ audio, phone }, isEnabled) => {
      const key = phone.components.has('microphone_bottom')
        ? 'microphone_bottom'
        : 'microphone_front';
      audio.soundPath.microphoneGainsDb[key] = isEnabled ? WEAK_GAIN_DB : 0;
    },
  },
  speaker_dead_mixed: {
    label: 'Top speaker plays for a dead bottom one',
    testKeys: ['loudspeaker'],
    setEnabled: ({ audio }, isEnabled) => {
      audio.soundPath.soleDriver = isEnabled ? 'top' : null;
    },
  },
  headphone_mode_stuck: {
    label: 'Stuck in headphone mode',
    testKeys: ['loudspeaker', 'earpiece'],
    setEnabled: ({ audio }, isEnabled) => {
      audio.hardware.isHeadphoneModeStuck = isEnabled;
    },
  },
};

export const AUDIO_CONDITIONS: Record<string, Condition> = {
  noisy_room: {
    label: 'Noisy room',
    testKeys: LOOPBACK_KEYS,
    setEnabled: ({ audio }, isEnabled) => {
      audio.soundPath.roomNoiseRms = isEnabled ? VOICE_RMS * convertDbToGain(16) : QUIET_ROOM_RMS;
    },
  },
  microphone_clipping: {
    label: 'Nearest microphone saturates',
    testKeys: LOOPBACK_KEYS,
    setEnabled: ({ audio }, isEnabled) => {
      audio.soundPath.nearFieldGainDb = isEnabled ? 24 : 0;
    },
  },
  late_tone: {
    label: 'Tone starts late',
    testKeys: LOOPBACK_KEYS,
    setEnabled: ({ audio }, isEnabled) => {
      audio.soundPath.outputLatencyMs = TYPICAL_LATENCY_MS + (isEnabled ? 500 : 0);
    },
  },
  balance_one_side: {
    label: 'Balance set to one side',
    testKeys: ['loudspeaker', 'headphones'],
    setEnabled: ({ audio }, isEnabled) => {
      audio.soundPath.balanceMutedChannel = isEnabled ? 'right' : null;
    },
  },
  microphone_muted: {
    label: 'Microphone access switched off',
    testKeys: LOOPBACK_KEYS,
    platform: 'android',
    setEnabled: ({ audio }, isEnabled) => {
      audio.hardware.isMicrophoneMuted = isEnabled;
    },
  },
};
