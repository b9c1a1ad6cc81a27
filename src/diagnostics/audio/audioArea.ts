import type { DiagnosticArea } from '../runner/step';

export const audioArea: DiagnosticArea = { steps: [], probes: {} };
