import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/theme';

/** Follows `fraction`, clamped to 0–1. Reanimated skips the animation under "reduce motion". */
export function useAnimatedFraction(fraction: number) {
  const clampedFraction = Math.min(1, Math.max(0, fraction));
  const animatedFraction = useSharedValue(clampedFraction);
  useEffect(() => {
    animatedFraction.set(withTiming(clampedFraction, { duration: durationsMs.normal }));
  }, [animatedFraction, clampedFraction]);
  return animatedFraction;
}
