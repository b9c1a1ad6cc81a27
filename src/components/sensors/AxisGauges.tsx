import { getTestName } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RunnerState } from '@/diagnostics/runner/runnerState';
import type { MotionSensor } from '@/diagnostics/sensors/motion/motionSamples';
import type { MotionProgress } from '@/diagnostics/sensors/motion/motionStep';
import { AXES } from '@/diagnostics/sensors/vector';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { OUTCOME_ICONS } from '../results/icons';
import { ACTIVE_ICON } from '../runner/Checklist';
import { ChecklistCard } from '../runner/ChecklistCard';
import { hasPanel } from '../runner/hasPanel';

const BAR_WIDTH = 28;

interface AxisGaugesProps {
  state: RunnerState;
  sensors: readonly MotionSensor[];
  spanFractions?: MotionProgress['spanFractions'];
}

/** A bar for each axis of each sensor. Above a panel, only the sensors with an unfilled bar stay. */
export function AxisGauges({ state, sensors, spanFractions }: AxisGaugesProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const rows = sensors
    .map(sensor => {
      const fractions = spanFractions?.[sensor] ?? [];
      return { sensor, fractions, respondingCount: fractions.filter(value => value === 1).length };
    })
    .filter(
      row =>
        !hasPanel(state) ||
        (state.activeTestKeys.includes(row.sensor) && row.respondingCount < AXES.length)
    );
  if (rows.length === 0) return null;

  return (
    <ChecklistCard>
      {rows.map(({ sensor, fractions, respondingCount }) => {
        const name = getTestName(tResult, sensor);
        const outcome = state.results[sensor]?.outcome;
        return (
          <View
            key={sensor}
            accessible
            aria-label={`${name}, ${t('sensors.motion.axisCount', { respondingCount })}`}
            style={styles.row}
          >
            <Icon {...(outcome === undefined ? ACTIVE_ICON : OUTCOME_ICONS[outcome])} size={20} />
            <AppText style={styles.name}>{name}</AppText>
            <View style={styles.bars}>
              {AXES.map((axis, index) => (
                <View key={axis} style={styles.bar}>
                  <ProgressBar fraction={fractions[index] ?? 0} />
                </View>
              ))}
            </View>
          </View>
        );
      })}
    </ChecklistCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.ms },
  name: { flexGrow: 1 },
  bars: { flexDirection: 'row', gap: spacing.xs },
  bar: { width: BAR_WIDTH },
});
