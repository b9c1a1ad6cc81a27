import { Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

import { convertSubscription } from '@/utils/convertSubscription';
import type { Unsubscribe } from '@/utils/emitter';

/** The shortest interval that the library accepts. */
const SILENT_MODE_POLL_INTERVAL_SEC = 0.5;

export async function setVolumeKeysIntercepted(isIntercepted: boolean): Promise<void> {
  if (Platform.OS === 'android')
    await VolumeManager.showNativeVolumeUI({ enabled: !isIntercepted });
}

/** The library sends the current state only to the first subscription of a process. */
export function subscribeToSilentModeChanges(listener: () => void): Unsubscribe {
  VolumeManager.setNativeSilenceCheckInterval(SILENT_MODE_POLL_INTERVAL_SEC);
  return convertSubscription(
    VolumeManager.addSilentListener(({ initialQuery }) => {
      if (!initialQuery) listener();
    })
  );
}
