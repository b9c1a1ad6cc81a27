import type { ComponentProbes } from '../capabilities/probe';

export const depthProbes: ComponentProbes = {
  depth_sensor: async ({ depthCamera }) => (await depthCamera.countFormats('rear')) > 0,
  face_mapping: async ({ depthCamera }) => (await depthCamera.countFormats('front')) > 0,
};
