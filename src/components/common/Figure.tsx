import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

interface FigureProps {
  value: string | number;
  unit: string;
}

/** A large value with a small unit. */
export function Figure({ value, unit }: FigureProps) {
  return (
    <View style={styles.figure}>
      <AppText variant="figureLarge">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
