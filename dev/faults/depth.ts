import { READING_DISTANCE_MM } from '../fakes/depth/depthScenes';

import type { Condition, Fault } from './row';

export const DEPTH_FAULTS: Record<string, Fault> = {};

export const DEPTH_CONDITIONS: Record<string, Condition> = {
  no_face: {
    label: 'Nobody in view',
    testKeys: ['face_mapping'],
    setEnabled: ({ depth }, isEnabled) => {
      depth.state.faceDistanceMm = isEnabled ? null : READING_DISTANCE_MM;
    },
  },
};
