import { useTranslation } from 'react-i18next';

import type { DisplayInput, DisplayPage } from '@/diagnostics/screen/displayStep';

import { ActionPanel } from '../common/ActionPanel';
import { Button } from '../common/Button';
import { WrappingRow } from '../common/WrappingRow';
import { PromptPanel } from '../runner/PromptPanel';
import type { StepViewProps } from '../runner/stepPresentation';

const INPUTS_BY_ANSWER = {
  pass: { type: 'answer', defect: 'none' },
  fail: { type: 'advance' },
  replay: { type: 'repeatColors' },
} as const;

export function DisplayActions({
  progress: page,
  sendTap,
}: StepViewProps<DisplayPage, DisplayInput>) {
  const { t } = useTranslation();
  switch (page) {
    case 'introduction':
      return (
        <Button label={t('screen.display.start')} onPress={() => sendTap({ type: 'advance' })} />
      );
    case 'question':
      return (
        <PromptPanel
          question={t('screen.display.question')}
          passLabel={t('screen.display.pass')}
          failLabel={t('screen.display.fail')}
          replayLabel={t('screen.display.repeat')}
          onAnswer={answer => sendTap(INPUTS_BY_ANSWER[answer])}
        />
      );
    case 'defect':
      return (
        <ActionPanel icon="help-circle" title={t('screen.display.defectQuestion')}>
          <WrappingRow>
            {(['spots', 'uneven', 'both'] as const).map(defect => (
              <Button
                key={defect}
                variant="secondary"
                label={t(`screen.display.defects.${defect}`)}
                onPress={() => sendTap({ type: 'answer', defect })}
              />
            ))}
          </WrappingRow>
          <Button
            variant="link"
            icon="refresh"
            label={t('screen.display.repeat')}
            onPress={() => sendTap(INPUTS_BY_ANSWER.replay)}
          />
        </ActionPanel>
      );
    default:
      return null;
  }
}
