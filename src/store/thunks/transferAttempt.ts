import { payloadSchema, type SessionRecord, type ShopTransfer } from '@probewise/core';

import type { CodeRefusalReply, GatewayProblem } from '@/services/shop/shopGateway';

import { getPayloadKey } from '../persistence/storageKeys';
import { selectCurrentTransfer, selectTransfer } from '../selectors/transferSelectors';
import { transferUpdated } from '../slices/transfersSlice';

import type { AppThunk } from './appThunk';
import { readRecord } from './sessionStorage';

export const MAX_TRANSFER_ATTEMPTS = 5;

const FIRST_BACKOFF_MS = 5000;
const MAX_BACKOFF_MS = 3_600_000;

type AttemptReply =
  | { status: 'sent'; shopName: string }
  | { status: 'unreadable' }
  | CodeRefusalReply
  | GatewayProblem;

/** Stores the transfers first, so that a restart never finds a queued one without its payload. */
export function removePayload(transfer: ShopTransfer): AppThunk {
  return async (_dispatch, _getState, { services, storage, flushSlices }) => {
    await flushSlices();
    // A payload that stays behind is deleted with its session.
    await storage
      .removeEntries([getPayloadKey(transfer)])
      .catch((error: unknown) => services.crashReporter.reportError(error, 'removePayload'));
  };
}

function serializeContent({ results, cosmeticNotes }: SessionRecord): string {
  return JSON.stringify([results, cosmeticNotes]);
}

/** For a transfer without a `revision`: compares its `payload` with the stored session. */
function markIfOutdated({ id, sessionId }: ShopTransfer, payload: SessionRecord): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    const record = await readRecord(storage, sessionId);
    if (record.status === 'ok' && serializeContent(record.data) !== serializeContent(payload)) {
      dispatch(transferUpdated({ id, isOutdated: true }));
    }
  };
}

/** Makes the requests of one attempt, and resolves to the last reply. */
function requestDelivery(transfer: ShopTransfer, code: string): AppThunk<Promise<AttemptReply>> {
  return async (dispatch, getState, { services: { shopGateway }, storage, flushSlices }) => {
    const { id } = transfer;
    if (shopGateway === null) return { status: 'rejected' };
    const payload = await storage.readEntry(getPayloadKey(transfer), payloadSchema);
    if (payload.status !== 'ok') return { status: 'unreadable' };
    if (transfer.revision === undefined) await dispatch(markIfOutdated(transfer, payload.data));

    // After a lost reply the code counts as used, so a validated code is never validated again.
    if (transfer.shopName === undefined) {
      const validation = await shopGateway.validateCode(code);
      if (validation.status !== 'valid') return validation;
      dispatch(transferUpdated({ id, shopName: validation.shopName }));
    }
    dispatch(transferUpdated({ id, hasUnansweredRequest: true }));
    await flushSlices();
    if (selectTransfer(getState(), id) === undefined) return { status: 'unreadable' };

    const reply = await shopGateway.sendSession(code, payload.data);
    // A server that asks for a wait has refused the request. Any other retryable one may be stored.
    const isUnanswered = reply.status === 'retryable' && reply.retryAfterSec === undefined;
    if (!isUnanswered) {
      dispatch(transferUpdated({ id, hasUnansweredRequest: transfer.hasUnansweredRequest }));
    }
    return reply;
  };
}

/** The fields that `reply` sets on a transfer that has made `attempts` attempts. */
function getReplyChanges(reply: AttemptReply, attempts: number): Partial<ShopTransfer> {
  switch (reply.status) {
    case 'sent':
      return {
        status: 'sent',
        shopName: reply.shopName,
        sentAt: new Date().toISOString(),
        hasUnansweredRequest: undefined,
      };
    case 'invalid':
      return { status: 'failed', lastError: 'invalid_code', codeRefusal: reply.cause };
    case 'rejected':
      return { status: 'failed', lastError: 'rejected' };
    case 'unreadable':
      return { status: 'failed', lastError: 'payload_unreadable' };
    case 'retryable': {
      const delayMs = Math.min(1000 * (reply.retryAfterSec ?? 0), MAX_BACKOFF_MS);
      return {
        status: attempts < MAX_TRANSFER_ATTEMPTS ? 'queued' : 'failed',
        lastError: 'unreachable',
        retryAt: delayMs > 0 ? new Date(Date.now() + delayMs).toISOString() : undefined,
      };
    }
  }
}

/** The time until `retryAt`. `MAX_BACKOFF_MS` bounds it, in case the clock was set back. */
export function getRemainingDelayMs({ retryAt }: ShopTransfer, nowMs: number): number {
  if (retryAt === undefined) return 0;
  return Math.min(Math.max(Date.parse(retryAt) - nowMs, 0), MAX_BACKOFF_MS);
}

/** Attempts `transfer` after `delayMs`, unless another attempt comes first. */
function scheduleAttempt({ id, attempts }: ShopTransfer, delayMs: number): AppThunk<void> {
  return (dispatch, getState) => {
    setTimeout(() => {
      if (selectTransfer(getState(), id)?.attempts === attempts) void dispatch(attemptTransfer(id));
    }, delayMs);
  };
}

/** Does nothing unless the transfer is queued and the device is online. */
function attemptTransfer(id: string): AppThunk {
  return async (dispatch, getState, { services }) => {
    if (!(await services.network.isOnline())) return;
    const transfer = selectTransfer(getState(), id);
    if (transfer?.status !== 'queued' || transfer.code === undefined) return;

    dispatch(transferUpdated({ id, status: 'sending', lastError: undefined, retryAt: undefined }));
    const reply = await dispatch(requestDelivery(transfer, transfer.code));
    const attempts = transfer.attempts + 1;
    const changes = getReplyChanges(reply, attempts);
    const isCurrent = selectCurrentTransfer(getState(), transfer.sessionId)?.id === id;
    if (changes.status === 'failed' && !isCurrent) changes.isFailureUnacknowledged = true;
    dispatch(transferUpdated({ id, attempts, ...changes }));

    const updatedTransfer = selectTransfer(getState(), id);
    if (updatedTransfer?.status !== 'queued') return dispatch(removePayload(transfer));
    const backoffMs = FIRST_BACKOFF_MS * 2 ** (attempts - 1);
    const delayMs = Math.max(backoffMs, getRemainingDelayMs(updatedTransfer, Date.now()));
    dispatch(scheduleAttempt(updatedTransfer, delayMs));
  };
}

/** Attempts a queued transfer now, or as soon as its `retryAt` allows. */
export function startTransfer(transfer: ShopTransfer): AppThunk<void> {
  return dispatch => {
    const delayMs = getRemainingDelayMs(transfer, Date.now());
    if (delayMs > 0) dispatch(scheduleAttempt(transfer, delayMs));
    else void dispatch(attemptTransfer(transfer.id));
  };
}
