import { StyleSheet, View } from 'react-native';

import { colors, maxFontScales, radii, spacing } from '@/theme';

import { AppText } from './AppText';

interface TabHeadingProps {
  title: string;
  subtitle?: string;
  count?: number;
}

export function TabHeading({ title, subtitle, count = 0 }: TabHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText variant="title">{title}</AppText>
        {count > 0 && (
          <View style={styles.badge}>
            <AppText variant="figure" maxFontSizeMultiplier={maxFontScales.title}>
              {count}
            </AppText>
          </View>
        )}
      </View>
      {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  badge: {
    paddingHorizontal: spacing.ms,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
});
