import { Platform } from 'react-native';
import { VolumeManager, type VolumeResult } from 'react-native-volume-manager';

import { convertSubscription } from '@/utils/convertSubscription';

import type { VolumeControl, VolumeService } from './audioServices';

export const volumeAdapter: VolumeService = {
  getVolume: async () => (await VolumeManager.getVolume()).volume,
  // On iOS, `showUI: false` also hides the system's slider for every later key press.
  setVolume: volume => VolumeManager.setVolume(volume, { showUI: Platform.OS === 'ios' }),
  subscribeToVolume: listener => {
    // iOS sends volume events only to an active audio session, and suspension deactivates it.
    void VolumeManager.setActive(true);
    return convertSubscription(
      VolumeManager.addVolumeListener(({ volume, type }) => {
        if (type === undefined || type === 'music') listener(volume);
      })
    );
  },
};

export const callVolumeAdapter: VolumeControl = {
  // Android returns the level of every stream, although the types list only the media volume.
  getVolume: async () =>
    ((await VolumeManager.getVolume()) as VolumeResult & { call: number }).call,
  setVolume: volume => VolumeManager.setVolume(volume, { type: 'call', showUI: false }),
};
