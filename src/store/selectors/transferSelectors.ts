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

/** A session's transfers by code, with only the newest of those that share a code and a status. */
export const selectCodeTransfers = createSelector([selectSessionTransfers], transfers =>
  transfers.filter(
    transfer =>
      transfer.channel === 'code' &&
      transfer ===
        transfers.find(({ code, status }) => code === transfer.code && status === transfer.status)
  )
);
