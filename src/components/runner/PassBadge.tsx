import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, durationsMs, maxFontScales, radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Floats over the header, so that the figures below it stay in place and readable. */
export function PassBadge() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAnnouncement(t('runner.passed'));
  return (
    <Animated.View
      entering={ZoomIn.duration(durationsMs.fast)}
      style={[styles.badge, { top: insets.top + spacing.sm }]}
    >
      <Icon name="checkmark-circle" size={22} color="onAccent" />
      <AppText variant="callout" color="onAccent" maxFontSizeMultiplier={maxFontScales.title}>
        {t('runner.passed')}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignSelf: 'center',
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
