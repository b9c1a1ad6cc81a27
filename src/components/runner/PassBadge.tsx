import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/contexts/RuntimeContext';
import type { RunnerState } from '@/diagnostics/runner/runnerState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, durationsMs, maxFontScales, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

import { getRunPosition } from './runPosition';
import { useTestTitle } from './useTestTitle';

const DISPLAY_MS = 1200;
const HEADER_BUTTON_WIDTH = 64;

/** Shows the previous step's pass beside the count for `DISPLAY_MS`, over the header. */
export function PassBadge({ state }: { state: RunnerState }) {
  const { t } = useTranslation();
  const { playSelectionHaptic, crashReporter } = useServices();
  const insets = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(true);
  const title = useTestTitle(state.previousPassKeys);
  useAnnouncement(t('runner.passed', { tests: title }));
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
          numberOfLines={1}
          color="onAccent"
          maxFontSizeMultiplier={maxFontScales.confined}
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="onAccent"
          maxFontSizeMultiplier={maxFontScales.confined}
          style={styles.count}
        >
          {t('runner.position', getRunPosition(state))}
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
  count: { flexShrink: 0, marginLeft: spacing.xs },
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
