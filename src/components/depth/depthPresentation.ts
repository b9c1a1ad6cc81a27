import { depthSensorStep, faceMappingStep } from '@/diagnostics/depth/depthSteps';

import { presentStep, type ResultDrawings } from '../runner/stepPresentation';

import { DepthSensorDetails, FaceMappingDetails } from './DepthDetails';
import { DepthSensorView, FaceMappingView } from './DepthViews';

export const depthPresentations = {
  depthSensor: presentStep(depthSensorStep, { View: DepthSensorView, keepsInstruction: true }),
  faceMapping: presentStep(faceMappingStep, { View: FaceMappingView, keepsInstruction: true }),
};

export const depthDrawings: ResultDrawings = {
  depth_sensor: DepthSensorDetails,
  face_mapping: FaceMappingDetails,
};
