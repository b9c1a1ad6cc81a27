import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { Card } from './Card';

interface ListCardProps {
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: ListCardProps) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.divider },
});
