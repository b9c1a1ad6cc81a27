import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { RunnerState } from '@/diagnostics/runner/runnerState';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';

interface RunnerHeaderProps {
  state: RunnerState;
}

export function RunnerHeader({ state: { runTestKeys, results, phase } }: RunnerHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runnerChannel } = useRuntime();
  const total = runTestKeys.length;
  const finishedCount = Object.keys(results).length;
  const hasVerdict = phase.kind === 'passed' || phase.kind === 'failed';
  const position = Math.min(total, hasVerdict ? finishedCount : finishedCount + 1);

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.side}>
          <IconButton icon="close" label={t('runner.exit')} onPress={() => navigation.goBack()} />
        </View>
        <AppText variant="caption" color="textSecondary">
          {t('runner.position', { position, total })}
        </AppText>
        <View style={[styles.side, styles.end]}>
          <Button
            variant="link"
            label={t('runner.skip')}
            isDisabled={hasVerdict}
            onPress={() => runnerChannel.sendCommand('skip')}
          />
        </View>
      </View>
      <ProgressBar fraction={finishedCount / total} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.ms },
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
});
