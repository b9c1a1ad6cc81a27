import type { DiagnosticArea } from '../runner/step';

export const cameraArea: DiagnosticArea = { steps: [], probes: {} };
