import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { PromptPhase, RunnerState } from '@/diagnostics/runner/runnerState';

import { Button } from '../common/Button';

import { FailurePanel } from './FailurePanel';
import { ObstaclePanel } from './ObstaclePanel';
import { QuestionPanel } from './QuestionPanel';
import { SettingsButton } from './SettingsButton';
import type { StepPresentation } from './stepPresentation';
import { StepSlot } from './StepSlot';

interface PhaseFooterProps {
  state: RunnerState;
  presentation: StepPresentation;
}

function PromptControls({ state, presentation, phase }: PhaseFooterProps & { phase: PromptPhase }) {
  const { t } = useTranslation();
  const { services, runnerChannel } = useRuntime();
  const { sendCommand } = runnerChannel;
  const { prompt, answers, faultTestKeys } = phase;

  switch (prompt.status) {
    case 'permission':
      return prompt.isDenied ? (
        <>
          <SettingsButton variant="primary" openSettings={services.openSettings} />
          <Button
            variant="link"
            label={t('runner.skipForNow')}
            onPress={() => sendCommand('skip')}
          />
        </>
      ) : (
        <Button label={t('common.continue')} onPress={() => sendCommand('continue')} />
      );
    case 'question': {
      const [testKey] = state.activeTestKeys;
      const texts =
        testKey && presentation.getQuestion?.(t, testKey, prompt.reason, services.device.info);
      if (texts === undefined) throw new Error(`step "${state.step.id}" has no getQuestion`);
      return (
        <QuestionPanel {...texts} isDisabled={!answers.includes('pass')} onAnswer={sendCommand} />
      );
    }
    default:
      // The key closes a fault's confirmation when the prompt moves on to other tests.
      return (
        <ObstaclePanel key={faultTestKeys.join()} prompt={prompt} faultTestKeys={faultTestKeys} />
      );
  }
}

/** The controls of the current phase. */
export function PhaseFooter(props: PhaseFooterProps) {
  const { sendCommand } = useRuntime().runnerChannel;
  const { state, presentation } = props;
  switch (state.phase.kind) {
    case 'measuring':
      return presentation.Actions && <StepSlot Component={presentation.Actions} state={state} />;
    case 'prompt':
      return <PromptControls {...props} phase={state.phase} />;
    case 'failed':
      return <FailurePanel state={state} onCommand={sendCommand} />;
    default:
      return null;
  }
}
