import { automaticStep } from '@/diagnostics/areas';
import type { Step } from '@/diagnostics/runner/step';

import { audioPresentation } from './audio/audioPresentation';
import { cameraPresentation } from './camera/cameraPresentation';
import { connectivityPresentation } from './connectivity/connectivityPresentation';
import { depthPresentation } from './depth/depthPresentation';
import { hardwarePresentation } from './hardware/hardwarePresentation';
import { AutomaticChecksView } from './runner/AutomaticChecksView';
import { presentStep, type ResultDrawings, type StepPresentation } from './runner/stepPresentation';
import { screenPresentation } from './screen/screenPresentation';
import { sensorsPresentation } from './sensors/sensorsPresentation';

const AREA_PRESENTATIONS = [
  screenPresentation,
  audioPresentation,
  cameraPresentation,
  depthPresentation,
  hardwarePresentation,
  sensorsPresentation,
  connectivityPresentation,
];

const STEP_PRESENTATIONS = [
  presentStep(automaticStep, {
    View: AutomaticChecksView,
    getTitle: t => t('runner.automatic.title'),
    getInstruction: (t, testKeys) =>
      t(
        testKeys.includes('accelerometer')
          ? 'runner.automatic.holdStill'
          : 'runner.automatic.instruction'
      ),
  }),
  ...AREA_PRESENTATIONS.flatMap(area => area.steps),
];

export function getStepPresentation(step: Step): StepPresentation {
  const presentation = STEP_PRESENTATIONS.find(({ stepId }) => stepId === step.id);
  if (presentation === undefined) throw new Error(`step "${step.id}" has no presentation`);
  return presentation;
}

export const RESULT_DRAWINGS = AREA_PRESENTATIONS.reduce<ResultDrawings>(
  (drawings, area) => ({ ...drawings, ...area.resultDrawings }),
  {}
);
