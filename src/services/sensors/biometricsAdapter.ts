import {
  authenticateAsync,
  AuthenticationType,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import type { AuthenticationOutcome, BiometricKind, BiometricsService } from './sensorsServices';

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
  isEnrolled: isEnrolledAsync,
  authenticateUser: async () => {
    const isStrongEnrolled = (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;
    const result = await authenticateAsync({
      // Android's weak level accepts the selfie camera, which would pass a dead fingerprint sensor.
      biometricsSecurityLevel: isStrongEnrolled ? 'strong' : 'weak',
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
