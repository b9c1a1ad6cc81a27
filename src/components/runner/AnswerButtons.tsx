import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { WrappingRow } from '../common/WrappingRow';

import type { AnswerLabels } from './stepPresentation';

export interface AnswerButtonsProps extends AnswerLabels {
  isDisabled?: boolean;
  onAnswer: (answer: 'pass' | 'fail' | 'cannotTell' | 'replay') => void;
}

/** The answers to a question. None is highlighted, so that a hurried tap favours no verdict. */
export function AnswerButtons({ isDisabled, onAnswer, ...labels }: AnswerButtonsProps) {
  const { t } = useTranslation();
  const buttons = [
    { answer: 'fail', label: labels.failLabel },
    { answer: 'pass', label: labels.passLabel },
    { answer: 'cannotTell', label: labels.cannotTellLabel ?? t('runner.cannotTell') },
  ] as const;
  return (
    <WrappingRow>
      {buttons.map(({ answer, label }) => (
        <Button
          key={answer}
          variant="answer"
          label={label}
          isDisabled={isDisabled}
          onPress={() => onAnswer(answer)}
        />
      ))}
      {labels.replayLabel !== undefined && (
        <Button
          variant="link"
          icon="refresh"
          label={labels.replayLabel}
          onPress={() => onAnswer('replay')}
        />
      )}
    </WrappingRow>
  );
}
