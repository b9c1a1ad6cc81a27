import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import type { CallProgress } from '@/diagnostics/connectivity/callStep';
import { colors, fonts, radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';

const MAX_LENGTH = 24;

interface PhoneNumberFieldProps extends Pick<CallProgress, 'phoneNumber' | 'error'> {
  onChange: (phoneNumber: string) => void;
}

export function PhoneNumberField({ phoneNumber, error, onChange }: PhoneNumberFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{t('connectivity.call.numberLabel')}</AppText>
      <TextInput
        aria-label={t('connectivity.call.numberLabel')}
        value={phoneNumber}
        onChangeText={onChange}
        inputMode="tel"
        enterKeyHint="done"
        autoComplete="off"
        keyboardAppearance="dark"
        maxLength={MAX_LENGTH}
        selectionColor={colors.accent}
        style={[styles.input, error !== null && styles.invalid]}
      />
      {error === null ? (
        <AppText variant="caption" color="textSecondary">
          {t('connectivity.call.privacy')}
        </AppText>
      ) : (
        <AppText variant="caption" color="danger" role="alert">
          {t(`connectivity.call.errors.${error}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: fonts.figure,
    fontSize: 20,
  },
  invalid: { borderColor: colors.danger },
});
