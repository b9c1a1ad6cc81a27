import type { DepthServices } from './depthServices';

export function createDepthServices(): DepthServices {
  return {};
}
