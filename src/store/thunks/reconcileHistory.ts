import { summarizeSession, type SessionSummary } from '@probewise/core';

import { SESSION_KEY_PREFIX } from '../persistence/storageKeys';
import { summariesReplaced } from '../slices/historySlice';
import { damagedSessionFound } from '../slices/sharedActions';
import { readProblemChanged } from '../slices/statusSlice';

import type { AppThunk } from './appThunk';
import { loadSession, readRecord } from './sessionStorage';

/** Newest first. A `createdAt` in the future came from a wrong clock, and sorts last. */
function sortByDate(summaries: readonly SessionSummary[]): SessionSummary[] {
  const now = new Date().toISOString();
  const sorted = [...summaries].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
  return [
    ...sorted.filter(({ createdAt }) => createdAt <= now),
    ...sorted.filter(({ createdAt }) => createdAt > now),
  ];
}

/** A damaged active session is reported once, because it is no longer active afterwards. */
function loadActiveSession(): AppThunk {
  return async (dispatch, getState) => {
    const { sessionId } = getState().activeSession;
    if (sessionId === null) return;
    const { status } = await dispatch(loadSession(sessionId));
    if (status === 'invalid') dispatch(damagedSessionFound(sessionId));
    if (status !== 'ok' && status !== 'missing') dispatch(readProblemChanged(status));
  };
}

/**
 * Makes History agree with the stored sessions. They differ when the process ended between two
 * writes, or when History itself could not be read.
 */
export function reconcileHistory(): AppThunk {
  return async (dispatch, getState, { storage }) => {
    await dispatch(loadActiveSession());

    const keys = await storage.listKeys(SESSION_KEY_PREFIX);
    const storedIds = new Set(keys.map(key => key.slice(SESSION_KEY_PREFIX.length)));
    const {
      history: { summaries },
      status: { damagedSessionIds },
    } = getState();
    const listedIds = new Set([...summaries.map(({ id }) => id), ...damagedSessionIds]);

    const foundSummaries: SessionSummary[] = [];
    for (const sessionId of storedIds) {
      if (listedIds.has(sessionId)) continue;
      const result = await readRecord(storage, sessionId);
      if (result.status === 'ok') foundSummaries.push(summarizeSession(result.data));
      else if (result.status === 'invalid') dispatch(damagedSessionFound(sessionId));
      else if (result.status !== 'missing') dispatch(readProblemChanged(result.status));
    }

    const keptSummaries = summaries.filter(({ id }) => storedIds.has(id));
    if (foundSummaries.length > 0) {
      dispatch(summariesReplaced(sortByDate([...foundSummaries, ...keptSummaries])));
    } else if (keptSummaries.length < summaries.length) {
      dispatch(summariesReplaced(keptSummaries));
    }
  };
}
