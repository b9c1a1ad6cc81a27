import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';

interface WelcomeCardProps {
  onDismiss: () => void;
}

export function WelcomeCard({ onDismiss }: WelcomeCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{t('home.welcomeTitle')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('home.welcomeBody')}
        </AppText>
      </View>
      <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.ms,
    paddingRight: spacing.xs,
    backgroundColor: colors.accentSoft,
  },
  texts: { flex: 1, gap: 2 },
});
