import type { AreaPresentation } from '../runner/stepPresentation';

export const depthPresentation: AreaPresentation = { steps: [] };
