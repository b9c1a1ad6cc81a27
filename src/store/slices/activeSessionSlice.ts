import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { allDataDeleted, damagedSessionFound, sessionDeleted } from './sharedActions';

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
      .addCase(allDataDeleted, () => initialState)
      .addMatcher(isAnyOf(sessionDeleted, damagedSessionFound), (state, action) =>
        state.sessionId === action.payload ? initialState : state
      ),
});

export const { sessionActivated } = activeSessionSlice.actions;
