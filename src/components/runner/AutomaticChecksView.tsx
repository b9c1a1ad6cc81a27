import type { Verdicts } from '@/diagnostics/runner/verdict';

import type { StepViewProps } from './stepPresentation';
import { TestStatusList } from './TestStatusList';

export function AutomaticChecksView({ state, progress }: StepViewProps<Verdicts>) {
  return <TestStatusList state={state} verdicts={progress} />;
}
