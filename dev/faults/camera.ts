import { LENS_KEYS } from '@/diagnostics/camera/lenses';

import { setMembership, type Condition, type Fault } from './row';

export const CAMERA_FAULTS: Record<string, Fault> = {};

export const CAMERA_CONDITIONS: Record<string, Condition> = {
  list_empty_at_start: {
    label: 'No lens listed for the first second',
    testKeys: LENS_KEYS,
    setEnabled: ({ camera }, isEnabled) => {
      camera.hardware.emptyListMs = isEnabled ? 1000 : 0;
    },
  },
  declared_component_absent: {
    label: 'Flash declared, but never fitted',
    testKeys: ['flash'],
    platform: 'android',
    setEnabled: ({ phone }, isEnabled) => {
      setMembership(phone.components, 'flash', !isEnabled);
      setMembership(phone.unfittedComponents, 'flash', isEnabled);
    },
  },
};
