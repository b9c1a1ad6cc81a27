import type { DiagnosticArea } from '../runner/step';

export const connectivityArea: DiagnosticArea = { steps: [], probes: {} };
