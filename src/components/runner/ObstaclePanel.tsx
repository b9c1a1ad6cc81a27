import { describeReason, listTestNames, type TestKey } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { BlockedPrompt, SuspectPrompt } from '@/diagnostics/runner/verdict';

import { ActionPanel } from '../common/ActionPanel';
import { Button } from '../common/Button';
import { WrappingRow } from '../common/WrappingRow';

import { FaultButton } from './FaultButton';
import { SettingsButton } from './SettingsButton';

interface ObstaclePanelProps {
  prompt: BlockedPrompt | SuspectPrompt;
  /** The tests that a recorded fault fails. */
  faultTestKeys: readonly TestKey[];
}

/** Names what keeps a test from passing. It has no way to pass. */
export function ObstaclePanel({ prompt, faultTestKeys }: ObstaclePanelProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { services, runnerChannel } = useRuntime();
  const { sendCommand } = runnerChannel;
  const { summary, advice, skipLabel } = describeReason(tResult, prompt.reason, prompt.measured);
  const isLive = prompt.isLive === true;
  return (
    <ActionPanel
      icon={isLive ? 'sync' : 'alert-circle'}
      title={summary ?? ''}
      message={isLive ? t('runner.stillMeasuring', { advice: advice ?? '' }) : advice}
    >
      <WrappingRow>
        <Button
          variant="answer"
          label={skipLabel ?? t('runner.skipForNow')}
          onPress={() => sendCommand('skip')}
        />
        {prompt.status === 'suspect' && (
          <FaultButton
            title={t('runner.fault.title', {
              tests: listTestNames(tResult, faultTestKeys, services.device.info),
            })}
            advice={advice ?? ''}
            onConfirm={() => sendCommand('fail')}
          />
        )}
        {prompt.status === 'suspect' && prompt.canBeAbsent === true && (
          <Button
            variant="answer"
            label={t('runner.partAbsent')}
            onPress={() => sendCommand('absent')}
          />
        )}
        {prompt.openSettings !== undefined && (
          <SettingsButton
            variant={isLive ? 'primary' : 'answer'}
            openSettings={prompt.openSettings}
          />
        )}
        {!isLive && <Button label={t('common.tryAgain')} onPress={() => sendCommand('retry')} />}
      </WrappingRow>
    </ActionPanel>
  );
}
