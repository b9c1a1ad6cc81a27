import type { ComponentProbe, ComponentProbes } from '../capabilities/probe';

import { listMicrophones, MICROPHONE_KEYS, type MicrophoneKey } from './microphones';

function createMicrophoneProbe(key: MicrophoneKey): ComponentProbe {
  return async services => {
    const microphones = await listMicrophones(services);
    // iOS may list nothing until the app is allowed to record.
    if (microphones.length === 0 && services.device.info.platform === 'ios') return null;
    return microphones.some(({ testKey }) => testKey === key);
  };
}

export const audioProbes: ComponentProbes = {
  ...Object.fromEntries(MICROPHONE_KEYS.map(key => [key, createMicrophoneProbe(key)])),
  earpiece: ({ audioLoopback }) => audioLoopback.hasEarpiece(),
  // No API lists an empty port.
  headphones: async ({ audioLoopback }) =>
    (await audioLoopback.listAccessories()).includes('wired') ? true : null,
};
