import {
  createPayload,
  payloadSchema,
  type SessionRecord,
  type ShopTransfer,
} from '@probewise/core';

import { getPayloadKey } from '../persistence/storageKeys';
import { selectSessionTransfers, selectTransfer } from '../selectors/transferSelectors';
import { transferAdded, transferRemoved, transferUpdated } from '../slices/transfersSlice';

import type { AppThunk, ThunkDependencies } from './appThunk';

export const MAX_TRANSFER_ATTEMPTS = 5;

const FIRST_BACKOFF_SEC = 5;
const MAX_BACKOFF_SEC = 3600;

const ERRORS_BY_STATUS = {
  invalid: 'invalid_code',
  rejected: 'rejected',
  retryable: 'unreachable',
  unreadable: 'payload_unreadable',
} as const;

function removePayload({ storage, services }: ThunkDependencies, transfer: ShopTransfer) {
  // A payload that stays behind is deleted with its session.
  return storage
    .removeEntries([getPayloadKey(transfer)])
    .catch((error: unknown) => services.crashReporter.reportError(error, 'removePayload'));
}

/** Makes the requests of one attempt, and resolves to the last reply. */
function requestDelivery(transfer: ShopTransfer, code: string) {
  return (async (dispatch, getState, { services: { shopGateway }, storage, flushSlices }) => {
    if (shopGateway === null) return { status: 'rejected' } as const;
    const payload = await storage.readEntry(getPayloadKey(transfer), payloadSchema);
    if (payload.status !== 'ok') return { status: 'unreadable' } as const;

    // After a lost reply the code counts as used, so a validated code is never validated again.
    if (transfer.shopName === undefined) {
      const validation = await shopGateway.validateCode(code);
      if (validation.status !== 'valid') return validation;
      dispatch(transferUpdated({ id: transfer.id, shopName: validation.shopName }));
      await flushSlices();
    }
    const isDeleted = selectTransfer(getState(), transfer.id) === undefined;
    return isDeleted
      ? ({ status: 'unreadable' } as const)
      : shopGateway.sendSession(code, payload.data);
  }) satisfies AppThunk<unknown>;
}

/** Does nothing unless the transfer is queued and the device is online. */
function attemptTransfer(id: string): AppThunk {
  return async (dispatch, getState, dependencies) => {
    if (!(await dependencies.services.network.isOnline())) return;
    const transfer = selectTransfer(getState(), id);
    if (transfer?.status !== 'queued' || transfer.code === undefined) return;

    dispatch(transferUpdated({ id, status: 'sending' }));
    const reply = await dispatch(requestDelivery(transfer, transfer.code));
    const attempts = transfer.attempts + 1;

    if (reply.status === 'sent') {
      const { shopName } = reply;
      const sentAt = new Date().toISOString();
      dispatch(
        transferUpdated({ id, status: 'sent', attempts, shopName, sentAt, lastError: undefined })
      );
      await dependencies.flushSlices();
      return removePayload(dependencies, transfer);
    }

    const lastError = ERRORS_BY_STATUS[reply.status];
    const willRetry = reply.status === 'retryable' && attempts < MAX_TRANSFER_ATTEMPTS;
    dispatch(transferUpdated({ id, status: willRetry ? 'queued' : 'failed', attempts, lastError }));
    if (!willRetry) return;

    const backoffSec = Math.max(FIRST_BACKOFF_SEC * 2 ** (attempts - 1), reply.retryAfterSec ?? 0);
    const retryUnlessAttempted = () => {
      if (selectTransfer(getState(), id)?.attempts === attempts) void dispatch(attemptTransfer(id));
    };
    setTimeout(retryUnlessAttempted, 1000 * Math.min(backoffSec, MAX_BACKOFF_SEC));
  };
}

export function cancelTransfer(transfer: ShopTransfer): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    dispatch(transferRemoved(transfer.id));
    await dependencies.flushSlices();
    await removePayload(dependencies, transfer);
  };
}

/** Copies the payload, so that every attempt sends what the user agreed to. */
export function queueTransfer(record: SessionRecord, code: string): AppThunk {
  return async (dispatch, getState, { services, storage, flushSlices }) => {
    const sessionId = record.session.id;
    const transfer = { id: services.createUuid(), sessionId };
    await storage.writeEntry(getPayloadKey(transfer), createPayload(record));

    const relatedTransfers = selectSessionTransfers(getState(), sessionId).filter(
      earlier => earlier.code === code || earlier.lastError === 'invalid_code'
    );
    const replacedTransfers = relatedTransfers.filter(({ status }) => status !== 'sent');
    const shopName = relatedTransfers.find(
      earlier => earlier.lastError !== 'invalid_code'
    )?.shopName;
    dispatch(
      transferAdded({ ...transfer, channel: 'code', code, status: 'queued', attempts: 0, shopName })
    );
    await Promise.all(replacedTransfers.map(earlier => dispatch(cancelTransfer(earlier))));
    await flushSlices();
    void dispatch(attemptTransfer(transfer.id));
  };
}

/** Gives a failed transfer a fresh set of attempts. */
export function retryTransfer(id: string): AppThunk {
  return async (dispatch, getState) => {
    if (selectTransfer(getState(), id)?.status !== 'failed') return;
    dispatch(transferUpdated({ id, status: 'queued', attempts: 0, lastError: undefined }));
    await dispatch(attemptTransfer(id));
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
      for (const { id, status } of getState().transfers.items) {
        if (status === 'queued') void dispatch(attemptTransfer(id));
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
