import type { AreaTexts } from '../areaTexts';

export const hardwareTexts = {
  tests: {
    button_volume_up: { name: 'Volume up button', description: '', passed: '' },
    button_volume_down: { name: 'Volume down button', description: '', passed: '' },
    button_power: { name: 'Power button', description: '', passed: '' },
    button_mute: { name: 'Ring switch or Action button', description: '', passed: '' },
    button_camera: { name: 'Camera Control', description: '', passed: '' },
    vibration: { name: 'Vibration', description: '', passed: '' },
    storage: {
      name: 'Storage',
      description: 'Writes a small file and reads it back',
      passed: '{{freeGb}} GB free of {{advertisedGb}} GB',
      limitation: 'The system keeps part of the advertised capacity for itself.',
    },
    battery_level: { name: 'Battery', description: '', passed: '' },
    charging_state: { name: 'Charging status', description: '', passed: '' },
  },
  reasons: {
    storage_full: {
      summary: 'No room for a test file',
      advice: 'Free up a little space, then try again.',
    },
    storage_corrupt: {
      summary: 'A test file could not be saved and read back',
      advice: 'The storage has free space but did not keep a small file intact.',
    },
  },
  measurements: {
    advertisedGb: { label: 'Advertised capacity', value: '{{value}} GB' },
    usableGb: { label: 'Usable capacity', value: '{{value}} GB' },
    freeGb: { label: 'Free space', value: '{{value}} GB' },
    isFileIntact: { label: 'Test file read back intact' },
  },
} as const satisfies AreaTexts;
