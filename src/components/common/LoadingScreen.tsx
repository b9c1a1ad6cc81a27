import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { AppText } from './AppText';
import { Screen } from './Screen';

export function LoadingScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <View style={styles.content}>
        <ActivityIndicator size="large" color={colors.accent} aria-hidden />
        <AppText color="textSecondary" isCentered>
          {t('common.loading')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
