import type { AreaPresentation } from '../runner/stepPresentation';

export const cameraPresentation: AreaPresentation = { steps: [] };
