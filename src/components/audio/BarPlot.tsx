import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { colors, radii } from '@/theme';

import type { Bar } from './toneBars';

function PlotBar({ heightFraction, color }: Bar) {
  const fraction = useAnimatedFraction(heightFraction);
  const heightStyle = useAnimatedStyle(() => ({ height: `${100 * fraction.get()}%` }));
  return <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, heightStyle]} />;
}

export function BarPlot({ bars }: { bars: readonly Bar[] }) {
  return (
    <View style={styles.plot}>
      {bars.map((bar, index) => (
        <PlotBar key={index} {...bar} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { flex: 1, minHeight: 4, borderRadius: radii.xs },
});
