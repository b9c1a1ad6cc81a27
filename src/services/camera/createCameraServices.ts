import { cameraProbeAdapter } from './cameraProbeAdapter';
import type { CameraServices } from './cameraServices';
import { createPreviewAdapter } from './createPreviewAdapter';

export function createCameraServices(): CameraServices {
  return { cameraProbe: cameraProbeAdapter, cameraPreview: createPreviewAdapter() };
}
