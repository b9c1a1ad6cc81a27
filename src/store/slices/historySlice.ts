import { sessionSummarySchema, type SessionSummary } from '@probewise/core';
import { createSlice, current, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { allDataDeleted, damagedSessionFound, sessionDeleted } from './sharedActions';

/** Rises when `summarizeSession` changes. Version 1.0.0 stored no `indexVersion`. */
const INDEX_VERSION = 2;

const indexSchema = z.object({
  indexVersion: z.literal(INDEX_VERSION),
  summaries: z.array(sessionSummarySchema),
});

const initialState: z.infer<typeof indexSchema> = { indexVersion: INDEX_VERSION, summaries: [] };

/** An index of version 1.0.0 reads as empty, and `reconcileHistory` rebuilds it from the sessions. */
export const historySchema = indexSchema.or(
  z.strictObject({ summaries: z.array(z.unknown()) }).transform(() => initialState)
);

/**
 * An index of the stored sessions, which can be rebuilt from their entries. The last one created is
 * first, whatever its `createdAt`, because the clock may have been wrong.
 */
export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    summariesReplaced: (_state, action: PayloadAction<SessionSummary[]>) => ({
      ...initialState,
      summaries: action.payload,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(allDataDeleted, () => initialState)
      .addMatcher(isAnyOf(sessionDeleted, damagedSessionFound), (state, action) => {
        const index = current(state).summaries.findIndex(({ id }) => id === action.payload);
        if (index !== -1) state.summaries.splice(index, 1);
      }),
});

export const { summariesReplaced } = historySlice.actions;

/** Replaces the summary with the same id, or adds it as the newest. */
export function upsertSummary(
  summaries: readonly SessionSummary[],
  update: SessionSummary
): SessionSummary[] {
  return summaries.some(({ id }) => id === update.id)
    ? summaries.map(summary => (summary.id === update.id ? update : summary))
    : [update, ...summaries];
}
