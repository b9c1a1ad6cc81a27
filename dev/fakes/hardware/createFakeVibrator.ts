import { vibrationStep } from '@/diagnostics/hardware/vibrationStep';
import type { VibratorService } from '@/services/hardware/hardwareServices';

import { defineUserScript } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

export function createFakeVibrator(phone: SimulatedPhone) {
  const state = {
    /** How long the motor takes to start and to stop. A rotating one takes up to about 100 ms. */
    latencyMs: 30,
  };
  let isPulseFelt = false;
  const setVibrating = phone.createActivitySwitch('Vibrating');

  const service: VibratorService = {
    isAvailable: () => Promise.resolve(phone.components.has('vibration')),
    startPulse: durationMs => {
      isPulseFelt = phone.isWorking('vibration');
      const startTimeMs = Date.now() + state.latencyMs;
      if (isPulseFelt) phone.motorPulse = { startTimeMs, endTimeMs: startTimeMs + durationMs };
      return setVibrating(isPulseFelt);
    },
    stopPulse: () => {
      const { motorPulse } = phone;
      motorPulse.endTimeMs = Math.min(motorPulse.endTimeMs, Date.now() + state.latencyMs);
      return setVibrating(false);
    },
  };
  const userScript = defineUserScript(vibrationStep, {
    answerPrompt: () => (isPulseFelt ? 'pass' : 'fail'),
  });
  return { service, userScript, state };
}
