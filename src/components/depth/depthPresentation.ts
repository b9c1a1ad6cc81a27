import { depthSensorStep, faceMappingStep } from '@/diagnostics/depth/depthSteps';

import { presentStep, type ResultDrawings } from '../runner/stepPresentation';

import { CoverageMap } from './CoverageMap';
import { DepthSensorView, FaceMappingView } from './DepthViews';

export const depthPresentations = {
  depthSensor: presentStep(depthSensorStep, { View: DepthSensorView, keepsInstruction: true }),
  faceMapping: presentStep(faceMappingStep, { View: FaceMappingView, keepsInstruction: true }),
};

export const depthDrawings: ResultDrawings = { depth_sensor: CoverageMap };
