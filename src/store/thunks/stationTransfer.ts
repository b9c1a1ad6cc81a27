import { createPayload, type SessionRecord } from '@probewise/core';

import { selectSessionTransfers } from '../selectors/transferSelectors';
import { transferAdded, transferRemoved, transferUpdated } from '../slices/transfersSlice';

import type { AppThunk } from './appThunk';

/** A transfer by cable is never retried by itself, because another station may be plugged in by then. */
export function sendToStation(record: SessionRecord, shopName: string): AppThunk {
  return async (dispatch, getState, { services }) => {
    const id = services.createUuid();
    const { id: sessionId, revision } = record.session;
    for (const earlier of selectSessionTransfers(getState(), sessionId)) {
      if (earlier.channel === 'usb' && earlier.status === 'failed')
        dispatch(transferRemoved(earlier.id));
    }
    dispatch(
      transferAdded({
        id,
        sessionId,
        revision,
        channel: 'usb',
        status: 'sending',
        attempts: 1,
        shopName,
      })
    );

    const result = await services.stationLink.send(createPayload(record));
    dispatch(
      transferUpdated(
        result === 'sent'
          ? { id, status: 'sent', sentAt: new Date().toISOString() }
          : { id, status: 'failed', lastError: result }
      )
    );
  };
}
