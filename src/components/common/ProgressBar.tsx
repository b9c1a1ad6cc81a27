import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { colors, radii } from '@/theme';

interface ProgressBarProps {
  fraction: number;
}

/** Decorative: the figure beside it carries the value. */
export function ProgressBar({ fraction }: ProgressBarProps) {
  const animatedFraction = useAnimatedFraction(fraction);
  const fillStyle = useAnimatedStyle(() => ({ width: `${100 * animatedFraction.get()}%` }));
  return (
    <View style={styles.track} aria-hidden>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
});
