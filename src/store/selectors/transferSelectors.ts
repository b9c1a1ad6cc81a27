import type { ShopTransfer } from '@probewise/core';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';

export function selectTransfer(state: RootState, transferId: string): ShopTransfer | undefined {
  return state.transfers.items.find(({ id }) => id === transferId);
}

/** A session's transfers, newest first. */
export const selectSessionTransfers = createSelector(
  [
    (state: RootState) => state.transfers.items,
    (_state: RootState, sessionId: string) => sessionId,
  ],
  (transfers, sessionId) => transfers.filter(transfer => transfer.sessionId === sessionId)
);

/** The transfer that the user started last, by code or by cable. It gives the session's state. */
export function selectCurrentTransfer(
  state: RootState,
  sessionId: string
): ShopTransfer | undefined {
  return selectSessionTransfers(state, sessionId)[0];
}

/** The current transfer, then the earlier ones that are pending or have an unacknowledged failure. */
export const selectVisibleTransfers = createSelector([selectSessionTransfers], transfers =>
  transfers.filter(
    ({ status, isFailureUnacknowledged = false }, index) =>
      index === 0 || status === 'queued' || status === 'sending' || isFailureUnacknowledged
  )
);
