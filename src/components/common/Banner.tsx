import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, spacing } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface BannerProps {
  message: string;
  onDismiss?: () => void;
}

/** A warning that stays on screen. */
export function Banner({ message, onDismiss }: BannerProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <Card style={styles.banner}>
      <Icon name="warning" color="warning" />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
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
  message: { flex: 1 },
});
