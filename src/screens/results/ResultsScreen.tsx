import {
  describeGradeNotice,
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
import { WrappingRow } from '@/components/common/WrappingRow';
import { CosmeticNoteList } from '@/components/cosmetic/CosmeticNoteList';
import { CategoryResults } from '@/components/results/CategoryResults';
import { ExportButton } from '@/components/results/ExportButton';
import { formatSessionDate } from '@/components/results/formatSessionDate';
import { GradeCard } from '@/components/results/GradeCard';
import { ResultRow, type ResultActions } from '@/components/results/ResultRow';
import { UncheckedSection } from '@/components/results/UncheckedSection';
import { StationBanner } from '@/components/shop/StationBanner';
import { useStation } from '@/hooks/useStation';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/selectors/sessionSelectors';

import type { ScreenProps } from '../routes';

export function ResultsScreen({ route, navigation }: ScreenProps<'Results'>) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { sessionId } = route.params;
  const record = useAppSelector(state => selectRecord(state, sessionId));
  const hasStation = useStation() !== null;
  if (record === undefined) return null;

  const { session, results, deviceProfile } = record;
  const summary = summarizeSession(record);
  const failures = results.filter(({ outcome }) => outcome === 'fail');
  const gradeNotice = describeGradeNotice(tResult, record);
  const actions: ResultActions = {
    onOpen: testKey => navigation.navigate('ResultDetail', { sessionId, testKey }),
    onRetest: retestKey => navigation.navigate('Runner', { sessionId, retestKey }),
  };

  return (
    <Screen
      header={<ScreenHeader title={t('results.title')} action={<ExportButton record={record} />} />}
      contentKey={String(hasStation)}
      footer={
        <WrappingRow>
          <Button
            variant="secondary"
            label={tResult('cosmetic.title')}
            onPress={() => navigation.navigate('CosmeticNotes', { sessionId })}
          />
          <Button
            label={t('shop.title')}
            onPress={() => navigation.navigate('SendToShop', { sessionId })}
          />
        </WrappingRow>
      }
    >
      <StationBanner record={record} />
      <GradeCard summary={summary} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {[
          deviceProfile.model,
          formatSessionDate(t, session.createdAt),
          tResult('sessionId', { id: formatSessionId(sessionId) }),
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
        <Section title={tResult('problems')}>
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
      <CosmeticNoteList notes={record.cosmeticNotes} />
      <UncheckedSection record={record} />
    </Screen>
  );
}
