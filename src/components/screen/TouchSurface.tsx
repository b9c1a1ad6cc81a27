import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type LayoutChangeEvent } from 'react-native';

import type { TouchPoint } from '@/diagnostics/screen/touches';
import { useLayoutSize, type Size } from '@/hooks/useLayoutSize';

interface TouchSurfaceProps {
  label: string;
  /** Receives every finger that is down, each time one lands, moves or lifts. */
  onTouches: (points: TouchPoint[]) => void;
  onCancel?: () => void;
  onRotate?: () => void;
  children: (size: Size) => ReactNode;
}

export function TouchSurface({
  label,
  onTouches,
  onCancel,
  onRotate,
  children,
}: TouchSurfaceProps) {
  const { size, handleLayout } = useLayoutSize();
  // `locationX` is relative to whichever view a finger is over, so moves use page coordinates.
  const origin = useRef({ x: 0, y: 0 });

  const handleTouches = ({ nativeEvent }: GestureResponderEvent) => {
    if (size === null) return;
    onTouches(
      nativeEvent.touches.map(({ identifier, pageX, pageY }) => ({
        id: identifier,
        x: (pageX - origin.current.x) / size.width,
        y: (pageY - origin.current.y) / size.height,
      }))
    );
  };
  const handleGrant = ({ nativeEvent }: GestureResponderEvent) => {
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    origin.current = { x: pageX - locationX, y: pageY - locationY };
  };
  const handleResize = (event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    const isLandscape = width > height;
    if (size !== null && isLandscape !== size.width > size.height) onRotate?.();
    handleLayout(event);
  };

  return (
    <View
      accessible
      aria-label={label}
      style={styles.surface}
      onLayout={handleResize}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderStart={handleTouches}
      onResponderMove={handleTouches}
      onResponderEnd={handleTouches}
      onResponderTerminate={onCancel}
    >
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {size !== null && children(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, userSelect: 'none' },
  content: { pointerEvents: 'none' },
});
