import { getTestName, type TestKey } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { ProgressRing } from '../common/ProgressRing';
import { Stage } from '../common/Stage';
import { OUTCOME_ICONS } from '../results/icons';

import { Checklist } from './Checklist';
import type { StepViewProps } from './stepPresentation';

const MAX_COLUMN_COUNT = 3;
const MAX_RING_SIZE = 160;
const LABEL_HEIGHT = 30;

const TEST_ICONS: Partial<Record<TestKey, IconName>> = {
  storage: 'server-outline',
  battery_level: 'battery-half-outline',
  charging_state: 'flash-outline',
  wifi: 'wifi',
  cellular_network: 'cellular-outline',
  bluetooth: 'bluetooth',
  nfc: 'card-outline',
  ultra_wideband: 'radio-outline',
  barometer: 'speedometer-outline',
};

/** A ring for each check, which closes when the check has a result. */
export function QuickChecksView({ state }: StepViewProps<never>) {
  const { t } = useTranslation('result');
  const checks = state.stepTestKeys.map(testKey => ({
    testKey,
    name: getTestName(t, testKey),
    outcome: state.results[testKey]?.outcome ?? 'pending',
  }));
  const columnCount = Math.min(checks.length, MAX_COLUMN_COUNT);
  const rowCount = Math.ceil(checks.length / columnCount);
  return (
    <>
      <Stage
        label={checks.map(({ name, outcome }) => `${name}: ${t(`outcomes.${outcome}`)}`).join(', ')}
        minHeight={rowCount === 1 ? 120 : 220}
      >
        {({ width, height }) => {
          const columnWidth = Math.floor(width / columnCount);
          const size = Math.min(
            MAX_RING_SIZE,
            columnWidth - spacing.lg,
            (height - spacing.md) / rowCount - LABEL_HEIGHT
          );
          return (
            <View style={styles.grid}>
              {checks.map(({ testKey, name, outcome }) => (
                <View key={testKey} style={[styles.check, { width: columnWidth }]}>
                  <ProgressRing
                    size={size}
                    fraction={Number(outcome !== 'pending')}
                    color={OUTCOME_ICONS[outcome].color}
                  >
                    <Icon name={TEST_ICONS[testKey] ?? 'pulse'} size={0.42 * size} color="text" />
                  </ProgressRing>
                  {checks.length > 1 && (
                    <AppText variant="caption" numberOfLines={1}>
                      {name}
                    </AppText>
                  )}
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
  check: { alignItems: 'center', gap: spacing.xs },
});
