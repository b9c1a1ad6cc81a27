import type { LensKey } from '@/diagnostics/camera/lenses';
import type { LensDescriptor } from '@/services/camera/cameraServices';

import type { SimulatedPhone } from '../SimulatedPhone';

export const LENS_IDS: Record<LensKey, string> = {
  camera_main: '0',
  camera_front: '1',
  camera_ultrawide: '2',
  camera_telephoto: '3',
  camera_extra: '4',
};

const OPTICS = {
  camera_main: { type: 'wide', focalLengthMm: 4.3, sensorWidthMm: 5.6 },
  camera_ultrawide: { type: 'ultrawide', focalLengthMm: 1.8, sensorWidthMm: 4.6 },
  camera_telephoto: { type: 'telephoto', focalLengthMm: 6, sensorWidthMm: 4 },
  camera_front: { type: 'wide', focalLengthMm: 3.3, sensorWidthMm: 4.4 },
  camera_extra: { type: 'wide', focalLengthMm: 2.1, sensorWidthMm: 2.8 },
} as const;

/** Along the frame's long side. */
export function getFieldOfViewDeg(lensKey: LensKey): number {
  const { focalLengthMm, sensorWidthMm } = OPTICS[lensKey];
  return (360 / Math.PI) * Math.atan(sensorWidthMm / (2 * focalLengthMm));
}

export function describeLens(phone: SimulatedPhone, lensKey: LensKey): LensDescriptor {
  const { type, ...dimensions } = OPTICS[lensKey];
  const hasTorch = lensKey !== 'camera_front' && phone.components.has('flash');
  const hasAutofocus = lensKey === 'camera_main' && phone.components.has('autofocus');
  return {
    id: LENS_IDS[lensKey],
    facing: lensKey === 'camera_front' ? 'front' : 'back',
    hasAutofocus,
    hasManualFocus: hasAutofocus,
    hasTorch,
    isTorchAvailable: hasTorch,
    optics:
      phone.spec.info.platform === 'ios'
        ? { type, name: lensKey }
        : { ...dimensions, isLogical: false },
  };
}
