import { describeReason } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import type { RunnerCommand } from '@/diagnostics/runner/runnerState';
import type { BlockedVerdict } from '@/diagnostics/runner/verdict';

import { ActionPanel } from '../common/ActionPanel';
import { Button } from '../common/Button';
import { WrappingRow } from '../common/WrappingRow';

import { SettingsButton } from './SettingsButton';

interface BlockedPanelProps {
  verdict: BlockedVerdict;
  testCount: number;
  onCommand: (command: RunnerCommand) => void;
}

export function BlockedPanel({ verdict, testCount, onCommand }: BlockedPanelProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const texts = describeReason(tResult, verdict.reason, verdict.measured);
  return (
    <ActionPanel icon="alert-circle" title={texts.summary ?? ''} message={texts.advice}>
      <WrappingRow>
        <Button
          variant="secondary"
          label={texts.skipLabel ?? t('runner.skipTest', { count: testCount })}
          onPress={() => onCommand('skip')}
        />
        {verdict.failure !== undefined && (
          <Button
            variant="secondary"
            icon="close-circle"
            label={texts.failLabel ?? t('runner.markFaulty')}
            onPress={() => onCommand('fail')}
          />
        )}
        {verdict.openSettings !== undefined && (
          <SettingsButton variant="secondary" openSettings={verdict.openSettings} />
        )}
        <Button label={t('common.tryAgain')} onPress={() => onCommand('retry')} />
      </WrappingRow>
    </ActionPanel>
  );
}
