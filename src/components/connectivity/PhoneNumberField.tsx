import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CallProgress } from '@/diagnostics/connectivity/callStep';
import { fonts, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { TextField } from '../common/TextField';

const MAX_LENGTH = 24;

interface PhoneNumberFieldProps extends Pick<CallProgress, 'phoneNumber' | 'error'> {
  onChange: (phoneNumber: string) => void;
}

export function PhoneNumberField({ phoneNumber, error, onChange }: PhoneNumberFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{t('connectivity.call.numberLabel')}</AppText>
      <TextField
        aria-label={t('connectivity.call.numberLabel')}
        value={phoneNumber}
        onChangeText={onChange}
        inputMode="tel"
        enterKeyHint="done"
        autoComplete="off"
        maxLength={MAX_LENGTH}
        isInvalid={error !== null}
        style={styles.input}
      />
      {error === null ? (
        <AppText variant="caption" color="textSecondary">
          {t('connectivity.call.privacy')}
        </AppText>
      ) : (
        <FieldError message={t(`connectivity.call.errors.${error}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: { fontFamily: fonts.figure, fontSize: 20 },
});
