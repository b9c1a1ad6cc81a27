import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

export function Section({ title, onLayout, children }: SectionProps) {
  return (
    <View style={styles.section} onLayout={onLayout}>
      <AppText variant="overline" color="textSecondary" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
