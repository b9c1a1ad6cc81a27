import {
  describeHeadline,
  formatSessionId,
  isFullCheckup,
  type SessionSummary,
} from '@probewise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

import { HeadlineRing } from './HeadlineRing';
import { getHeadlineColor } from './icons';

interface SessionOverviewProps extends Omit<PressableProps, 'style' | 'children'> {
  summary: SessionSummary;
  /** Replaces the title "Full checkup". */
  fullCheckupTitle?: string;
  hasId?: boolean;
  /** Further lines below the date. */
  children?: ReactNode;
}

/** A session's ring, scope, headline and date, as one button. */
export function SessionOverview({
  summary,
  fullCheckupTitle,
  hasId = false,
  children,
  ...pressableProps
}: SessionOverviewProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const formatDate = useDateFormatter();
  const isLargeText = useIsLargeText();
  const headline = describeHeadline(tResult, summary);
  const { title, detail } = isFullCheckup(summary)
    ? { title: fullCheckupTitle ?? headline.scope, detail: headline.text }
    : headline;
  const { skipped } = summary.counts;
  const facts = [
    formatDate(summary.createdAt),
    headline.ring.style === 'solid' &&
      skipped > 0 &&
      t('results.untestedCount', { count: skipped }),
  ];
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.overview,
        !isLargeText && styles.row,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    >
      <HeadlineRing headline={headline} score={summary.score} size={56} />
      <View style={isLargeText ? styles.stackedTexts : styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail !== null && (
          <AppText variant="captionStrong" color={getHeadlineColor(summary, headline)}>
            {detail}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {facts.filter(fact => fact !== false).join(' · ')}
        </AppText>
        {summary.status !== 'complete' && summary.grade == null && (
          <AppText variant="caption" color="warning">
            {tResult(`statuses.${summary.status}`)}
          </AppText>
        )}
        {hasId && (
          <AppText variant="caption" color="textSecondary">
            {tResult('sessionId', { id: formatSessionId(summary.id) })}
          </AppText>
        )}
        {children}
      </View>
      {!isLargeText && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  overview: {
    alignItems: 'flex-start',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  pressed: { backgroundColor: colors.cardPressed },
  texts: { flex: 1 },
  stackedTexts: { alignSelf: 'stretch' },
});
