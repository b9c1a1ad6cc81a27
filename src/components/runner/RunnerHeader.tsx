import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '@/contexts/RuntimeContext';
import { STEPS_BY_TEST } from '@/diagnostics/checkupPlan';
import type { RunnerPhase, RunnerState } from '@/diagnostics/runner/runnerState';
import { STAGES } from '@/diagnostics/runner/step';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';

import { getRunPosition, listPendingKeys } from './runPosition';

interface RunnerHeaderProps {
  state: RunnerState;
}

function isPermissionDialogDue(phase: RunnerPhase): boolean {
  if (phase.kind === 'preparation') return phase.permissions.length > 0 && !phase.isRequesting;
  return phase.kind === 'prompt' && phase.prompt.status === 'permission' && !phase.prompt.isDenied;
}

/** A later stage stays empty, although some of its tests can settle in the background. */
function StageBar({ state }: RunnerHeaderProps) {
  const pendingKeys = listPendingKeys(state);
  const currentIndex = STAGES.indexOf(state.step.stage);
  return (
    <View style={styles.stages}>
      {STAGES.map((stage, index) => {
        const testKeys = state.countedTestKeys.filter(key => STEPS_BY_TEST[key].stage === stage);
        const settledCount = testKeys.filter(key => !pendingKeys.includes(key)).length;
        return (
          testKeys.length > 0 && (
            <View key={stage} style={styles.side}>
              <ProgressBar fraction={index > currentIndex ? 0 : settledCount / testKeys.length} />
            </View>
          )
        );
      })}
    </View>
  );
}

export function RunnerHeader({ state }: RunnerHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runnerChannel, services } = useRuntime();
  const { kind } = state.phase;
  const hasVerdict = kind === 'passed' || kind === 'failed';
  // App Review allows only "Continue" on a screen that leads to a permission dialog.
  const canLeave = services.device.info.platform !== 'ios' || !isPermissionDialogDue(state.phase);
  const canSkip = canLeave && !hasVerdict && kind !== 'preparation';

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.side}>
          {canLeave && (
            <IconButton icon="close" label={t('runner.exit')} onPress={() => navigation.goBack()} />
          )}
        </View>
        {kind !== 'preparation' && (
          <AppText variant="caption" color="textSecondary">
            {t('runner.position', getRunPosition(state))}
          </AppText>
        )}
        <View style={[styles.side, styles.end]}>
          {canSkip && (
            <Button
              variant="link"
              label={t('runner.skip')}
              onPress={() => runnerChannel.sendCommand('skip')}
            />
          )}
        </View>
      </View>
      {kind !== 'preparation' && <StageBar state={state} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.ms,
  },
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
  stages: { flexDirection: 'row', gap: spacing.xs },
});
