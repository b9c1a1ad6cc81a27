import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize, type Size } from '@/hooks/useLayoutSize';
import { colors, maxFontScales, radii } from '@/theme';

import { MaxFontScaleContext } from './AppText';

interface StageProps {
  /** Describes the picture to a screen reader. */
  label: string;
  minHeight?: number;
  children: (size: Size) => ReactNode;
}

/** The dark panel of a live view. It takes the height that the rest of the screen leaves. */
export function Stage({ label, minHeight = 180, children }: StageProps) {
  const { size, handleLayout } = useLayoutSize();
  return (
    <View accessible role="img" aria-label={label} style={[styles.stage, { minHeight }]}>
      <View style={[StyleSheet.absoluteFill, styles.content]} onLayout={handleLayout}>
        <MaxFontScaleContext value={maxFontScales.confined}>
          {size !== null && children(size)}
        </MaxFontScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.stage,
  },
  content: { alignItems: 'center', justifyContent: 'center' },
});
