import { ActionPanel } from '../common/ActionPanel';

import { AnswerButtons, type AnswerButtonsProps } from './AnswerButtons';
import type { QuestionTexts } from './stepPresentation';

export function QuestionPanel({
  question,
  hint,
  ...buttonProps
}: QuestionTexts & AnswerButtonsProps) {
  return (
    <ActionPanel icon="help-circle" title={question} message={hint}>
      <AnswerButtons {...buttonProps} />
    </ActionPanel>
  );
}
