import { countResultKinds, type SessionRecord } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';

import { KIND_ICONS } from './icons';

interface ResultKindBarProps {
  record: SessionRecord;
  untestedCount: number;
}

/** How many results were measured, read from a status or judged by a person. */
export function ResultKindBar({ record, untestedCount }: ResultKindBarProps) {
  const { t } = useTranslation('result');
  const segments = countResultKinds(record).map(({ kind, count }) => ({
    count,
    label: t(`kinds.${kind}.count`, { count }),
    backgroundColor: colors[KIND_ICONS[kind].color],
  }));
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        {segments.map(({ label, count, backgroundColor }) => (
          <View key={label} style={[styles.segment, { flexGrow: count, backgroundColor }]} />
        ))}
        {untestedCount > 0 && <View style={[styles.segment, { flexGrow: untestedCount }]} />}
      </View>
      <View accessible style={styles.legend}>
        {segments.map(({ label, backgroundColor }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.segment, { backgroundColor }]} />
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  legendItem: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
