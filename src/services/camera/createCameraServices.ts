import type { CameraServices } from './cameraServices';

export function createCameraServices(): CameraServices {
  return {};
}
