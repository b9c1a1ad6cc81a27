import { audioArea } from './audio/audioArea';
import { cameraArea } from './camera/cameraArea';
import { connectivityArea } from './connectivity/connectivityArea';
import { depthArea } from './depth/depthArea';
import { hardwareArea } from './hardware/hardwareArea';
import { createAutomaticStep } from './runner/automaticStep';
import type { DiagnosticArea, Step } from './runner/step';
import { screenArea } from './screen/screenArea';
import { sensorsArea } from './sensors/sensorsArea';

export const DIAGNOSTIC_AREAS: readonly DiagnosticArea[] = [
  screenArea,
  audioArea,
  cameraArea,
  depthArea,
  hardwareArea,
  sensorsArea,
  connectivityArea,
];

export const automaticStep = createAutomaticStep(
  DIAGNOSTIC_AREAS.flatMap(area => area.automaticChecks ?? [])
);

/** The steps of a full checkup, in order. */
export const CHECKUP_STEPS: readonly Step[] = [
  automaticStep,
  ...DIAGNOSTIC_AREAS.flatMap(area => area.steps),
];
