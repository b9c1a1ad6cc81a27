import { biometricsStep } from '@/diagnostics/sensors/biometricsStep';
import type { AuthenticationOutcome, BiometricsService } from '@/services/sensors/sensorsServices';

import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

/** A broken sensor never finds a match. */
export function createFakeBiometrics(phone: SimulatedPhone) {
  const state = {
    isEnrolled: true,
    isFaceIdDenied: false,
    /** How the prompt ends with a working sensor. */
    scanOutcome: 'matched' as AuthenticationOutcome,
  };
  const hasFaceId = phone.spec.info.platform === 'ios' && phone.components.has('face_mapping');
  let closePrompt: ((outcome: AuthenticationOutcome) => void) | undefined;

  const service: BiometricsService = {
    listKinds: () => Promise.resolve([hasFaceId ? 'face' : 'fingerprint']),
    isAvailable: () => Promise.resolve(phone.components.has('biometrics') && !state.isFaceIdDenied),
    isEnrolled: () => Promise.resolve(state.isEnrolled),
    authenticateUser: () =>
      new Promise<AuthenticationOutcome>(resolve => (closePrompt = resolve)).finally(
        phone.startActivity('Showing the system’s unlock prompt')
      ),
    cancelAuthentication: () => {
      closePrompt?.('cancelled');
      return Promise.resolve();
    },
  };

  const userScript = defineUserScript(biometricsStep, {
    async performStep({ tapButton, waitFor, waitForProgress }) {
      if (hasFaceId && phone.isFaceIdDialogDue) await waitFor(USER_DURATIONS_MS.systemDialog);
      phone.isFaceIdDialogDue = false;
      do await waitFor(USER_DURATIONS_MS.gesture);
      while (closePrompt === undefined);
      closePrompt(phone.isWorking('biometrics') ? state.scanOutcome : 'rejected');
      await waitForProgress(({ stage }) => stage === 'reminder');
      await waitFor(USER_DURATIONS_MS.reading);
      await tapButton('dismissReminder');
    },
    answerPrompt: () => {
      const isMatchExpected =
        state.isEnrolled && !state.isFaceIdDenied && state.scanOutcome === 'matched';
      return isMatchExpected ? 'fail' : 'skip';
    },
  });

  return { service, userScript, state };
}
