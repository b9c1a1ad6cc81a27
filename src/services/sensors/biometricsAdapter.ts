import {
  authenticateAsync,
  AuthenticationType,
  cancelAuthenticate,
  hasHardwareAsync,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import { DeviceHardware } from '../../../modules/device-hardware';

import type { AuthenticationOutcome, BiometricKind, BiometricsService } from './sensorsServices';

/** From Android's `BiometricManager`. */
const BIOMETRIC_ERROR_NONE_ENROLLED = 11;

const BIOMETRIC_KINDS: Record<AuthenticationType, BiometricKind> = {
  [AuthenticationType.FINGERPRINT]: 'fingerprint',
  [AuthenticationType.FACIAL_RECOGNITION]: 'face',
  [AuthenticationType.IRIS]: 'iris',
};

const OUTCOMES_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationOutcome>> = {
  authentication_failed: 'rejected',
  unable_to_process: 'rejected',
  timeout: 'rejected',
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_fallback: 'cancelled',
  lockout: 'lockedOut',
  not_enrolled: 'notEnrolled',
  passcode_not_set: 'notEnrolled',
};

export const biometricsAdapter: BiometricsService = {
  listKinds: async () =>
    (await supportedAuthenticationTypesAsync()).map(type => BIOMETRIC_KINDS[type]),
  isAvailable: hasHardwareAsync,
  // expo-local-authentication gives the same answer for an unavailable sensor as for no enrolment.
  isEnrolled: async biometricClass =>
    Platform.OS === 'android' && biometricClass === 'strong'
      ? (await DeviceHardware.getStrongBiometricStatus()) !== BIOMETRIC_ERROR_NONE_ENROLLED
      : isEnrolledAsync(),
  authenticateUser: async biometricClass => {
    const result = await authenticateAsync({
      biometricsSecurityLevel: biometricClass,
      // By default the passcode also succeeds, which would pass a dead sensor.
      disableDeviceFallback: true,
      fallbackLabel: '',
      requireConfirmation: false,
      promptMessage: i18n.t('sensors.biometrics.systemPrompt'),
      cancelLabel: i18n.t('common.cancel'),
    });
    return result.success ? 'matched' : (OUTCOMES_BY_ERROR[result.error] ?? 'unavailable');
  },
  cancelAuthentication: async () => {
    if (Platform.OS === 'android') await cancelAuthenticate();
  },
};
