import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Stage } from '../common/Stage';

const MIN_HEIGHT = 140;

interface DrawingStageProps {
  label: string;
  /** Shown in the top right corner. */
  badge?: ReactNode;
  children: ReactNode;
}

/** A stage whose children share the largest square that fits it. */
export function DrawingStage({ label, badge, children }: DrawingStageProps) {
  return (
    <Stage label={label} minHeight={MIN_HEIGHT}>
      {({ width, height }) => {
        const side = Math.min(width, height) - spacing.sm;
        return (
          <>
            <View style={[styles.square, { width: side, height: side }]}>{children}</View>
            <View style={styles.badge}>{badge}</View>
          </>
        );
      }}
    </Stage>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: spacing.ms, right: spacing.ms },
});
