import { getTestDefinition } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RunnerState } from '@/diagnostics/runner/runnerState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { maxFontScales, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

import { hasPanel } from './hasPanel';
import type { StepPresentation } from './stepPresentation';
import { useInstruction } from './useInstruction';
import { useTestTitle } from './useTestTitle';

interface StepHeadingProps {
  state: RunnerState;
  presentation: StepPresentation;
}

/** Where a panel says what to do, the instruction would contradict it, and the test's name leads. */
function useHeadline({ state, presentation }: StepHeadingProps, testTitle: string) {
  const { t } = useTranslation();
  const instruction = useInstruction(state.instruction);
  const { phase } = state;
  if (phase.kind === 'passed') {
    return { title: t('runner.works', { test: testTitle }), detail: t('runner.nothingSaved') };
  }
  const isLivePrompt = phase.kind === 'prompt' && 'isLive' in phase.prompt;
  return !hasPanel(state) || (isLivePrompt && presentation.keepsInstruction === true)
    ? instruction
    : null;
}

export function StepHeading(props: StepHeadingProps) {
  const { t } = useTranslation('result');
  const { activeTestKeys, phase } = props.state;
  const testTitle = useTestTitle(activeTestKeys);
  const headline = useHeadline(props, testTitle);
  useAnnouncement(headline === null ? testTitle : `${headline.title}. ${headline.detail}`);

  const [category = ''] = activeTestKeys.map(key =>
    t(`categories.${getTestDefinition(key).category}`)
  );
  const maxDetailScale = hasPanel(props.state) ? maxFontScales.pinned : maxFontScales.body;
  return (
    <View style={styles.heading}>
      <AppText variant="overline" color="textSecondary" maxFontSizeMultiplier={maxFontScales.title}>
        {headline === null ? category : `${category} · ${testTitle}`}
      </AppText>
      <View style={styles.title}>
        {phase.kind === 'passed' && <Icon name="checkmark-circle" size={28} color="accent" />}
        <AppText variant="title">{headline?.title ?? testTitle}</AppText>
      </View>
      {headline !== null && (
        <AppText color="textSecondary" maxFontSizeMultiplier={maxDetailScale}>
          {headline.detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
