import { VolumeManager } from 'react-native-volume-manager';

import type { VolumeService } from './audioServices';

export const volumeAdapter: VolumeService = {
  getVolume: async () => (await VolumeManager.getVolume()).volume,
  setVolume: volume => VolumeManager.setVolume(volume, { showUI: false }),
  subscribeToVolume: listener => {
    const subscription = VolumeManager.addVolumeListener(({ volume, type }) => {
      if (type === undefined || type === 'music') listener(volume);
    });
    return () => subscription.remove();
  },
};
