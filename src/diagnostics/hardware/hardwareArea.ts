import type { DiagnosticArea } from '../runner/step';

import { checkStorage } from './checkStorage';

export const hardwareArea: DiagnosticArea = {
  steps: [],
  automaticChecks: [{ testKey: 'storage', runCheck: checkStorage }],
  probes: {},
};
