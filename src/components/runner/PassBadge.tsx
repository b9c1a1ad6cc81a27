import type { TestKey } from '@probewise/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/contexts/RuntimeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, durationsMs, maxFontScales, radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

import { useTestTitle } from './useTestTitle';

const DISPLAY_MS = 1400;

/** Floats over the header for a moment, while the next instruction is already on screen. */
export function PassBadge({ testKeys }: { testKeys: readonly TestKey[] }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { playSelectionHaptic, crashReporter } = useServices();
  const [isVisible, setIsVisible] = useState(true);
  const title = useTestTitle(testKeys);
  useAnnouncement(t('runner.passed', { tests: title }));
  useEffect(() => {
    playSelectionHaptic().catch((error: unknown) => crashReporter.reportError(error, 'haptic'));
    const timer = setTimeout(() => setIsVisible(false), DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [playSelectionHaptic, crashReporter]);

  if (!isVisible) return null;
  return (
    <Animated.View
      aria-hidden
      entering={ZoomIn.duration(durationsMs.fast)}
      style={[styles.badge, { top: insets.top + spacing.ms }]}
    >
      <Icon name="checkmark-circle" size={20} color="onAccent" />
      <AppText
        variant="captionStrong"
        color="onAccent"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.confined}
      >
        {title}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '64%',
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
