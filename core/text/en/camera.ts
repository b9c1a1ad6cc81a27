import type { AreaTexts } from '../areaTexts';

export const cameraTexts = {
  tests: {
    camera_main: { name: 'Main camera', description: '', passed: '' },
    camera_ultrawide: { name: 'Ultra-wide camera', description: '', passed: '' },
    camera_telephoto: { name: 'Telephoto camera', description: '', passed: '' },
    camera_front: { name: 'Front camera', description: '', passed: '' },
    camera_extra: { name: 'Other cameras', description: '', passed: '' },
    autofocus: { name: 'Autofocus', description: '', passed: '' },
    flash: { name: 'Flash', description: '', passed: '' },
  },
  reasons: {},
  measurements: {},
} as const satisfies AreaTexts;
