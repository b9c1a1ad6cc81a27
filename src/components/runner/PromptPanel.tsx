import type { ReactNode } from 'react';

import { ActionPanel } from '../common/ActionPanel';
import { Button } from '../common/Button';
import { WrappingRow } from '../common/WrappingRow';

import type { PromptTexts } from './stepPresentation';

interface PromptPanelProps extends PromptTexts {
  children?: ReactNode;
  onAnswer: (answer: 'pass' | 'fail' | 'replay') => void;
}

export function PromptPanel({
  question,
  hint,
  passLabel,
  failLabel,
  replayLabel,
  onAnswer,
  children,
}: PromptPanelProps) {
  return (
    <ActionPanel icon="help-circle" title={question} message={hint}>
      <WrappingRow>
        <Button variant="secondary" label={failLabel} onPress={() => onAnswer('fail')} />
        <Button label={passLabel} onPress={() => onAnswer('pass')} />
      </WrappingRow>
      {replayLabel !== undefined && (
        <Button
          variant="link"
          icon="refresh"
          label={replayLabel}
          onPress={() => onAnswer('replay')}
        />
      )}
      {children}
    </ActionPanel>
  );
}
