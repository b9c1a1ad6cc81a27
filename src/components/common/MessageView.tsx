import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface MessageViewProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A large icon over a title and a message: an empty state, a permission, an outcome. */
export function MessageView({
  icon,
  color = 'accent',
  title,
  message,
  children,
}: MessageViewProps) {
  return (
    <View style={styles.view}>
      <View style={styles.badge}>
        <Icon name={icon} size={44} color={color} />
      </View>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.ms,
    padding: spacing.md,
  },
  badge: {
    width: 96,
    height: 96,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
