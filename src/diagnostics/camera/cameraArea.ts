import type { ComponentProbe, DiagnosticArea } from '../runner/step';

import { flashStep } from './flashStep';
import { findMainLens, LENS_KEYS, listLenses, type LensKey } from './lenses';
import { lensStep } from './lensStep';

function createLensProbe(key: LensKey): ComponentProbe {
  return async ({ cameraProbe }) =>
    (await listLenses(cameraProbe)).some(({ testKey }) => testKey === key);
}

export const cameraArea: DiagnosticArea = {
  steps: [lensStep, flashStep],
  probes: {
    ...Object.fromEntries(LENS_KEYS.map(key => [key, createLensProbe(key)])),
    autofocus: async ({ cameraProbe }) => (await findMainLens(cameraProbe))?.hasAutofocus ?? null,
    flash: async ({ cameraProbe }) => (await findMainLens(cameraProbe))?.hasTorch ?? null,
  },
};
