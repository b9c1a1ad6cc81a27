import type { AreaPresentation } from '../runner/stepPresentation';

export const hardwarePresentation: AreaPresentation = { steps: [] };
