import { createPayload, type SessionRecord, type ShopTransfer } from '@probewise/core';

import { getPayloadKey } from '../persistence/storageKeys';
import { selectSessionTransfers } from '../selectors/transferSelectors';
import { transferAdded, transferRemoved, transferUpdated } from '../slices/transfersSlice';

import type { AppThunk } from './appThunk';
import { removePayload, startTransfer } from './transferAttempt';

function removeTransfer(transfer: ShopTransfer): AppThunk {
  return dispatch => {
    dispatch(transferRemoved(transfer.id));
    return dispatch(removePayload(transfer));
  };
}

/** A failed transfer whose code may be valid stays stored, because a used code fails validation. */
export function isRemovable({ code, lastError }: ShopTransfer): boolean {
  return code === undefined || lastError === 'invalid_code';
}

export function dismissFailure(transfer: ShopTransfer): AppThunk {
  return async dispatch => {
    if (isRemovable(transfer)) await dispatch(removeTransfer(transfer));
    else dispatch(transferUpdated({ id: transfer.id, isFailureUnacknowledged: undefined }));
  };
}

/** A transfer that the shop may have received stays, so that the app can say so. */
export function cancelTransfer(transfer: ShopTransfer): AppThunk {
  return dispatch => {
    if (transfer.hasUnansweredRequest !== true) return dispatch(removeTransfer(transfer));
    dispatch(transferUpdated({ id: transfer.id, status: 'failed', lastError: 'cancelled' }));
    return dispatch(removePayload(transfer));
  };
}

/**
 * Copies the payload, so that every attempt sends what the user agreed to. The transfer replaces the
 * session's unsent ones with the same code, and inherits `shopName`, `retryAt` and
 * `hasUnansweredRequest` from the previous one.
 */
export function queueTransfer(record: SessionRecord, code: string): AppThunk {
  return async (dispatch, getState, { services, storage, flushSlices }) => {
    const { id: sessionId, revision } = record.session;
    const id = services.createUuid();
    await storage.writeEntry(getPayloadKey({ id, sessionId }), createPayload(record));

    const earlierTransfers = selectSessionTransfers(getState(), sessionId).filter(
      earlier => earlier.code === code
    );
    const [previous] = earlierTransfers;
    const transfer: ShopTransfer = {
      id,
      sessionId,
      revision,
      channel: 'code',
      code,
      status: 'queued',
      attempts: 0,
      shopName: previous?.shopName,
      retryAt: previous?.retryAt,
      hasUnansweredRequest: previous?.hasUnansweredRequest,
    };
    dispatch(transferAdded(transfer));
    const unsentTransfers = earlierTransfers.filter(({ status }) => status !== 'sent');
    await Promise.all(unsentTransfers.map(earlier => dispatch(removeTransfer(earlier))));
    await flushSlices();
    dispatch(startTransfer(transfer));
  };
}

/** Attempts the queued transfers now, on each reconnection and on each return to the foreground. */
export function startTransferQueue(): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    const interruptedTransfers = getState().transfers.items.filter(
      ({ status }) => status === 'sending'
    );
    for (const { id, channel } of interruptedTransfers) {
      if (channel === 'code') dispatch(transferUpdated({ id, status: 'queued' }));
      else dispatch(transferUpdated({ id, status: 'failed', lastError: 'station_disconnected' }));
    }

    const attemptQueuedTransfers = (isReady: boolean) => {
      if (!isReady) return;
      for (const transfer of getState().transfers.items) {
        if (transfer.status === 'queued') dispatch(startTransfer(transfer));
      }
    };
    // The system also reports a change of signal strength, which must not use up an attempt.
    let wasOnline = false;
    services.network.subscribeToOnline(isOnline => {
      attemptQueuedTransfers(isOnline && !wasOnline);
      wasOnline = isOnline;
    });
    services.lifecycle.subscribeToForeground(attemptQueuedTransfers);
    attemptQueuedTransfers(true);
  };
}
