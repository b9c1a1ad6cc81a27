import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, type ColorName } from '@/theme';

import { LAYER_SIZE } from './DrawingLayer';

const PERIOD_MS = 1400;

interface PulseRingProps {
  /** In the units of a `DrawingLayer`. */
  x?: number;
  y?: number;
  radius: number;
  color?: ColorName;
}

function convertToPercent(length: number) {
  return `${(100 * length) / LAYER_SIZE}%` as const;
}

/** A ring that keeps spreading from one point of a `DrawingStage`. */
export function PulseRing({ x = 0, y = 0, radius, color = 'warning' }: PulseRingProps) {
  const phase = useSharedValue(0);
  useEffect(() => {
    phase.set(withRepeat(withTiming(1, { duration: PERIOD_MS }), -1));
  }, [phase]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - phase.get(),
    transform: [{ scale: 0.4 + 0.6 * phase.get() }],
  }));
  const frame = {
    left: convertToPercent(LAYER_SIZE / 2 + x - radius),
    top: convertToPercent(LAYER_SIZE / 2 + y - radius),
    width: convertToPercent(2 * radius),
    height: convertToPercent(2 * radius),
    borderColor: colors[color],
  };
  return <Animated.View style={[styles.ring, frame, animatedStyle]} />;
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderWidth: 2, borderRadius: radii.pill },
});
