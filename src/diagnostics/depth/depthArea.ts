import type { DiagnosticArea } from '../runner/step';

import { depthSensorStep, faceMappingStep } from './depthSteps';

export const depthArea: DiagnosticArea = {
  steps: [depthSensorStep, faceMappingStep],
  probes: {
    depth_sensor: ({ depthCamera }) => depthCamera.isAvailable('rear'),
    face_mapping: ({ depthCamera }) => depthCamera.isAvailable('front'),
  },
};
