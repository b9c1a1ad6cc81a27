import { getTestName } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressRing } from '../common/ProgressRing';
import { Stage } from '../common/Stage';
import { OUTCOME_ICONS } from '../results/icons';

import { Checklist } from './Checklist';
import type { StepViewProps } from './stepPresentation';
import { getTestIcon } from './testIcons';

const COLUMN_COUNT = 3;
const MAX_RING_SIZE = 64;
const LABEL_HEIGHT = 30;

/** A ring for each check, which closes when the check has a result. */
export function QuickChecksView({ state }: StepViewProps<never>) {
  const { t } = useTranslation('result');
  const checks = state.stepTestKeys.map(testKey => ({
    testKey,
    name: getTestName(t, testKey),
    outcome: state.results[testKey]?.outcome ?? 'pending',
  }));
  const rowCount = Math.ceil(checks.length / COLUMN_COUNT);
  return (
    <>
      <Stage
        label={checks.map(({ name, outcome }) => `${name}: ${t(`outcomes.${outcome}`)}`).join(', ')}
        minHeight={220}
      >
        {({ height }) => {
          const size = Math.min(MAX_RING_SIZE, (height - spacing.md) / rowCount - LABEL_HEIGHT);
          return (
            <View style={styles.grid}>
              {checks.map(({ testKey, name, outcome }) => (
                <View key={testKey} style={styles.check}>
                  <ProgressRing
                    size={size}
                    fraction={Number(outcome !== 'pending')}
                    color={OUTCOME_ICONS[outcome].color}
                  >
                    <Icon name={getTestIcon(testKey)} size={0.42 * size} color="text" />
                  </ProgressRing>
                  <AppText
                    variant="caption"
                    numberOfLines={1}
                    maxFontSizeMultiplier={maxFontScales.confined}
                  >
                    {name}
                  </AppText>
                </View>
              ))}
            </View>
          );
        }}
      </Stage>
      <Checklist state={state} scope="stage" />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: '100%',
    height: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    justifyContent: 'center',
  },
  check: { width: `${100 / COLUMN_COUNT}%`, alignItems: 'center', gap: spacing.xs },
});
