import { convertSubscription } from '@/utils/convertSubscription';

import { CameraProbe } from '../../../modules/camera-probe';

import type { CameraProbeService } from './cameraServices';

export const cameraProbeAdapter: CameraProbeService = {
  listLenses: () => CameraProbe.listLenses(),
  openLens: lensId => CameraProbe.openLens(lensId),
  closeLens: () => CameraProbe.closeLens(),
  readFrame: () => CameraProbe.readFrame(),
  wasInterrupted: () => CameraProbe.wasInterrupted(),
  startAutofocus: () => CameraProbe.startAutofocus(),
  subscribeToFocusLock: listener =>
    convertSubscription(CameraProbe.addListener('onFocusLock', listener)),
  setLensPosition: lensPosition => CameraProbe.setLensPosition(lensPosition),
  lockExposure: () => CameraProbe.lockExposure(),
  setTorch: isOn => CameraProbe.setTorch(isOn),
};
