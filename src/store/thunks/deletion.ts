import { getPayloadKey, getSessionKey } from '../persistence/storageKeys';
import { allDataDeleted, sessionDeleted } from '../slices/sharedActions';

import type { AppThunk } from './appThunk';

/** Storage goes first, so that a session never disappears from History while it is still stored. */
export function deleteSession(sessionId: string): AppThunk {
  return async (dispatch, _getState, { services, storage, flushSlices }) => {
    services.documents.deleteExports();
    const payloadKeys = await storage.listKeys(getPayloadKey({ sessionId, id: '' }));
    await storage.removeEntries([...payloadKeys, getSessionKey(sessionId)]);
    dispatch(sessionDeleted(sessionId));
    await flushSlices();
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
