import type { ComponentProbes } from '../capabilities/probe';

export const hardwareProbes: ComponentProbes = {
  vibration: ({ vibrator }) => vibrator.isAvailable(),
};
