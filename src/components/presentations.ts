import { quickChecksStep } from '@/diagnostics/quickChecksStep';
import type { StepId } from '@/diagnostics/runner/step';

import { audioPresentations } from './audio/audioPresentation';
import { cameraPresentations } from './camera/cameraPresentation';
import { connectivityPresentations } from './connectivity/connectivityPresentation';
import { depthDrawings, depthPresentations } from './depth/depthPresentation';
import { hardwarePresentations } from './hardware/hardwarePresentation';
import { QuickChecksView } from './runner/QuickChecksView';
import { presentStep, type ResultDrawings, type StepPresentation } from './runner/stepPresentation';
import { screenDrawings, screenPresentations } from './screen/screenPresentation';
import { sensorsPresentations } from './sensors/sensorsPresentation';

export const STEP_PRESENTATIONS: Record<StepId, StepPresentation> = {
  quickChecks: presentStep(quickChecksStep, { View: QuickChecksView }),
  ...audioPresentations,
  ...cameraPresentations,
  ...connectivityPresentations,
  ...depthPresentations,
  ...hardwarePresentations,
  ...screenPresentations,
  ...sensorsPresentations,
};

export const RESULT_DRAWINGS: ResultDrawings = { ...depthDrawings, ...screenDrawings };
