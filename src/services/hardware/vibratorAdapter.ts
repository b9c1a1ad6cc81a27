import { DeviceHardware } from '../../../modules/device-hardware';

import type { VibratorService } from './hardwareServices';

/** The system drops the effects of expo-haptics and of `Vibration` when touch feedback is off. */
export const vibratorAdapter: VibratorService = {
  isAvailable: () => DeviceHardware.hasVibrator(),
  startPulse: durationMs => DeviceHardware.startVibration(durationMs),
  stopPulse: () => DeviceHardware.stopVibration(),
};
