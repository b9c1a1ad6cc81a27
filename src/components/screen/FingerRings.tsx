import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { MultitouchProgress } from '@/diagnostics/screen/multitouchStep';
import type { Size } from '@/hooks/useLayoutSize';
import { colors, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { ProgressRing } from '../common/ProgressRing';

/** Wider than a fingertip, so that the ring shows around the finger. */
const RING_RADIUS = 44;

interface FingerRingsProps extends Size, Pick<MultitouchProgress, 'points' | 'requiredTouchCount'> {
  touchCount: number;
}

export function FingerRings({
  points,
  touchCount,
  requiredTouchCount,
  width,
  height,
}: FingerRingsProps) {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.area]}>
      <ProgressRing size={104} fraction={touchCount / requiredTouchCount}>
        <AppText variant="figureLarge">{touchCount}</AppText>
      </ProgressRing>
      <AppText color="textSecondary">
        {t('screen.multitouch.count', { required: requiredTouchCount })}
      </AppText>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {points.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x * width}
            cy={y * height}
            r={RING_RADIUS}
            fill={colors.accentSoft}
            stroke={colors.accent}
            strokeWidth={4}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
