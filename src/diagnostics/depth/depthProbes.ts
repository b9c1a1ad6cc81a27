import type { ComponentProbes } from '../capabilities/probe';

export const depthProbes: ComponentProbes = {
  depth_sensor: ({ depthCamera }) => depthCamera.isAvailable('rear'),
  face_mapping: ({ depthCamera }) => depthCamera.isAvailable('front'),
};
