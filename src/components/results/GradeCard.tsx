import {
  describeCoverage,
  describeProblemCount,
  describeScope,
  formatScore,
  type SessionSummary,
} from '@probewise/core';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';

import { GradeRing } from './GradeRing';
import { ProblemCount } from './ProblemCount';

interface GradeCardProps {
  summary: SessionSummary;
}

export function GradeCard({ summary }: GradeCardProps) {
  const { t } = useTranslation('result');
  const isLargeText = useIsLargeText();
  const isFocused = useIsFocused();
  const { grade, score } = summary;
  const gradeText = grade == null ? t('grade.missing') : t('grade.letter', { grade });
  useAnnouncement(isFocused ? `${gradeText}. ${describeProblemCount(t, summary)}` : null);
  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <GradeRing summary={summary} size={116} />
      <View accessible style={styles.texts}>
        <AppText variant="overline" color="textSecondary">
          {describeScope(t, summary)}
        </AppText>
        {grade == null || score == null ? (
          <AppText variant="callout">{t('grade.missing')}</AppText>
        ) : (
          <Figure value={formatScore(score)} unit={t('grade.outOf')} />
        )}
        <AppText variant="caption" color="textSecondary">
          {describeCoverage(t, summary)}
        </AppText>
        <ProblemCount summary={summary} variant="bodyStrong" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md },
  row: { flexDirection: 'row' },
  texts: { flexShrink: 1, maxWidth: '100%', gap: 2 },
});
