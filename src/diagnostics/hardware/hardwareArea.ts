import type { DiagnosticArea } from '../runner/step';

import { checkBatteryLevel, checkChargingState } from './batteryChecks';
import { buttonsStep } from './buttonsStep';
import { checkStorage } from './checkStorage';
import { vibrationStep } from './vibrationStep';

export const hardwareArea: DiagnosticArea = {
  // Vibration comes first: the ring switch test can leave the phone in a mode that suppresses it.
  steps: [vibrationStep, buttonsStep],
  automaticChecks: [
    { testKey: 'storage', runCheck: checkStorage },
    { testKey: 'battery_level', runCheck: checkBatteryLevel },
    { testKey: 'charging_state', runCheck: checkChargingState },
  ],
  probes: { vibration: ({ vibrator }) => vibrator.isAvailable() },
};
