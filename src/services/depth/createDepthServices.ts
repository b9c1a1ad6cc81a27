import { createDepthCameraAdapter } from './depthCameraAdapter';
import type { DepthServices } from './depthServices';

export function createDepthServices(): DepthServices {
  return { depthCamera: createDepthCameraAdapter() };
}
