import type { Reason } from '@probewise/core';

import { depthSensorStep, faceMappingStep } from '@/diagnostics/depth/depthSteps';
import type { DepthCameraSide } from '@/services/depth/depthServices';

import {
  presentStep,
  type AreaPresentation,
  type StepPresentation,
} from '../runner/stepPresentation';

import { CoverageMap } from './CoverageMap';
import { DepthSensorView, FaceMappingView } from './DepthViews';

/** The question whose "yes" rules out `reason`. */
function selectQuestion(side: DepthCameraSide, reason: Reason | undefined) {
  switch (reason) {
    case 'frozen':
    case 'dead_zone':
    case 'excess_noise':
    case 'intermittent':
    case 'static_depth':
    case 'wrong_scale':
      return reason;
    default:
      return side;
  }
}

function createTexts(
  side: DepthCameraSide
): Pick<StepPresentation, 'getInstruction' | 'getPrompt'> {
  return {
    getInstruction: t => t(`depth.${side}.instruction`),
    getPrompt: (t, _testKey, reason) => ({
      question: t(`depth.prompt.questions.${selectQuestion(side, reason)}`),
      hint: t(`depth.${side}.position`),
      passLabel: t('depth.prompt.pass'),
      failLabel: t('depth.prompt.fail'),
    }),
  };
}

export const depthPresentation: AreaPresentation = {
  steps: [
    presentStep(depthSensorStep, { View: DepthSensorView, ...createTexts('rear') }),
    presentStep(faceMappingStep, { View: FaceMappingView, ...createTexts('front') }),
  ],
  resultDrawings: { depth_sensor: CoverageMap },
};
