import {
  describeHeadline,
  summarizeSession,
  type Finding,
  type SessionRecord,
} from '@probewise/core';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

import { DeviceDiagram } from './DeviceDiagram';
import { HeadlineRing } from './HeadlineRing';
import { getHeadlineColor } from './icons';
import { ResultKindBar } from './ResultKindBar';

const RING_WIDTH_FRACTION = 0.34;
const NO_BREAK_SPACE = '\u00a0';
const MAX_RING_SIZE = 180;

interface HeadlineCardProps {
  record: SessionRecord;
  findings: readonly Finding[];
  onGradePress: () => void;
}

export function HeadlineCard({ record, findings, onGradePress }: HeadlineCardProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const ringSize = Math.min(MAX_RING_SIZE, RING_WIDTH_FRACTION * useWindowDimensions().width);
  const summary = summarizeSession(record);
  const headline = describeHeadline(tResult, summary);
  useAnnouncement(useIsFocused() ? `${headline.gradeText}. ${headline.text}` : null);
  const facts = [
    headline.ring.style === 'solid' ? headline.scoreText : headline.gradeText,
    headline.text.includes(headline.coverage)
      ? null
      : headline.coverage.replaceAll(' ', NO_BREAK_SPACE),
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.drawings}>
        <Pressable
          role="button"
          aria-label={`${headline.gradeText}. ${t('results.gradeRules')}`}
          onPress={onGradePress}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <HeadlineRing headline={headline} score={summary.score} size={ringSize} />
        </Pressable>
        <DeviceDiagram
          device={record.deviceProfile}
          findings={findings}
          height={ringSize + spacing.ms}
        />
      </View>
      <View accessible style={styles.texts}>
        <AppText variant="heading">{headline.title}</AppText>
        {headline.detail !== null && (
          <AppText variant="bodyStrong" color={getHeadlineColor(summary, headline)}>
            {headline.detail}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {facts.filter(fact => fact !== null).join(' · ')}
        </AppText>
      </View>
      <ResultKindBar
        record={record}
        untestedCount={summary.counts.skipped + summary.counts.pending}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.ms, backgroundColor: colors.stage },
  drawings: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.ms,
  },
  pressed: { opacity: 0.7 },
  texts: { gap: 2 },
});
