import type { AreaPresentation } from '../runner/stepPresentation';

export const sensorsPresentation: AreaPresentation = { steps: [] };
