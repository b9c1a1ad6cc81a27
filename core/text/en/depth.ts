import type { AreaTexts } from '../areaTexts';

export const depthTexts = {
  tests: {
    depth_sensor: { name: 'Depth sensor', description: '', passed: '' },
    face_mapping: { name: 'Face-mapping camera', description: '', passed: '' },
  },
  reasons: {},
  measurements: {},
} as const satisfies AreaTexts;
