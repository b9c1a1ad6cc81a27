import type { TestKey } from '@probewise/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useServices } from '@/contexts/RuntimeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, durationsMs, maxFontScales, radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

import { useTestTitle } from './useTestTitle';

const DISPLAY_MS = 1200;

/** Floats over the live view for a moment, while the user reads the next instruction above it. */
export function PassBadge({ testKeys }: { testKeys: readonly TestKey[] }) {
  const { t } = useTranslation();
  const { playSelectionHaptic, crashReporter } = useServices();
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
    <Animated.View aria-hidden entering={ZoomIn.duration(durationsMs.fast)} style={styles.badge}>
      <Icon name="checkmark-circle" size={22} color="onAccent" />
      <AppText variant="bodyStrong" color="onAccent" maxFontSizeMultiplier={maxFontScales.confined}>
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: '56%',
    alignSelf: 'center',
    maxWidth: '88%',
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
