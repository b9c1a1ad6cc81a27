import { isFullCheckup, summarizeSession, type SessionRecord } from '@probewise/core';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';
import { upsertSummary } from '../slices/historySlice';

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
    activeRecord === undefined
      ? summaries
      : upsertSummary(summaries, summarizeSession(activeRecord))
);

/** The last full checkup, then the last session if that is a smaller run. */
export const selectRecentSummaries = createSelector([selectSummaries], summaries =>
  [...new Set([summaries.find(isFullCheckup), summaries[0]])].filter(
    summary => summary !== undefined
  )
);
