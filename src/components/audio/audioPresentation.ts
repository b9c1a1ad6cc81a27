import type { AreaPresentation } from '../runner/stepPresentation';

export const audioPresentation: AreaPresentation = { steps: [] };
