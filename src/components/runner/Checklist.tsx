import type { TestKey } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { planCheckup } from '@/diagnostics/checkupPlan';
import type { RunnerState } from '@/diagnostics/runner/runnerState';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { OUTCOME_ICONS } from '../results/icons';

import { ChecklistCard } from './ChecklistCard';
import { hasPanel } from './hasPanel';
import { useTestTitle } from './useTestTitle';

export const ACTIVE_ICON = { name: 'ellipse', color: 'warning' } as const;

interface ChecklistRowProps {
  state: RunnerState;
  testKeys: readonly TestKey[];
}

function useStatus({ state, testKeys }: ChecklistRowProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const outcomes = testKeys.flatMap(testKey => state.results[testKey]?.outcome ?? []);
  const total = testKeys.length;
  if (outcomes.length === total) {
    const outcome = (['fail', 'pass', 'skipped'] as const).find(value => outcomes.includes(value));
    const count = outcomes.filter(value => value === outcome).length;
    const text =
      total > 1 && outcome !== undefined
        ? t(`runner.outcomeCounts.${outcome}`, { count })
        : tResult(`outcomes.${outcome ?? 'unsupported'}`);
    return { icon: OUTCOME_ICONS[outcome ?? 'unsupported'], text };
  }
  if (outcomes.length === 0 && !testKeys.some(testKey => state.activeTestKeys.includes(testKey))) {
    return { icon: OUTCOME_ICONS.pending, text: t('runner.waiting') };
  }
  const position = outcomes.length + 1;
  return {
    icon: ACTIVE_ICON,
    text: total > 1 ? t('runner.position', { position, total }) : t('runner.checking'),
  };
}

function ChecklistRow(props: ChecklistRowProps) {
  const title = useTestTitle(props.testKeys);
  const { icon, text } = useStatus(props);
  return (
    <View accessible aria-label={`${title}, ${text}`} style={styles.row}>
      <Icon {...icon} size={20} />
      <AppText style={styles.title}>{title}</AppText>
      <AppText variant="figure">{text}</AppText>
    </View>
  );
}

interface ChecklistProps {
  state: RunnerState;
  /** `stage` gives a row to each step of the current stage, if it has several; `step` to each test. */
  scope: 'stage' | 'step';
}

/** Updates as results arrive. It is hidden while a panel is shown. */
export function Checklist({ state, scope }: ChecklistProps) {
  const stageGroups = planCheckup(state.runTestKeys)
    .filter(({ step }) => step.stage === state.step.stage)
    .map(({ testKeys }) => testKeys);
  const groups =
    scope === 'stage' && stageGroups.length > 1
      ? stageGroups
      : state.stepTestKeys.map(key => [key]);
  if (hasPanel(state) || groups.length === 1) return null;
  return (
    <ChecklistCard>
      {groups.map(testKeys => (
        <ChecklistRow key={testKeys.join()} state={state} testKeys={testKeys} />
      ))}
    </ChecklistCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  title: { flex: 1 },
});
