import type { AreaPresentation } from '../runner/stepPresentation';

export const connectivityPresentation: AreaPresentation = { steps: [] };
