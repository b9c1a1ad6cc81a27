import type { AreaTexts } from '../areaTexts';

export const audioTexts = {
  tests: {
    loudspeaker: { name: 'Loudspeaker', description: '', passed: '' },
    earpiece: { name: 'Earpiece', description: '', passed: '' },
    microphone_bottom: { name: 'Bottom microphone', description: '', passed: '' },
    microphone_front: { name: 'Front microphone', description: '', passed: '' },
    microphone_back: { name: 'Back microphone', description: '', passed: '' },
    microphone_extra: { name: 'Other microphones', description: '', passed: '' },
    headphones: { name: 'Headphones', description: '', passed: '' },
  },
  reasons: {},
  measurements: {},
} as const satisfies AreaTexts;
