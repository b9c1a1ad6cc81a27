import type { DiagnosticArea } from '../runner/step';

export const depthArea: DiagnosticArea = { steps: [], probes: {} };
