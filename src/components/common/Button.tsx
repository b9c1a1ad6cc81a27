import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const LABEL_STYLES = {
  primary: { color: 'onAccent', variant: 'callout' },
  secondary: { color: 'text', variant: 'callout' },
  answer: { color: 'text', variant: 'bodyStrong' },
  danger: { color: 'onAccent', variant: 'callout' },
  pill: { color: 'text', variant: 'captionStrong' },
  link: { color: 'accent', variant: 'bodyStrong' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_STYLES;
  icon?: IconName;
  /** For a screen reader, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  const labelStyle = LABEL_STYLES[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[labelStyle.color]} />}
      {!isBusy && icon !== undefined && <Icon name={icon} size={18} color={labelStyle.color} />}
      <AppText {...labelStyle} isCentered>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  answer: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.borderStrong },
  danger: { backgroundColor: colors.danger },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  link: { minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
