import type { Reducer } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { persistReducer, type PersistedState } from 'redux-persist';
import type { z } from 'zod';

import type { ReadProblem, RecordStorage } from './RecordStorage';
import { SLICE_KEY_PREFIX } from './storageKeys';

export interface SliceStorage {
  storage: RecordStorage;
  onReadProblem: (problem: ReadProblem) => void;
}

/**
 * Persists a slice through `RecordStorage`. On its own, redux-persist treats a failed or slow read
 * as an empty one, and then writes the initial state over the stored value.
 */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State>; getInitialState: () => State },
  schema: z.ZodType<State>,
  { storage, onReadProblem }: SliceStorage
): Reducer<State> {
  const key = SLICE_KEY_PREFIX + slice.name;
  let storedState: object = slice.getInitialState();

  async function readState(): Promise<PersistedState> {
    let result = await storage.readEntry(key, schema);
    // A slice is read only at launch, so one transient failure would block its writes until the next.
    if (result.status === 'failed') result = await storage.readEntry(key, schema);
    if (result.status === 'ok') storedState = result.data;
    else if (result.status !== 'missing') onReadProblem(result.status);
    return storedState as PersistedState;
  }

  async function writeState(_key: string, { _persist, ...state }: NonNullable<PersistedState>) {
    if (shallowEqual(state, storedState)) return;
    storedState = state;
    await storage.writeEntry(key, state);
  }

  const config = {
    key: slice.name,
    timeout: 0,
    serialize: false,
    getStoredState: readState,
    storage: {
      getItem: readState,
      setItem: writeState,
      removeItem: () => storage.removeEntries([key]),
    },
  };
  // The cast hides redux-persist's own `_persist` field from the rest of the app.
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}
