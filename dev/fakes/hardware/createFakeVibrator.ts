import { vibrationStep } from '@/diagnostics/hardware/vibrationStep';
import type { VibratorService } from '@/services/hardware/hardwareServices';
import type { Unsubscribe } from '@/utils/emitter';

import { defineUserScript } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

export function createFakeVibrator(phone: SimulatedPhone) {
  let hasMotorMoved = false;
  let stopActivity: Unsubscribe | undefined;

  const service: VibratorService = {
    isAvailable: () => Promise.resolve(phone.components.has('vibration')),
    startPulse: () => {
      hasMotorMoved = phone.isWorking('vibration');
      if (hasMotorMoved) stopActivity = phone.startActivity('Vibrating');
      return Promise.resolve();
    },
    stopPulse: () => stopActivity?.(),
  };
  const userScript = defineUserScript(vibrationStep, {
    answerPrompt: () => (hasMotorMoved ? 'pass' : 'fail'),
  });
  return { service, userScript };
}
