import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { RunnerChannel } from '@/diagnostics/runner/RunnerChannel';
import type { Services } from '@/services/services';
import type { SerialQueue } from '@/utils/serialQueue';

import type { RecordStorage } from '../persistence/RecordStorage';
import type { RootState } from '../rootReducer';

export interface ThunkDependencies {
  services: Services;
  storage: RecordStorage;
  /** Queues the writes of the persisted slices now, and resolves after their first attempt. */
  flushSlices: () => Promise<unknown>;
  runnerChannel: RunnerChannel;
  /** A run starts only after the previous one has released the hardware. */
  enqueueRun: SerialQueue;
  /** The writes that save one session are never interleaved with those of another. */
  enqueueSave: SerialQueue;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
