import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** The size of the view that `handleLayout` is attached to; null before its first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that another one covers can be laid out with no area.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return { size, handleLayout };
}
