import { sessionSummarySchema, type SessionSummary } from '@probewise/core';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { allDataDeleted, sessionDeleted } from './sharedActions';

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

/** An index of the stored sessions, newest first. It can be rebuilt from their entries. */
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
      .addCase(sessionDeleted, (state, action) => ({
        ...initialState,
        summaries: current(state).summaries.filter(({ id }) => id !== action.payload),
      }))
      .addCase(allDataDeleted, () => initialState),
});

export const { summariesReplaced } = historySlice.actions;

/** Returns `summaries` with `updates` added or replaced by id, newest first. */
export function mergeSummaries(
  summaries: readonly SessionSummary[],
  updates: readonly SessionSummary[]
): SessionSummary[] {
  const updatedIds = new Set(updates.map(({ id }) => id));
  return [...updates, ...summaries.filter(({ id }) => !updatedIds.has(id))].sort(
    (first, second) =>
      Number(first.createdAt < second.createdAt) - Number(first.createdAt > second.createdAt)
  );
}
