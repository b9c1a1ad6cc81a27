import { getTestDefinition, listTestNames } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/RuntimeContext';
import type { RunnerPhase, RunnerState } from '@/diagnostics/runner/runnerState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../common/AppText';

import type { StepPresentation } from './stepPresentation';

/** In these phases a panel says what to do, and the step's instruction would contradict it. */
const PHASES_WITHOUT_INSTRUCTION: RunnerPhase['kind'][] = [
  'permission',
  'blocked',
  'error',
  'failed',
];

interface StepHeadingProps {
  state: RunnerState;
  presentation: StepPresentation;
}

export function StepHeading({ state: { activeTestKeys, phase }, presentation }: StepHeadingProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { device } = useServices();

  const [category, ...otherCategories] = new Set(
    activeTestKeys.map(testKey => getTestDefinition(testKey).category)
  );
  const overline =
    category === undefined || otherCategories.length > 0
      ? t('runner.automatic.category')
      : tResult(`categories.${category}`);
  const groupTitle = activeTestKeys.length > 1 ? presentation.getTitle?.(t) : undefined;
  const title = groupTitle ?? listTestNames(tResult, activeTestKeys);
  const instruction = presentation.getInstruction(t, activeTestKeys, device.info);
  const hasInstruction = !PHASES_WITHOUT_INSTRUCTION.includes(phase.kind);
  useAnnouncement(hasInstruction ? `${title}. ${instruction}` : title);

  return (
    <View style={styles.heading}>
      <AppText variant="overline" color="textSecondary">
        {overline}
      </AppText>
      <AppText variant="title">{title}</AppText>
      {hasInstruction && <AppText color="textSecondary">{instruction}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
