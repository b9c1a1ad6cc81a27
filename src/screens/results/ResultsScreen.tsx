import { describeGradeNotice, formatSessionId, summarizeSession } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { WrappingRow } from '@/components/common/WrappingRow';
import { CosmeticNoteList } from '@/components/cosmetic/CosmeticNoteList';
import { ExportButton } from '@/components/results/ExportButton';
import { formatSessionDate } from '@/components/results/formatSessionDate';
import { GradeCard } from '@/components/results/GradeCard';
import type { ResultActions } from '@/components/results/ResultRow';
import { SessionResults } from '@/components/results/SessionResults';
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

  const { session, deviceProfile } = record;
  const summary = summarizeSession(record);
  const gradeNotice = describeGradeNotice(tResult, record);
  const actions: ResultActions = {
    onOpen: testKey => navigation.navigate('ResultDetail', { sessionId, testKey }),
    onRetest: testKey => navigation.navigate('Runner', { sessionId, retestKeys: [testKey] }),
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
      <SessionResults record={record} {...actions} />
      <CosmeticNoteList notes={record.cosmeticNotes} />
      <UncheckedSection record={record} />
    </Screen>
  );
}
