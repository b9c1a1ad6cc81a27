import {
  getLastChangeTime,
  shopTransferSchema,
  type SessionRecord,
  type ShopTransfer,
} from '@probewise/core';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { recordStored } from './sessionsSlice';
import { allDataDeleted, sessionDeleted } from './sharedActions';

export const transfersSchema = z.object({ items: z.array(shopTransferSchema) });

const initialState: z.infer<typeof transfersSchema> = { items: [] };

function isOutdatedBy(
  { sessionId, revision, sentAt }: ShopTransfer,
  record: SessionRecord
): boolean {
  if (sessionId !== record.session.id) return false;
  if (record.session.revision !== undefined) return revision !== record.session.revision;
  // Version 1.0.0 did not number its changes.
  return sentAt !== undefined && Date.parse(sentAt) < Date.parse(getLastChangeTime(record));
}

/** Newest first. Each payload is an entry of its own, while its transfer is queued. */
export const transfersSlice = createSlice({
  name: 'transfers',
  initialState,
  reducers: {
    transferAdded(state, action: PayloadAction<ShopTransfer>) {
      state.items.unshift(action.payload);
    },
    transferUpdated(state, action: PayloadAction<Partial<ShopTransfer> & { id: string }>) {
      const transfer = state.items.find(({ id }) => id === action.payload.id);
      if (transfer !== undefined) Object.assign(transfer, action.payload);
    },
    transferRemoved(state, action: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(recordStored, (state, action) => {
        // Searching the plain state spares a proxy for every transfer on every saved result.
        current(state).items.forEach((transfer, index) => {
          if (transfer.isOutdated !== true && isOutdatedBy(transfer, action.payload)) {
            state.items[index] = { ...transfer, isOutdated: true };
          }
        });
      })
      .addCase(sessionDeleted, (state, action) => {
        state.items = state.items.filter(({ sessionId }) => sessionId !== action.payload);
      })
      .addCase(allDataDeleted, () => initialState),
});

export const { transferAdded, transferUpdated, transferRemoved } = transfersSlice.actions;
