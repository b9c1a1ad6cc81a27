import type { TestKey } from '@probewise/core';

import type { RunnerState } from '@/diagnostics/runner/runnerState';

export function listPendingKeys({ runTestKeys, results }: RunnerState): TestKey[] {
  return runTestKeys.filter(testKey => results[testKey] === undefined);
}

/** The number of the test on screen, from 1, among all counted tests. */
export function getRunPosition(state: RunnerState): { position: number; total: number } {
  const total = state.countedTestKeys.length;
  const settledCount = total - listPendingKeys(state).length;
  const isResultShown = state.phase.kind === 'passed' || state.phase.kind === 'failed';
  return { position: Math.min(total, isResultShown ? settledCount : settledCount + 1), total };
}
