import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTimeoutSec } from '@/diagnostics/runner/countdown';
import type { RunnerState } from '@/diagnostics/runner/runnerState';

import { AppText } from '../common/AppText';
import { ProgressRing } from '../common/ProgressRing';

const WARNING_SEC = 5;

interface CountdownRingProps {
  state: RunnerState;
}

export function CountdownRing({ state: { remainingSec, activeTestKeys } }: CountdownRingProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="timer" aria-label={t('runner.secondsLeft', { count: remainingSec })}>
      <ProgressRing
        size={44}
        fraction={remainingSec / getTimeoutSec(activeTestKeys)}
        color={remainingSec <= WARNING_SEC ? 'warning' : 'accent'}
      >
        <AppText variant="figure" allowFontScaling={false}>
          {remainingSec}
        </AppText>
      </ProgressRing>
    </View>
  );
}
