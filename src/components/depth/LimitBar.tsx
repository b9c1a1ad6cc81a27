import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

import type { Gauge } from './depthChecks';

/** The bar ends at this multiple of the limit, unless the value is larger. */
const LIMIT_SCALE_FACTOR = 4 / 3;

interface LimitBarProps {
  gauge: Gauge;
  isViolated: boolean;
}

/** A value as a bar, with a tick at its limit. Decorative: the texts around it carry both. */
export function LimitBar({ gauge: { value, limit }, isViolated }: LimitBarProps) {
  const fullScale = Math.max(value, limit * LIMIT_SCALE_FACTOR);
  const getPosition = (amount: number) => `${(100 * amount) / fullScale}%` as const;
  return (
    <View style={styles.bar} aria-hidden>
      <View style={styles.track}>
        <View
          style={[styles.fill, isViolated && styles.violatedFill, { width: getPosition(value) }]}
        />
      </View>
      <View style={[styles.tick, { left: getPosition(limit) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 14, justifyContent: 'center' },
  track: { borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: 6, minWidth: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
  violatedFill: { backgroundColor: colors.danger },
  tick: {
    position: 'absolute',
    width: 2,
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
