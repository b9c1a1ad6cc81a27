import { describeProblemCount, type SessionSummary } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

import { OUTCOME_ICONS } from './icons';

interface ProblemCountProps {
  summary: SessionSummary;
  variant: 'bodyStrong' | 'captionStrong';
}

export function ProblemCount({ summary, variant }: ProblemCountProps) {
  const { t } = useTranslation('result');
  const iconWithoutProblems = summary.grade == null ? OUTCOME_ICONS.pending : OUTCOME_ICONS.pass;
  const icon =
    summary.counts.fail > 0
      ? ({ name: 'alert-circle', color: 'danger' } as const)
      : iconWithoutProblems;
  return (
    <View style={styles.row}>
      <Icon {...icon} size={16} />
      <AppText variant={variant} color={icon.color}>
        {describeProblemCount(t, summary)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
