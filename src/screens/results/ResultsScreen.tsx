import {
  describeGradeCap,
  formatSessionId,
  getTestDefinition,
  summarizeSession,
} from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/ListCard';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { CategoryResults } from '@/components/results/CategoryResults';
import { formatSessionDate } from '@/components/results/formatSessionDate';
import { GradeCard } from '@/components/results/GradeCard';
import { ResultRow, type ResultActions } from '@/components/results/ResultRow';
import { UncheckedSection } from '@/components/results/UncheckedSection';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/selectors/sessionSelectors';

import type { ScreenProps } from '../routes';

export function ResultsScreen({ route, navigation }: ScreenProps<'Results'>) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { sessionId } = route.params;
  const record = useAppSelector(state => selectRecord(state, sessionId));
  if (record === undefined) return null;

  const { session, results, deviceProfile } = record;
  const summary = summarizeSession(record);
  const failures = results.filter(({ outcome }) => outcome === 'fail');
  const gradeNotice =
    summary.grade === null ? tResult('grade.missingReason') : describeGradeCap(tResult, record);
  const actions: ResultActions = {
    onOpen: testKey => navigation.navigate('ResultDetail', { sessionId, testKey }),
    onRetest: retestKey => navigation.navigate('Runner', { sessionId, retestKey }),
  };

  return (
    <Screen header={<ScreenHeader title={t('results.title')} />}>
      <GradeCard summary={summary} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {[
          deviceProfile.model,
          formatSessionDate(t, session.createdAt),
          t('results.sessionId', { id: formatSessionId(sessionId) }),
        ].join(' · ')}
      </AppText>
      {gradeNotice !== null && <Banner message={gradeNotice} />}
      {session.status !== 'complete' && (
        <Button
          icon="play"
          label={t('results.resume')}
          onPress={() => navigation.navigate('Runner', { sessionId })}
        />
      )}
      {failures.length > 0 && (
        <Section title={t('results.problems')}>
          <ListCard>
            {failures.map(result => (
              <ResultRow key={result.id} result={result} {...actions} />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title={t('results.allTests')}>
        <ListCard>
          {session.categories.map(category => (
            <CategoryResults
              key={category}
              category={category}
              results={results.filter(
                ({ testKey }) => getTestDefinition(testKey).category === category
              )}
              isInitiallyExpanded={session.categories.length === 1}
              {...actions}
            />
          ))}
        </ListCard>
      </Section>
      <UncheckedSection record={record} />
    </Screen>
  );
}
