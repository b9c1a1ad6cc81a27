import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

interface WrappingRowProps {
  children: ReactNode;
}

/** Puts its children two to a row, and stacks them when their text needs the width. */
export function WrappingRow({ children }: WrappingRowProps) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.ms, rowGap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', justifyContent: 'center' },
});
