import {
  describeFaceUnlock,
  describeGradeNotice,
  formatSessionId,
  isFullCheckup,
  listFindings,
  summarizeSession,
  type FindingKind,
} from '@probewise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { WrappingRow } from '@/components/common/WrappingRow';
import { CosmeticNoteList } from '@/components/cosmetic/CosmeticNoteList';
import { AllResults } from '@/components/results/AllResults';
import { FindingRow } from '@/components/results/FindingRow';
import { GradeRulesDialog } from '@/components/results/GradeRulesDialog';
import { HeadlineCard } from '@/components/results/HeadlineCard';
import type { ResultRowContext } from '@/components/results/ResultRow';
import { ExportDataButton, ShareReportButton } from '@/components/results/ShareButtons';
import { TransferPanel } from '@/components/shop/TransferPanel';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useStation } from '@/hooks/useStation';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/selectors/sessionSelectors';
import { selectCurrentTransfer } from '@/store/selectors/transferSelectors';

import type { ScreenProps } from '../routes';

export function ResultsScreen({ route, navigation }: ScreenProps<'Results'>) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { sessionId } = route.params;
  const record = useAppSelector(state => selectRecord(state, sessionId));
  const hasStation = useStation() !== null;
  const hasUnsentChanges = useAppSelector(
    state => selectCurrentTransfer(state, sessionId)?.isOutdated === true
  );
  const formatDate = useDateFormatter();
  const [areRulesVisible, setAreRulesVisible] = useState(false);
  if (record === undefined) return null;

  const { session, deviceProfile } = record;
  const findings = listFindings(record);
  const isFullScope = isFullCheckup(summarizeSession(record));
  const gradeNotice = describeGradeNotice(tResult, record);
  const faceUnlockNotice = describeFaceUnlock(tResult, record);
  const showRules = () => setAreRulesVisible(true);
  const editNotes = () => navigation.navigate('CosmeticNotes', { sessionId });
  const rowContext: ResultRowContext = {
    device: deviceProfile,
    onShowDetail: testKey => navigation.navigate('ResultDetail', { sessionId, testKey }),
    onRetest: retestKeys => navigation.navigate('Runner', { sessionId, retestKeys }),
  };
  const renderFindingRows = (kind: FindingKind) =>
    findings
      .filter(finding => finding.kind === kind)
      .map(finding => <FindingRow key={finding.number} finding={finding} {...rowContext} />);
  const renderFindingSection = (kind: FindingKind) =>
    findings.some(finding => finding.kind === kind) && (
      <Section title={tResult(`findings.${kind}`)}>
        <ListCard>{renderFindingRows(kind)}</ListCard>
      </Section>
    );
  const allResults = <AllResults record={record} findings={findings} {...rowContext} />;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('results.title')}
          actions={
            <>
              <IconButton
                icon="create-outline"
                label={tResult('cosmetic.title')}
                onPress={editNotes}
              />
              <IconButton
                icon="help-circle-outline"
                label={t('results.gradeRules')}
                onPress={showRules}
              />
            </>
          }
        />
      }
      contentKey={[hasStation, hasUnsentChanges].join()}
      footer={
        <WrappingRow>
          <Button
            variant="secondary"
            label={t('shop.title')}
            onPress={() => navigation.navigate('SendToShop', { sessionId })}
          />
          <ShareReportButton record={record} />
        </WrappingRow>
      }
    >
      <TransferPanel record={record} />
      <HeadlineCard record={record} findings={findings} onGradePress={showRules} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {[
          deviceProfile.model,
          formatDate(session.createdAt),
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
      {renderFindingSection('failed')}
      {faceUnlockNotice !== null && <Banner message={faceUnlockNotice} />}
      {renderFindingSection('unconfirmed')}
      {!isFullScope && allResults}
      <Section title={tResult('findings.untested')}>
        <ListCard>
          {renderFindingRows('untested')}
          {!isFullScope && (
            <ListRow
              title={tResult('outOfScope.title')}
              subtitle={tResult('outOfScope.description')}
              leading={<Icon name="eye-off-outline" size={24} color="textSecondary" />}
            />
          )}
          <ListRow
            title={t('buyerGuide.title')}
            subtitle={t('buyerGuide.hint')}
            leading={<Icon name="lock-closed-outline" size={24} color="textSecondary" />}
            onPress={() => navigation.navigate('BuyerGuide')}
          />
        </ListCard>
      </Section>
      <CosmeticNoteList notes={record.cosmeticNotes} onEdit={editNotes} />
      {isFullScope && allResults}
      <ExportDataButton record={record} />
      {areRulesVisible && <GradeRulesDialog onClose={() => setAreRulesVisible(false)} />}
    </Screen>
  );
}
