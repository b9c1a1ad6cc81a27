import {
  describeImplication,
  describeOutcome,
  describeReason,
  getResultKind,
  getResultStatus,
  getTestName,
  isTestKey,
  listScopedResults,
  summarizeResult,
} from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { RESULT_DRAWINGS } from '@/components/presentations';
import { KIND_ICONS, OUTCOME_ICONS } from '@/components/results/icons';
import { MeasurementSection } from '@/components/results/MeasurementSection';
import { canRetest, getRetestLabelKey } from '@/components/results/ResultRow';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/selectors/sessionSelectors';
import { spacing } from '@/theme';

import type { ScreenProps } from '../routes';

export function ResultDetailScreen({ route, navigation }: ScreenProps<'ResultDetail'>) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const formatDate = useDateFormatter();
  const { sessionId, testKey } = route.params;
  const record = useAppSelector(state => selectRecord(state, sessionId));
  if (record === undefined) return null;
  const result = listScopedResults(record).find(candidate => candidate.testKey === testKey);
  if (result === undefined) return null;

  const { outcome, method, reason, measured, updatedAt } = result;
  const status = getResultStatus(result);
  const kind = getResultKind(result);
  const icon = OUTCOME_ICONS[status];
  const hasAdvice =
    reason != null && status !== 'pass' && (reason !== 'timeout' || method === 'auto');
  const advice = hasAdvice ? describeReason(tResult, reason, measured).advice : null;
  const implication = describeImplication(tResult, result);
  const Drawing = isTestKey(testKey) ? RESULT_DRAWINGS[testKey] : undefined;

  return (
    <Screen
      header={<ScreenHeader title={getTestName(tResult, testKey, record.deviceProfile)} />}
      footer={
        canRetest(result) ? (
          <Button
            icon="refresh"
            label={t(`results.${getRetestLabelKey(result)}`)}
            onPress={() =>
              navigation.navigate('Runner', { sessionId, retestKeys: [result.testKey] })
            }
          />
        ) : null
      }
    >
      <Card accessible>
        <View style={styles.outcome}>
          <Icon {...icon} size={28} />
          <AppText variant="heading" color={icon.color}>
            {describeOutcome(tResult, result)}
          </AppText>
        </View>
        <AppText variant="callout">{summarizeResult(tResult, result)}</AppText>
        {advice !== null && <AppText color="textSecondary">{advice}</AppText>}
        {kind !== null && updatedAt !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {formatDate(updatedAt)}
          </AppText>
        )}
      </Card>
      {kind !== null && (
        <ListCard>
          <ListRow
            title={tResult(`kinds.${kind}.name`)}
            subtitle={tResult(`kinds.${kind}.meaning`)}
            leading={<IconTile {...KIND_ICONS[kind]} />}
          />
        </ListCard>
      )}
      {Drawing !== undefined && measured != null && <Drawing measured={measured} />}
      <MeasurementSection result={result} />
      {implication !== null && (
        <Section title={t(outcome === 'fail' ? 'results.affects' : 'results.limitation')}>
          <AppText>{implication}</AppText>
        </Section>
      )}
      <Section title={t('results.howTested')}>
        <AppText>
          {isTestKey(testKey)
            ? `${tResult(`tests.${testKey}.description`)}.`
            : t('results.unknownTest')}
        </AppText>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
