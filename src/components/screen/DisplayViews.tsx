import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useRuntime } from '@/contexts/RuntimeContext';
import {
  DISPLAY_COLORS,
  type DisplayColor,
  type DisplayInput,
  type DisplayPage,
} from '@/diagnostics/screen/displayStep';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Stage } from '../common/Stage';
import type { StepViewProps } from '../runner/stepPresentation';

import { FullScreenCover } from './FullScreenCover';

/** Pure primaries, so that each one lights a single kind of subpixel. */
const FILL_COLORS: Record<DisplayColor, string> = {
  red: '#FF0000',
  green: '#00FF00',
  blue: '#0000FF',
  white: '#FFFFFF',
  black: '#000000',
  grey: '#808080',
};

/** The caption fades after this long, so that it hides no pixel. */
const CAPTION_DURATION_MS = 700;

export function isColorPage(page: DisplayPage | null): page is DisplayColor {
  return DISPLAY_COLORS.some(color => color === page);
}

export function DisplayView() {
  const { t } = useTranslation();
  return (
    <Stage label={DISPLAY_COLORS.map(color => t(`screen.display.colors.${color}`)).join(', ')}>
      {({ width, height }) => {
        const swatchWidth = Math.min(width / 4.5, height / 4.8);
        const swatchSize = { width: swatchWidth, height: swatchWidth * 1.85 };
        return (
          <View style={[styles.swatches, { width: 3 * (swatchWidth + spacing.md) }]}>
            {DISPLAY_COLORS.map(color => (
              <View
                key={color}
                style={[styles.swatch, swatchSize, { backgroundColor: FILL_COLORS[color] }]}
              />
            ))}
          </View>
        );
      }}
    </Stage>
  );
}

function FadingCaption({ text }: { text: string }) {
  useAnnouncement(text);
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withDelay(CAPTION_DURATION_MS, withTiming(0), ReduceMotion.Never));
  }, [opacity]);
  return (
    <Animated.View style={[styles.caption, { opacity }]}>
      <AppText variant="bodyStrong">{text}</AppText>
    </Animated.View>
  );
}

export function DisplayOverlay({ progress: page }: StepViewProps<DisplayPage, DisplayInput>) {
  const { t } = useTranslation();
  const { sendRepeatableTap } = useRuntime().runnerChannel;
  if (!isColorPage(page)) return null;
  const caption = t('screen.display.next', { color: t(`screen.display.colors.${page}`) });
  return (
    <FullScreenCover style={{ backgroundColor: FILL_COLORS[page] }}>
      <Pressable
        role="button"
        aria-label={caption}
        style={styles.fill}
        onPress={() => sendRepeatableTap({ type: 'advance' } satisfies DisplayInput)}
      >
        <FadingCaption key={page} text={caption} />
      </Pressable>
    </FullScreenCover>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
  swatch: { borderRadius: radii.md, borderWidth: 3, borderColor: colors.textSecondary },
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  caption: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
