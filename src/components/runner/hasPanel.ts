import type { RunnerState } from '@/diagnostics/runner/runnerState';

/** Whether a prompt or a failure takes the bottom of the screen. */
export function hasPanel({ phase }: RunnerState): boolean {
  return phase.kind === 'prompt' || phase.kind === 'failed';
}
