import type { RunnerState } from '@/diagnostics/runner/runnerState';

import type { IconName } from '../common/Icon';
import { Hint } from '../runner/Hint';

interface LiveHintProps {
  state: RunnerState;
  icon: IconName;
  text: string;
  passedText: string;
}

/** Shows nothing while one of the runner's panels says what to do instead. */
export function LiveHint({ state: { phase }, icon, text, passedText }: LiveHintProps) {
  if (phase.kind === 'passed')
    return <Hint icon="checkmark-circle" color="accent" text={passedText} />;
  return phase.kind === 'starting' || phase.kind === 'measuring' ? (
    <Hint icon={icon} text={text} />
  ) : null;
}
