import { convertSubscription } from '@/utils/convertSubscription';

import { DeviceHardware } from '../../../modules/device-hardware';

import { batteryAdapter } from './batteryAdapter';
import { setVolumeKeysIntercepted, subscribeToSilentModeChanges } from './buttonsAdapter';
import { diskAdapter } from './diskAdapter';
import type { HardwareServices } from './hardwareServices';
import { openSystemSettings } from './openSystemSettings';
import { vibratorAdapter } from './vibratorAdapter';

export function createHardwareServices(): HardwareServices {
  return {
    disk: diskAdapter,
    battery: batteryAdapter,
    vibrator: vibratorAdapter,
    screen: {
      isAppFullScreen: () => DeviceHardware.isAppFullScreen(),
      setFullBrightness: isEnabled => DeviceHardware.setFullBrightness(isEnabled),
    },
    setVolumeKeysIntercepted,
    subscribeToSilentModeChanges,
    subscribeToScreenLock: listener =>
      convertSubscription(DeviceHardware.addListener('onScreenLock', listener)),
    openSystemSettings,
  };
}
