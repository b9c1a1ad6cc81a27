import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, durationsMs, radii, type ColorName } from '@/theme';

interface SoundRippleProps {
  /** The center, in the coordinates of the drawing below it. */
  x: number;
  y: number;
  radius: number;
  /** Points per unit of that drawing. */
  scale: number;
  color: ColorName;
  /** Contracts, for sound that arrives at a microphone. */
  isInward?: boolean;
}

export function SoundRipple({ x, y, radius, scale, color, isInward = false }: SoundRippleProps) {
  const phase = useSharedValue(0);
  useEffect(() => {
    phase.set(withRepeat(withTiming(1, { duration: 2 * durationsMs.normal }), -1));
  }, [phase]);
  const animatedStyle = useAnimatedStyle(() => {
    const extent = isInward ? 1 - phase.get() : phase.get();
    return { opacity: 1 - extent, transform: [{ scale: 0.4 + 0.6 * extent }] };
  });
  const size = 2 * radius * scale;
  const frame = {
    left: (x - radius) * scale,
    top: (y - radius) * scale,
    width: size,
    height: size,
  };
  return (
    <Animated.View style={[styles.ring, frame, { borderColor: colors[color] }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderWidth: 2, borderRadius: radii.pill },
});
