import type { TestKey } from '@probewise/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/contexts/RuntimeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, durationsMs, maxFontScales, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

import { useTestTitle } from './useTestTitle';

const DISPLAY_MS = 1200;
const HEADER_BUTTON_WIDTH = 64;

/** Covers the header's count for `DISPLAY_MS`, so that the next instruction and view stay clear. */
export function PassBadge({ testKeys }: { testKeys: readonly TestKey[] }) {
  const { t } = useTranslation();
  const { playSelectionHaptic, crashReporter } = useServices();
  const insets = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(true);
  const text = t('runner.passed', { tests: useTestTitle(testKeys) });
  useAnnouncement(text);
  useEffect(() => {
    playSelectionHaptic().catch((error: unknown) => crashReporter.reportError(error, 'haptic'));
    const timer = setTimeout(() => setIsVisible(false), DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [playSelectionHaptic, crashReporter]);

  if (!isVisible) return null;
  return (
    <View aria-hidden style={[styles.headerRow, { top: insets.top + spacing.sm }]}>
      <Animated.View entering={ZoomIn.duration(durationsMs.fast)} style={styles.badge}>
        <Icon name="checkmark-circle" size={18} color="onAccent" />
        <AppText
          variant="captionStrong"
          color="onAccent"
          maxFontSizeMultiplier={maxFontScales.confined}
        >
          {text}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  headerRow: {
    position: 'absolute',
    left: HEADER_BUTTON_WIDTH,
    right: HEADER_BUTTON_WIDTH,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  badge: {
    maxWidth: '100%',
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
