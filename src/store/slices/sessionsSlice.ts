import type { SessionRecord } from '@probewise/core';
import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

import { allDataDeleted, sessionDeleted } from './sharedActions';

const adapter = createEntityAdapter({ selectId: (record: SessionRecord) => record.session.id });

/** The sessions loaded since launch. Each is stored as an entry of its own. */
export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: adapter.getInitialState(),
  reducers: {
    recordStored: (state, action: { payload: SessionRecord }) =>
      adapter.setOne(state, action.payload),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionDeleted, (state, action) => adapter.removeOne(state, action.payload))
      .addCase(allDataDeleted, state => adapter.removeAll(state)),
});

export const { recordStored } = sessionsSlice.actions;
