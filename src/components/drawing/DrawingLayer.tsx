import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';

/** The side of a layer in its own units. The origin is at the centre. */
export const LAYER_SIZE = 240;

interface DrawingLayerProps {
  style?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}

/** One sheet of SVG shapes in a `DrawingStage`, which can be animated as a whole. */
export function DrawingLayer({ style, children }: DrawingLayerProps) {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={[-LAYER_SIZE / 2, -LAYER_SIZE / 2, LAYER_SIZE, LAYER_SIZE].join(' ')}
      >
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </Animated.View>
  );
}
