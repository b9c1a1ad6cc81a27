import type { ComponentProbe, ComponentProbes } from '../capabilities/probe';

import { findMainLens, LENS_KEYS, listLenses, type LensKey } from './lenses';

function createLensProbe(key: LensKey): ComponentProbe {
  return async ({ cameraProbe }) => {
    const lenses = await listLenses(cameraProbe);
    return lenses.length === 0 ? null : lenses.some(({ testKey }) => testKey === key);
  };
}

export const cameraProbes: ComponentProbes = {
  ...Object.fromEntries(LENS_KEYS.map(key => [key, createLensProbe(key)])),
  autofocus: async ({ cameraProbe }) => (await findMainLens(cameraProbe))?.hasAutofocus ?? null,
  flash: async ({ cameraProbe }) => (await findMainLens(cameraProbe))?.hasTorch ?? null,
};
