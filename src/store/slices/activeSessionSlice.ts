import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { allDataDeleted, sessionDeleted } from './sharedActions';

export const activeSessionSchema = z.object({ sessionId: z.guid().nullable() });

const initialState: z.infer<typeof activeSessionSchema> = { sessionId: null };

/**
 * The session that changed last. It is the only one whose summary in History may be out of date,
 * which lets a result be saved without rewriting History.
 */
export const activeSessionSlice = createSlice({
  name: 'activeSession',
  initialState,
  reducers: {
    sessionActivated: (_state, action: PayloadAction<string>) => ({ sessionId: action.payload }),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionDeleted, (state, action) =>
        state.sessionId === action.payload ? initialState : state
      )
      .addCase(allDataDeleted, () => initialState),
});

export const { sessionActivated } = activeSessionSlice.actions;
