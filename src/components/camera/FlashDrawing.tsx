import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Defs, G, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { Size } from '@/hooks/useLayoutSize';
import { colors, durationsMs } from '@/theme';

const DRAWING_SIZE = 240;
const LED = { cx: 4, cy: -40 };
const OUTLINE = { stroke: colors.borderStrong, strokeWidth: 1.5 };

interface FlashDrawingProps extends Size {
  isTorchOn: boolean;
}

/** The upper back of a phone, whose flash glows while the torch is on. */
export function FlashDrawing({ isTorchOn, width, height }: FlashDrawingProps) {
  const scale = Math.min(width, height) / DRAWING_SIZE;
  const transform = `translate(${width / 2} ${height / 2}) scale(${scale})`;
  const glowStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isTorchOn ? 1 : 0, { duration: durationsMs.fast }),
  }));
  return (
    <View>
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={colors.scrim} />
        <G transform={transform}>
          <G transform="translate(-72 -82)" {...OUTLINE}>
            <Rect width={144} height={300} rx={26} fill={colors.surface} />
            <Rect transform="translate(10 10)" width={86} height={90} rx={20} fill={colors.card} />
            {[35, 75].map(centerY => (
              <G key={centerY}>
                <Circle cx={37} cy={centerY} r={17} fill={colors.surfaceDeep} />
                <Circle cx={37} cy={centerY} r={7} fill={colors.gradientStart} />
              </G>
            ))}
          </G>
          <Circle {...LED} r={8} fill={colors.track} {...OUTLINE} />
        </G>
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, glowStyle]}>
        <Svg width={width} height={height}>
          <Defs>
            <RadialGradient id="flashGlow">
              <Stop offset={0} stopColor={colors.text} />
              <Stop offset={0.18} stopColor={colors.warning} stopOpacity={0.75} />
              <Stop offset={0.5} stopColor={colors.warning} stopOpacity={0.2} />
              <Stop offset={1} stopColor={colors.warning} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <G transform={transform}>
            <Circle {...LED} r={100} fill="url(#flashGlow)" />
            <Circle {...LED} r={8} fill={colors.text} />
          </G>
        </Svg>
      </Animated.View>
    </View>
  );
}
