import { isDeclaredAbsent } from '@probewise/core';

import { getPayloadKey, getSessionKey } from '../persistence/storageKeys';
import { selectRecord } from '../selectors/sessionSelectors';
import { allDataDeleted, sessionDeleted } from '../slices/sharedActions';

import type { AppThunk } from './appThunk';

/** Storage goes first, so that a session never disappears from History while it is still stored. */
export function deleteSession(sessionId: string): AppThunk {
  return async (dispatch, _getState, { services, storage, flushSlices }) => {
    services.documents.deleteExports();
    const payloadKeys = await storage.listKeys(getPayloadKey({ sessionId, id: '' }));
    await storage.removeEntries([...payloadKeys, getSessionKey(sessionId)]);
    dispatch(sessionDeleted(sessionId));
    // Writing a slice that was invalid creates its backup, so the backups are removed last.
    await flushSlices();
    await storage.removeBackups(sessionId);
  };
}

/** Deletes a session that was left before its first result. Resolves to whether it did. */
export function deleteSessionIfEmpty(sessionId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const record = selectRecord(getState(), sessionId);
    if (record === undefined || record.session.status === 'complete') return false;
    const hasResult = record.results.some(
      result =>
        isDeclaredAbsent(result) ||
        (result.outcome !== 'pending' && result.outcome !== 'unsupported')
    );
    if (hasResult || record.cosmeticNotes.length > 0) return false;
    await dispatch(deleteSession(sessionId));
    return true;
  };
}

export function deleteAllData(): AppThunk {
  return async (dispatch, _getState, { services, storage, flushSlices }) => {
    services.documents.deleteExports();
    await storage.removeEntries(await storage.listKeys(''));
    dispatch(allDataDeleted());
    await flushSlices();
  };
}
