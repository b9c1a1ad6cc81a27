import {
  computeGrade,
  countAnswered,
  countApplicable,
  getTestName,
  isUnconfirmed,
  listTestNames,
} from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { ProgressRing } from '@/components/common/ProgressRing';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { WrappingRow } from '@/components/common/WrappingRow';
import { RunnerHeader } from '@/components/runner/RunnerHeader';
import { getTestIcon } from '@/components/runner/testIcons';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { RunnerState } from '@/diagnostics/runner/runnerState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/selectors/sessionSelectors';
import { colors, spacing } from '@/theme';

interface CheckpointScreenProps {
  state: RunnerState;
  sessionId: string;
}

/** The grade so far, and the choice to go on with the tests that need an accessory. */
export function CheckpointScreen({ state, sessionId }: CheckpointScreenProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { services, runnerChannel } = useRuntime();
  const results = useAppSelector(store => selectRecord(store, sessionId))?.results ?? [];
  const { grade, counts } = computeGrade(results);
  const problemKeys = results
    .filter(result => result.outcome === 'fail' || isUnconfirmed(result))
    .map(({ testKey }) => testKey);
  const coverage = { answered: countAnswered(counts), applicable: countApplicable(counts) };
  const title = grade === null ? t('checkpoint.noGrade') : t('checkpoint.title', { grade });
  useAnnouncement(title);

  return (
    <Screen
      header={<RunnerHeader state={state} />}
      footer={
        <WrappingRow>
          <Button
            variant="secondary"
            label={t('checkpoint.finish')}
            onPress={() => runnerChannel.sendCommand('finish')}
          />
          <Button
            label={t('common.continue')}
            onPress={() => runnerChannel.sendCommand('continue')}
          />
        </WrappingRow>
      }
    >
      <Card style={styles.grade}>
        <ProgressRing
          size={104}
          fraction={coverage.answered / coverage.applicable}
          color={problemKeys.length === 0 && grade !== null ? 'accent' : 'warning'}
        >
          <AppText variant="figureLarge" allowFontScaling={false}>
            {grade ?? '–'}
          </AppText>
        </ProgressRing>
        <AppText variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary">{t('checkpoint.coverage', coverage)}</AppText>
        {problemKeys.length > 0 && (
          <AppText variant="bodyStrong" color="danger" isCentered>
            {t('checkpoint.problems', {
              tests: listTestNames(tResult, problemKeys, services.device.info),
            })}
          </AppText>
        )}
      </Card>
      <Section title={t('checkpoint.remaining')}>
        <ListCard>
          {state.runTestKeys
            .filter(testKey => state.results[testKey] === undefined)
            .map(testKey => (
              <ListRow
                key={testKey}
                title={getTestName(tResult, testKey)}
                leading={<IconTile name={getTestIcon(testKey)} />}
              />
            ))}
        </ListCard>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('checkpoint.later')}
        </AppText>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grade: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.stage,
  },
});
