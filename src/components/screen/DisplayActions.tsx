import { useTranslation } from 'react-i18next';

import type { DisplayInput, DisplayPage } from '@/diagnostics/screen/displayStep';

import { Button } from '../common/Button';
import { WrappingRow } from '../common/WrappingRow';
import { AnswerButtons } from '../runner/AnswerButtons';
import type { StepViewProps } from '../runner/stepPresentation';

const INPUTS_BY_ANSWER = {
  pass: { type: 'answer', defect: 'none' },
  fail: { type: 'advance' },
  cannotTell: { type: 'answer', defect: 'cannotTell' },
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
        <AnswerButtons
          passLabel={t('screen.display.pass')}
          failLabel={t('screen.display.fail')}
          replayLabel={t('screen.display.repeat')}
          onAnswer={answer => sendTap(INPUTS_BY_ANSWER[answer])}
        />
      );
    case 'defect':
      return (
        <WrappingRow>
          {(['spots', 'uneven', 'both'] as const).map(defect => (
            <Button
              key={defect}
              variant="answer"
              label={t(`screen.display.defects.${defect}`)}
              onPress={() => sendTap({ type: 'answer', defect })}
            />
          ))}
          <Button
            variant="link"
            icon="refresh"
            label={t('screen.display.repeat')}
            onPress={() => sendTap(INPUTS_BY_ANSWER.replay)}
          />
        </WrappingRow>
      );
    default:
      return null;
  }
}
