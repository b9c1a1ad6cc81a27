import { summarizeSession, type SessionRecord } from '@probewise/core';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';
import { mergeSummaries } from '../slices/historySlice';

export function selectRecord(state: RootState, sessionId: string): SessionRecord | undefined {
  return state.sessions.entities[sessionId];
}

export function selectActiveRecord(state: RootState): SessionRecord | undefined {
  const { sessionId } = state.activeSession;
  return sessionId === null ? undefined : selectRecord(state, sessionId);
}

/** Every session, newest first. */
export const selectSummaries = createSelector(
  [(state: RootState) => state.history.summaries, selectActiveRecord],
  (summaries, activeRecord) =>
    mergeSummaries(summaries, activeRecord === undefined ? [] : [summarizeSession(activeRecord)])
);
