import type { DeviceProfile } from '@probewise/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReadProblem } from '../persistence/RecordStorage';

import { allDataDeleted, damagedSessionFound, sessionDeleted } from './sharedActions';

interface StatusState {
  isLoaded: boolean;
  deviceProfile: DeviceProfile | null;
  readProblem: ReadProblem | null;
  damagedSessionIds: string[];
  isWriteFailing: boolean;
  /** True once a change exists only in memory, because its stored value could not be read. */
  hasRefusedWrite: boolean;
}

const initialState: StatusState = {
  isLoaded: false,
  deviceProfile: null,
  readProblem: null,
  damagedSessionIds: [],
  isWriteFailing: false,
  hasRefusedWrite: false,
};

/** What the app has learned since launch. It is not persisted. */
export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    storedDataLoaded(state) {
      state.isLoaded = true;
    },
    deviceProfileDetected(state, action: PayloadAction<DeviceProfile>) {
      state.deviceProfile = action.payload;
    },
    readProblemChanged(state, action: PayloadAction<ReadProblem | null>) {
      state.readProblem = action.payload;
    },
    writeFailingChanged(state, action: PayloadAction<boolean>) {
      state.isWriteFailing = action.payload;
    },
    writeRefused(state) {
      state.hasRefusedWrite = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(damagedSessionFound, (state, action) => {
        state.damagedSessionIds.push(action.payload);
      })
      .addCase(sessionDeleted, (state, action) => {
        state.damagedSessionIds = state.damagedSessionIds.filter(id => id !== action.payload);
      })
      .addCase(allDataDeleted, state => {
        state.damagedSessionIds = [];
        state.readProblem = null;
        state.hasRefusedWrite = false;
      }),
});

export const {
  storedDataLoaded,
  deviceProfileDetected,
  readProblemChanged,
  writeFailingChanged,
  writeRefused,
} = statusSlice.actions;
