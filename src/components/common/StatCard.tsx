import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Figure } from './Figure';
import { Icon, type IconName } from './Icon';
import { ProgressBar } from './ProgressBar';

interface StatCardProps {
  icon: IconName;
  label: string;
  /** Null shows a dash. */
  value: string | number | null;
  unit: string;
  /** Fills the bar, from 0 to 1. */
  fraction: number;
}

export function StatCard({ icon, label, value, unit, fraction }: StatCardProps) {
  return (
    <Card accessible style={styles.card}>
      <View style={styles.label}>
        <Icon name={icon} size={16} color="accent" />
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </View>
      <Figure value={value ?? '–'} unit={value === null ? '' : unit} />
      <ProgressBar fraction={fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
