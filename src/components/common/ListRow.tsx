import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A control or a value beside the row's own touch area. It replaces the trailing icon. */
  accessory?: ReactNode;
  /** Whether large text moves `accessory` below the texts. */
  canStack?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  isExpanded?: boolean;
  /** Makes the whole row a switch, which `onPress` toggles. */
  isChecked?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  accessory,
  canStack = true,
  trailingIcon = 'chevron-forward',
  accessibilityLabel,
  isExpanded,
  isChecked,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );
  const indicator =
    isChecked === undefined ? (
      <Icon name={trailingIcon} size={18} color="textSecondary" />
    ) : (
      <View aria-hidden style={styles.switch}>
        <Switch
          value={isChecked}
          trackColor={{ false: colors.borderStrong, true: colors.accent }}
          thumbColor={colors.text}
        />
      </View>
    );
  const hasAccessory = accessory !== undefined;
  const isStacked = useIsLargeText() && canStack;
  const mainStyle = [styles.main, hasAccessory && !isStacked && styles.mainBesideAccessory];
  return (
    <View style={hasAccessory && !isStacked && styles.row}>
      {onPress === undefined ? (
        <View accessible aria-label={accessibilityLabel} style={mainStyle}>
          {content}
        </View>
      ) : (
        <Pressable
          role={isChecked === undefined ? 'button' : 'switch'}
          aria-checked={isChecked}
          aria-label={accessibilityLabel}
          aria-expanded={isExpanded}
          onPress={() => onPress()}
          style={({ pressed }) => [mainStyle, pressed && styles.pressed]}
        >
          {content}
          {!hasAccessory && indicator}
        </Pressable>
      )}
      {hasAccessory && (
        <View style={isStacked ? styles.stackedAccessory : styles.accessory}>{accessory}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  mainBesideAccessory: { flex: 1, paddingRight: spacing.sm },
  pressed: { backgroundColor: colors.cardPressed },
  switch: { pointerEvents: 'none' },
  texts: { flex: 1 },
  stackedAccessory: { alignItems: 'flex-end', padding: spacing.md, paddingTop: 0 },
  accessory: { maxWidth: '50%', paddingRight: spacing.md, paddingVertical: spacing.sm },
});
