import { sessionRecordSchema, summarizeSession, type SessionRecord } from '@probewise/core';

import type { ReadResult, RecordStorage } from '../persistence/RecordStorage';
import { getSessionKey } from '../persistence/storageKeys';
import { selectActiveRecord, selectRecord } from '../selectors/sessionSelectors';
import { setUnfinishedStatus, updateRevision } from '../sessionRecord';
import { sessionActivated } from '../slices/activeSessionSlice';
import { summariesReplaced, upsertSummary } from '../slices/historySlice';
import { recordStored } from '../slices/sessionsSlice';

import type { AppThunk } from './appThunk';

/** A stored session that says `in_progress` belongs to a process that has ended. */
export async function readRecord(
  storage: RecordStorage,
  sessionId: string
): Promise<ReadResult<SessionRecord>> {
  const result = await storage.readEntry(getSessionKey(sessionId), sessionRecordSchema);
  if (result.status !== 'ok') return result;
  return { status: 'ok', data: setUnfinishedStatus(result.data, 'incomplete') };
}

/** Brings the session's summary in History up to date. It writes nothing if it already is. */
function refreshSummary(record: SessionRecord): AppThunk<void> {
  return (dispatch, getState) => {
    const { summaries } = getState().history;
    const summary = summarizeSession(record);
    const storedSummary = summaries.find(({ id }) => id === summary.id);
    if (JSON.stringify(storedSummary) === JSON.stringify(summary)) return;
    dispatch(summariesReplaced(upsertSummary(summaries, summary)));
  };
}

/** Reads a session into the store, unless it is there already. */
export function loadSession(sessionId: string): AppThunk<Promise<ReadResult<SessionRecord>>> {
  return async (dispatch, getState, { storage }) => {
    const loadedRecord = selectRecord(getState(), sessionId);
    if (loadedRecord !== undefined) return { status: 'ok', data: loadedRecord };

    const isListed = () => getState().history.summaries.some(({ id }) => id === sessionId);
    const wasListed = isListed();
    const result = await readRecord(storage, sessionId);
    const wasDeletedDuringRead = wasListed && !isListed();
    if (wasDeletedDuringRead) return { status: 'missing' };

    // A concurrent call may have loaded the session, which may have changed since.
    if (result.status === 'ok' && selectRecord(getState(), sessionId) === undefined) {
      dispatch(recordStored(result.data));
      dispatch(refreshSummary(result.data));
    }
    return result;
  };
}

/**
 * Only the active session's summary may be out of date in storage. Each write below therefore
 * completes before the next starts, so that the process can end between any two.
 */
function writeSession(sessionId: string): AppThunk {
  return async (dispatch, getState, { storage, flushSlices }) => {
    if (getState().activeSession.sessionId !== sessionId) {
      const previousRecord = selectActiveRecord(getState());
      if (previousRecord !== undefined) dispatch(refreshSummary(previousRecord));
      await flushSlices();

      dispatch(sessionActivated(sessionId));
      await flushSlices();
    }
    // The session may have changed again, or have been deleted, during those writes.
    const record = selectRecord(getState(), sessionId);
    if (record !== undefined) await storage.writeEntry(getSessionKey(sessionId), record);
  };
}

export function saveRecord(record: SessionRecord): AppThunk {
  return (dispatch, _getState, { enqueueSave }) => {
    dispatch(recordStored(record));
    return enqueueSave(() => dispatch(writeSession(record.session.id)));
  };
}

/** Does nothing when the session has been deleted in the meantime. */
export function updateRecord(
  sessionId: string,
  applyChange: (record: SessionRecord) => SessionRecord
): AppThunk {
  return async (dispatch, getState) => {
    const record = selectRecord(getState(), sessionId);
    if (record === undefined) return;
    const changedRecord = applyChange(record);
    if (changedRecord !== record) await dispatch(saveRecord(updateRevision(record, changedRecord)));
  };
}
