import type { ReactNode } from 'react';

import type { RunnerState } from '@/diagnostics/runner/runnerState';

import { WrappingRow } from '../common/WrappingRow';

interface GaugeRowProps {
  state: RunnerState;
  children: ReactNode;
}

/** The readings below a drawing. They are hidden while the user is asked a question. */
export function GaugeRow({ state: { phase }, children }: GaugeRowProps) {
  if (phase.kind === 'prompt') return null;
  return <WrappingRow>{children}</WrappingRow>;
}
