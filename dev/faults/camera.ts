import { LENS_KEYS } from '@/diagnostics/camera/lenses';

import type { PictureDefect } from '../fakes/camera/pictureDefects';

import { setMembership, type Condition, type Fault } from './row';

export const REAR_CAMERA_TEST_KEYS = [
  ...LENS_KEYS.filter(lensKey => lensKey !== 'camera_front'),
  'autofocus',
  'flash',
] as const;

function createMainLensFault(label: string, defect: PictureDefect): Fault {
  const entry = { lensKey: 'camera_main', defect } as const;
  return {
    label,
    testKeys: [entry.lensKey],
    setEnabled: ({ camera }, isEnabled) => setMembership(camera.hardware.defects, entry, isEnabled),
  };
}

export const CAMERA_FAULTS: Record<string, Fault> = {
  camera_band: createMainLensFault('Black band in the main camera', {
    kind: 'lines',
    direction: 'rows',
    starts: [0.7],
    thickness: 0.3,
    level: 0,
    opacity: 1,
  }),
  camera_stripes: createMainLensFault('Fixed lines in the main camera', {
    kind: 'lines',
    direction: 'columns',
    starts: [0.25, 0.375, 0.625, 0.75],
    thickness: 0.01,
    level: 255,
    opacity: 0.5,
  }),
  camera_spot: createMainLensFault('Dark spot on the main lens', {
    kind: 'spot',
    x: 0.66,
    y: 0.3,
    areaFraction: 0.02,
    opacity: 0.6,
    softness: 0.3,
  }),
  camera_defocus: {
    label: 'Blurred ultra-wide, or else front, camera',
    testKeys: ['camera_ultrawide', 'camera_front'],
    setEnabled: ({ camera, phone }, isEnabled) => {
      const lensKey = phone.components.has('camera_ultrawide')
        ? 'camera_ultrawide'
        : 'camera_front';
      camera.hardware.blurRadiusFractions[lensKey] = isEnabled ? 0.04 : 0;
    },
  },
};

export const CAMERA_CONDITIONS: Record<string, Condition> = {
  fine_texture: {
    label: 'Cameras see only cobblestones',
    testKeys: REAR_CAMERA_TEST_KEYS,
    setEnabled: ({ camera }, isEnabled) => {
      camera.hardware.aims.back.scene = isEnabled ? 'cobbles' : 'room';
    },
  },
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
