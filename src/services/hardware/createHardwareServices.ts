import { convertSubscription } from '@/utils/convertSubscription';

import { DeviceHardware } from '../../../modules/device-hardware';

import { batteryAdapter } from './batteryAdapter';
import { diskAdapter } from './diskAdapter';
import type { HardwareServices } from './hardwareServices';
import { openSystemSettings } from './openSystemSettings';
import { vibratorAdapter } from './vibratorAdapter';

export function createHardwareServices(): HardwareServices {
  return {
    disk: diskAdapter,
    battery: batteryAdapter,
    vibrator: vibratorAdapter,
    subscribeToScreenLock: listener =>
      convertSubscription(DeviceHardware.addListener('onScreenLock', listener)),
    openSystemSettings,
  };
}
