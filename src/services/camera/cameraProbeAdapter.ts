import { CameraProbe } from '../../../modules/camera-probe';

import type { CameraProbeService } from './cameraServices';

export const cameraProbeAdapter: CameraProbeService = {
  listLenses: () => CameraProbe.listLenses(),
  openLens: lensId => CameraProbe.openLens(lensId),
  closeLens: () => CameraProbe.closeLens(),
  readFrame: () => CameraProbe.readFrame(),
  wasInterrupted: () => CameraProbe.wasInterrupted(),
  startAutofocus: () => CameraProbe.startAutofocus(),
  subscribeToFocusLock: listener => {
    const subscription = CameraProbe.addListener('onFocusLock', listener);
    return () => subscription.remove();
  },
  setLensPosition: lensPosition => CameraProbe.setLensPosition(lensPosition),
};
