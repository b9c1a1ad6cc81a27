import type { AreaTexts } from '../areaTexts';

export const sensorsTexts = {
  tests: {
    biometrics: { name: 'Face or fingerprint unlock', description: '', passed: '' },
    accelerometer: { name: 'Accelerometer', description: '', passed: '' },
    gyroscope: { name: 'Gyroscope', description: '', passed: '' },
    compass: { name: 'Compass', description: '', passed: '' },
    proximity: { name: 'Proximity sensor', description: '', passed: '' },
    ambient_light: { name: 'Light sensor', description: '', passed: '' },
    barometer: { name: 'Barometer', description: '', passed: '' },
    ultra_wideband: { name: 'Ultra-wideband', description: '', passed: '' },
  },
  reasons: {},
  measurements: {},
} as const satisfies AreaTexts;
