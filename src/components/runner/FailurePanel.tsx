import { describeReason, listTestNames, summarizeResult } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/RuntimeContext';
import type { RunnerCommand, RunnerState } from '@/diagnostics/runner/runnerState';

import { ActionPanel } from '../common/ActionPanel';
import { Button } from '../common/Button';
import { WrappingRow } from '../common/WrappingRow';

interface FailurePanelProps {
  state: RunnerState;
  onCommand: (command: RunnerCommand) => void;
}

export function FailurePanel({ state: { activeTestKeys, results }, onCommand }: FailurePanelProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { device } = useServices();
  const sentences = activeTestKeys
    .flatMap(testKey => results[testKey] ?? [])
    .flatMap(result => [
      `${summarizeResult(tResult, result)}.`,
      result.reason == null ? null : describeReason(tResult, result.reason, result.measured).advice,
    ]);
  return (
    <ActionPanel
      icon="close-circle"
      color="danger"
      title={t('runner.failed', { tests: listTestNames(tResult, activeTestKeys, device.info) })}
      message={[...new Set(sentences)].filter(sentence => sentence !== null).join(' ')}
    >
      <WrappingRow>
        <Button variant="answer" label={t('common.tryAgain')} onPress={() => onCommand('retry')} />
        <Button label={t('common.continue')} onPress={() => onCommand('continue')} />
      </WrappingRow>
    </ActionPanel>
  );
}
