import { summarizeSession, type SessionSummary } from '@probewise/core';

import type { ReadResult } from '../persistence/RecordStorage';
import { SESSION_KEY_PREFIX } from '../persistence/storageKeys';
import { mergeSummaries, summariesReplaced } from '../slices/historySlice';
import { readProblemChanged } from '../slices/statusSlice';

import type { AppThunk } from './appThunk';
import { openSession, readRecord } from './sessionStorage';

/**
 * Makes History agree with the stored sessions. They differ when the process ended between two
 * writes, or when History itself could not be read.
 */
export function reconcileHistory(): AppThunk {
  return async (dispatch, getState, { storage }) => {
    const reportProblem = ({ status }: ReadResult<unknown>) => {
      if (status !== 'ok' && status !== 'missing') dispatch(readProblemChanged(status));
    };

    const activeId = getState().activeSession.sessionId;
    if (activeId !== null) reportProblem(await dispatch(openSession(activeId)));

    const keys = await storage.listKeys(SESSION_KEY_PREFIX);
    const storedIds = new Set(keys.map(key => key.slice(SESSION_KEY_PREFIX.length)));
    const { summaries } = getState().history;
    const indexedIds = new Set(summaries.map(({ id }) => id));

    const foundSummaries: SessionSummary[] = [];
    for (const sessionId of storedIds) {
      if (indexedIds.has(sessionId)) continue;
      const result = await readRecord(storage, sessionId);
      if (result.status === 'ok') foundSummaries.push(summarizeSession(result.data));
      reportProblem(result);
    }

    const keptSummaries = summaries.filter(({ id }) => storedIds.has(id));
    if (foundSummaries.length > 0 || keptSummaries.length < summaries.length) {
      dispatch(summariesReplaced(mergeSummaries(keptSummaries, foundSummaries)));
    }
  };
}
