import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Vibration } from 'react-native';

import { DeviceHardware } from '../../../modules/device-hardware';

import { BUZZ_DURATION_MS, type VibratorService } from './hardwareServices';

export const vibratorAdapter: VibratorService = {
  isAvailable: () => DeviceHardware.hasVibrator(),
  startPulse: async pulse => {
    // On Android the heaviest impact lasts 60 ms at 27% amplitude, too faint to rely on alone.
    if (pulse === 'buzz') Vibration.vibrate(BUZZ_DURATION_MS);
    else await impactAsync(ImpactFeedbackStyle.Heavy);
  },
  stopPulse: () => Vibration.cancel(),
};
