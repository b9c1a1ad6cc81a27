import { describeOutcome, describeReason, explainResult, summarizeResult } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { RESULT_DRAWINGS } from '@/components/presentations';
import { formatSessionDate } from '@/components/results/formatSessionDate';
import { OUTCOME_ICONS } from '@/components/results/icons';
import { MeasurementSection } from '@/components/results/MeasurementSection';
import { canRetest } from '@/components/results/ResultRow';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/selectors/sessionSelectors';
import { spacing } from '@/theme';

import type { ScreenProps } from '../routes';

export function ResultDetailScreen({ route, navigation }: ScreenProps<'ResultDetail'>) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { sessionId, testKey } = route.params;
  const result = useAppSelector(state =>
    selectRecord(state, sessionId)?.results.find(candidate => candidate.testKey === testKey)
  );
  if (result === undefined) return null;

  const { outcome, method, reason, measured, updatedAt } = result;
  const icon = OUTCOME_ICONS[outcome];
  const isAnswered = outcome === 'pass' || outcome === 'fail';
  const hasAdvice =
    reason != null && outcome !== 'pass' && (reason !== 'timeout' || method === 'auto');
  const explanation = explainResult(tResult, result);
  const Drawing = RESULT_DRAWINGS[testKey];

  return (
    <Screen
      header={<ScreenHeader title={tResult(`tests.${testKey}.name`)} />}
      footer={
        canRetest(result) ? (
          <Button
            icon="refresh"
            label={t(outcome === 'pending' ? 'results.runTest' : 'results.retest')}
            onPress={() => navigation.navigate('Runner', { sessionId, retestKeys: [testKey] })}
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
        {hasAdvice && (
          <AppText color="textSecondary">
            {describeReason(tResult, reason, measured).advice}
          </AppText>
        )}
        {isAnswered && (
          <AppText variant="caption" color="textSecondary">
            {tResult(`methods.${method}`)} · {formatSessionDate(t, updatedAt)}
          </AppText>
        )}
      </Card>
      {Drawing !== undefined && measured != null && <Drawing measured={measured} />}
      <MeasurementSection result={result} />
      {explanation !== null && (
        <Section title={t(outcome === 'fail' ? 'results.affects' : 'results.limitation')}>
          <AppText>{explanation}</AppText>
        </Section>
      )}
      <Section title={t('results.howTested')}>
        <AppText>{tResult(`tests.${testKey}.description`)}.</AppText>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
