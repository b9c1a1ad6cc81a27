import { MICROPHONE_KEYS } from '@/diagnostics/audio/microphones';

import { NOISY_ROOM_RMS, QUIET_ROOM_RMS } from '../fakes/audio/FakeAudioHardware';

import type { Condition, Fault } from './row';

export const AUDIO_FAULTS: Record<string, Fault> = {
  headphone_mode_stuck: {
    label: 'Stuck in headphone mode',
    testKeys: ['loudspeaker', 'earpiece'],
    setEnabled: ({ audio }, isEnabled) => audio.hardware.setAccessories(isEnabled ? ['wired'] : []),
  },
};

export const AUDIO_CONDITIONS: Record<string, Condition> = {
  noisy_room: {
    label: 'Noisy room',
    testKeys: ['loudspeaker', 'earpiece', ...MICROPHONE_KEYS],
    setEnabled: ({ audio }, isEnabled) => {
      audio.hardware.roomNoiseRms = isEnabled ? NOISY_ROOM_RMS : QUIET_ROOM_RMS;
    },
  },
};
