import { describeReason, summarizeResult, type TestKey } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { RunnerState } from '@/diagnostics/runner/runnerState';
import {
  createResultUpdate,
  isFinalVerdict,
  type Verdict,
  type Verdicts,
} from '@/diagnostics/runner/verdict';
import { colors } from '@/theme';

import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { OUTCOME_ICONS } from '../results/icons';

interface TestStatusRowProps {
  testKey: TestKey;
  state: RunnerState;
  verdict: Verdict | undefined;
}

const ATTENTION_ICON = { name: 'alert-circle', color: 'warning' } as const;

function useTestStatus({ testKey, state, verdict }: TestStatusRowProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { phase, results, activeTestKeys } = state;
  const isActive = activeTestKeys.includes(testKey);

  const earlyResult =
    verdict !== undefined && isFinalVerdict(verdict)
      ? createResultUpdate(testKey, verdict)
      : undefined;
  const result = results[testKey] ?? earlyResult;
  if (result !== undefined) {
    const summary = summarizeResult(tResult, result);
    return {
      icon: OUTCOME_ICONS[result.outcome],
      text: `${tResult(`outcomes.${result.outcome}`)} · ${summary}`,
    };
  }
  const openVerdict = isActive && phase.kind === 'blocked' ? phase.verdict : verdict;
  if (openVerdict?.status === 'blocked') {
    const { summary } = describeReason(tResult, openVerdict.reason, openVerdict.measured);
    return { icon: ATTENTION_ICON, text: summary ?? t('runner.waiting') };
  }
  if (isActive && phase.kind === 'prompt')
    return { icon: ATTENTION_ICON, text: t('runner.needsAnswer') };
  if (isActive && phase.kind === 'measuring') return { icon: null, text: t('runner.checking') };
  return { icon: OUTCOME_ICONS.pending, text: t('runner.waiting') };
}

function TestStatusRow(props: TestStatusRowProps) {
  const { t } = useTranslation('result');
  const { icon, text } = useTestStatus(props);
  return (
    <ListRow
      title={t(`tests.${props.testKey}.name`)}
      subtitle={text}
      leading={
        <View style={styles.icon}>
          {icon === null ? (
            <ActivityIndicator color={colors.accent} aria-hidden />
          ) : (
            <Icon {...icon} size={22} />
          )}
        </View>
      }
    />
  );
}

/** The tests that a panel concerns come first, because the panel hides the end of a long list. */
function orderTestKeys({ phase, stepTestKeys, activeTestKeys }: RunnerState): readonly TestKey[] {
  const hasPanel = phase.kind === 'blocked' || phase.kind === 'error' || phase.kind === 'failed';
  return hasPanel ? [...new Set([...activeTestKeys, ...stepTestKeys])] : stepTestKeys;
}

interface TestStatusListProps {
  state: RunnerState;
  /** Verdicts that the procedure has reached but not yet returned. */
  verdicts?: Verdicts | null;
}

/** A row for each test of the step, ticking off as results arrive. */
export function TestStatusList({ state, verdicts }: TestStatusListProps) {
  return (
    <ListCard>
      {orderTestKeys(state).map(testKey => (
        <TestStatusRow
          key={testKey}
          testKey={testKey}
          state={state}
          verdict={verdicts?.[testKey]}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  icon: { width: 24, alignItems: 'center' },
});
