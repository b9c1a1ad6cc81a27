import type { DiagnosticArea } from '../runner/step';

import { displayStep } from './displayStep';
import { multitouchStep } from './multitouchStep';
import { touchGridStep } from './touchGridStep';

export const screenArea: DiagnosticArea = {
  steps: [touchGridStep, multitouchStep, displayStep],
  probes: {},
};
