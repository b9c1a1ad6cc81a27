import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';

import { Card } from '../common/Card';

/** In a window below this height the rows close up, to leave the height to the live view. */
const MIN_REGULAR_HEIGHT = 760;

/** Holds the rows below a live view. */
export function ChecklistCard({ children }: { children: ReactNode }) {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  return <Card style={isCompact ? styles.compact : styles.regular}>{children}</Card>;
}

const styles = StyleSheet.create({
  regular: { gap: spacing.ms },
  compact: { gap: spacing.xs, paddingVertical: spacing.sm },
});
