import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DepthAssessment } from '@/diagnostics/depth/assessment';
import type { DepthCameraSide } from '@/services/depth/depthServices';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { OUTCOME_ICONS } from '../results/icons';

import { CHECK_NAMES, describeCheck, type LiveCheck } from './liveChecks';

/** On a shorter window the rows close up, to leave the height to the live view. */
const MIN_SPACIOUS_HEIGHT = 760;

const STATUS_ICONS = {
  pending: OUTCOME_ICONS.pending,
  passed: OUTCOME_ICONS.pass,
  violated: { name: 'alert-circle', color: 'warning' },
} as const;

const CheckRow = memo(function CheckRow({ label, status, value }: LiveCheck & { label: string }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t(`depth.checkLabels.${status}`, { label, value })}
      style={styles.row}
    >
      <Icon {...STATUS_ICONS[status]} />
      <AppText style={styles.label}>{label}</AppText>
      <AppText variant="figure" color={status === 'pending' ? 'textSecondary' : 'text'}>
        {value}
      </AppText>
    </View>
  );
});

interface CheckListProps {
  side: DepthCameraSide;
  assessment: DepthAssessment | null;
}

export function CheckList({ side, assessment }: CheckListProps) {
  const { t } = useTranslation();
  const isSpacious = useWindowDimensions().height >= MIN_SPACIOUS_HEIGHT;
  return (
    <Card style={isSpacious ? styles.spaciousCard : styles.compactCard}>
      {CHECK_NAMES[side].map(name => (
        <CheckRow
          key={name}
          label={t(`depth.checks.${name}`)}
          {...describeCheck(t, name, assessment)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  spaciousCard: { gap: spacing.ms },
  compactCard: { gap: spacing.xs, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1 },
});
