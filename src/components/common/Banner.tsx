import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, spacing } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface BannerProps {
  message: string;
  onDismiss?: () => void;
  children?: ReactNode;
}

/** A warning that stays on screen. */
export function Banner({ message, onDismiss, children }: BannerProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <Card style={styles.banner}>
      <Icon name="warning" color="warning" />
      <View style={styles.message}>
        <AppText variant="caption">{message}</AppText>
        {children}
      </View>
      {onDismiss !== undefined && (
        <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingVertical: spacing.ms,
    borderColor: colors.warning,
  },
  message: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
