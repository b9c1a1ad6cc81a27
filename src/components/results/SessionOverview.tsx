import { describeCoverage, describeScope, formatScore, type SessionSummary } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { colors, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

import { formatSessionDate } from './formatSessionDate';
import { GradeRing } from './GradeRing';
import { ProblemCount } from './ProblemCount';

interface SessionOverviewProps extends Omit<PressableProps, 'style'> {
  summary: SessionSummary;
}

/** A session's grade with its scope, date, status, coverage and problems, as one button. */
export function SessionOverview({ summary, ...pressableProps }: SessionOverviewProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { grade, score, status, createdAt } = summary;
  const scope = describeScope(tResult, summary);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...pressableProps}
    >
      <GradeRing summary={summary} size={60} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {grade == null || score == null ? scope : `${scope} · ${formatScore(score)}`}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatSessionDate(t, createdAt)} ·{' '}
          <AppText variant="caption" color={status === 'complete' ? 'textSecondary' : 'warning'}>
            {tResult(`statuses.${status}`)}
          </AppText>
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeCoverage(tResult, summary)}
        </AppText>
        <ProblemCount summary={summary} variant="captionStrong" />
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
  pressed: { backgroundColor: colors.cardPressed },
  texts: { flex: 1 },
});
