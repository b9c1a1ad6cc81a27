import { convertSubscription } from '@/utils/convertSubscription';

import { CameraProbe } from '../../../modules/camera-probe';

import type { CameraProbeService } from './cameraServices';
import { readUprightRotation } from './readUprightRotation';

export const cameraProbeAdapter: CameraProbeService = {
  listLenses: () => CameraProbe.listLenses(),
  openLens: lensId => CameraProbe.openLens(lensId),
  closeLens: () => CameraProbe.closeLens(),
  readFrame: async () => {
    const frame = await CameraProbe.readFrame();
    if (frame === null) return null;
    const { sensorRotationDeg, isFrontCamera, ...fields } = frame;
    return { ...fields, rotationDeg: await readUprightRotation(sensorRotationDeg, isFrontCamera) };
  },
  wasInterrupted: () => CameraProbe.wasInterrupted(),
  startAutofocus: () => CameraProbe.startAutofocus(),
  subscribeToFocusLock: listener =>
    convertSubscription(CameraProbe.addListener('onFocusLock', listener)),
  setLensPosition: lensPosition => CameraProbe.setLensPosition(lensPosition),
  lockExposure: () => CameraProbe.lockExposure(),
  setTorch: isOn => CameraProbe.setTorch(isOn),
};
