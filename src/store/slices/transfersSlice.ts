import { shopTransferSchema, type ShopTransfer } from '@probewise/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { allDataDeleted, sessionDeleted } from './sharedActions';

export const transfersSchema = z.object({ items: z.array(shopTransferSchema) });

const initialState: z.infer<typeof transfersSchema> = { items: [] };

/** Newest first. Each payload is an entry of its own, until it has been sent. */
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
      .addCase(sessionDeleted, (state, action) => {
        state.items = state.items.filter(({ sessionId }) => sessionId !== action.payload);
      })
      .addCase(allDataDeleted, () => initialState),
});

export const { transferAdded, transferUpdated, transferRemoved } = transfersSlice.actions;
