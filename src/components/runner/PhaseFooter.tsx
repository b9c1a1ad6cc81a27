import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { RunnerState } from '@/diagnostics/runner/runnerState';

import { Button } from '../common/Button';

import { BlockedPanel } from './BlockedPanel';
import { FailurePanel } from './FailurePanel';
import { PromptPanel } from './PromptPanel';
import { SettingsButton } from './SettingsButton';
import type { StepPresentation } from './stepPresentation';
import { StepSlot } from './StepSlot';

interface PhaseFooterProps {
  state: RunnerState;
  presentation: StepPresentation;
}

/** The controls of the current phase. */
export function PhaseFooter({ state, presentation: { Actions, getPrompt } }: PhaseFooterProps) {
  const { t } = useTranslation();
  const { services, runnerChannel } = useRuntime();
  const { sendCommand } = runnerChannel;
  const { phase } = state;
  const testCount = state.activeTestKeys.length;

  switch (phase.kind) {
    case 'starting':
    case 'passed':
      return null;
    case 'measuring':
      return Actions === undefined ? null : <StepSlot Component={Actions} state={state} />;
    case 'permission':
      return phase.isDenied ? (
        <>
          <SettingsButton variant="primary" openSettings={services.openSettings} />
          <Button
            variant="link"
            label={t('runner.skipTest', { count: testCount })}
            onPress={() => sendCommand('skip')}
          />
        </>
      ) : (
        <Button label={t('common.continue')} onPress={() => sendCommand('continue')} />
      );
    case 'prompt': {
      if (getPrompt === undefined) throw new Error(`step "${state.step.id}" has no getPrompt`);
      const texts = getPrompt(t, phase.testKey, phase.reason, services.device.info);
      // A reason means that an automatic attempt came first.
      const canMeasureAgain = phase.reason !== undefined && texts.replayLabel === undefined;
      return (
        <PromptPanel {...texts} onAnswer={sendCommand}>
          {canMeasureAgain && (
            <Button
              variant="link"
              icon="refresh"
              label={t('runner.measureAgain')}
              onPress={() => sendCommand('retry')}
            />
          )}
        </PromptPanel>
      );
    }
    case 'blocked':
      return <BlockedPanel verdict={phase.verdict} testCount={testCount} onCommand={sendCommand} />;
    case 'error':
      return (
        <BlockedPanel
          verdict={{ status: 'blocked', reason: 'internal_error' }}
          testCount={testCount}
          onCommand={sendCommand}
        />
      );
    case 'failed':
      return <FailurePanel state={state} onCommand={sendCommand} />;
  }
}
