import { biometricsStep } from '@/diagnostics/sensors/biometricsStep';
import type {
  AuthenticationOutcome,
  BiometricClass,
  BiometricKind,
  BiometricsService,
} from '@/services/sensors/sensorsServices';

import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

interface SystemPrompt {
  biometricClass: BiometricClass;
  closePrompt: (outcome: AuthenticationOutcome) => void;
}

/** The device's own sensor, Face ID or fingerprint. A broken one never finds a match. */
export function createFakeBiometrics(phone: SimulatedPhone) {
  const state = {
    isEnrolled: true,
    isFaceIdDenied: false,
    /** The system lists the sensor and cannot reach it. */
    isSensorUnavailable: false,
    /** The class of a face that is enrolled beside Android's fingerprint sensor. */
    enrolledFaceClass: null as BiometricClass | null,
    /** How the prompt ends with a working sensor. */
    scanOutcome: 'matched' as AuthenticationOutcome,
  };
  const hasFaceId = phone.spec.info.platform === 'ios' && phone.components.has('face_mapping');
  const sensorKind: BiometricKind = hasFaceId ? 'face' : 'fingerprint';
  let systemPrompt: SystemPrompt | undefined;
  let sensorOutcome: AuthenticationOutcome | undefined;

  const isFaceAccepted = (biometricClass: BiometricClass) =>
    state.enrolledFaceClass === 'strong' || state.enrolledFaceClass === biometricClass;

  const service: BiometricsService = {
    listKinds: () =>
      Promise.resolve(state.enrolledFaceClass === null ? [sensorKind] : [sensorKind, 'face']),
    isAvailable: () => Promise.resolve(phone.components.has('biometrics') && !state.isFaceIdDenied),
    isEnrolled: biometricClass =>
      Promise.resolve(
        state.isEnrolled || state.isSensorUnavailable || isFaceAccepted(biometricClass)
      ),
    authenticateUser: biometricClass => {
      if (state.isSensorUnavailable && !isFaceAccepted(biometricClass))
        return Promise.resolve('unavailable');
      return new Promise<AuthenticationOutcome>(
        closePrompt => (systemPrompt = { biometricClass, closePrompt })
      ).finally(phone.startActivity('Showing the system’s unlock prompt'));
    },
    cancelAuthentication: () => {
      systemPrompt?.closePrompt('cancelled');
      return Promise.resolve();
    },
  };

  /** The prompt shows how the sensor responded, and then accepts a face if its class allows one. */
  function performScan({ biometricClass, closePrompt }: SystemPrompt): void {
    const canMatch = phone.isWorking('biometrics') && !state.isSensorUnavailable;
    sensorOutcome = canMatch ? state.scanOutcome : 'rejected';
    closePrompt(isFaceAccepted(biometricClass) ? 'matched' : sensorOutcome);
  }

  const userScript = defineUserScript(biometricsStep, {
    async performStep({ tapButton, waitFor, waitForProgress }) {
      if (hasFaceId && phone.isFaceIdDialogDue) await waitFor(USER_DURATIONS_MS.systemDialog);
      phone.isFaceIdDialogDue = false;
      do await waitFor(USER_DURATIONS_MS.gesture);
      while (systemPrompt === undefined);
      performScan(systemPrompt);
      await waitForProgress(({ stage }) => stage === 'reminder');
      await waitFor(USER_DURATIONS_MS.reading);
      await tapButton('dismissReminder');
    },
    answerPrompt: ({ status }) => {
      if (status === 'question') return sensorOutcome === 'matched' ? 'pass' : 'fail';
      const isMatchExpected =
        state.isEnrolled && !state.isFaceIdDenied && state.scanOutcome === 'matched';
      return isMatchExpected ? 'fail' : 'skip';
    },
  });

  return { service, userScript, state };
}
