import type { DiagnosticArea } from '../runner/step';

export const sensorsArea: DiagnosticArea = { steps: [], probes: {} };
