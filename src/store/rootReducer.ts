import { combineReducers } from '@reduxjs/toolkit';

import { persistSlice, type SliceStorage } from './persistence/persistSlice';
import { activeSessionSchema, activeSessionSlice } from './slices/activeSessionSlice';
import { historySchema, historySlice } from './slices/historySlice';
import { sessionsSlice } from './slices/sessionsSlice';
import { settingsSchema, settingsSlice } from './slices/settingsSlice';
import { statusSlice } from './slices/statusSlice';
import { transfersSchema, transfersSlice } from './slices/transfersSlice';

export function createRootReducer(storage: SliceStorage) {
  return combineReducers({
    settings: persistSlice(settingsSlice, settingsSchema, storage),
    history: persistSlice(historySlice, historySchema, storage),
    activeSession: persistSlice(activeSessionSlice, activeSessionSchema, storage),
    transfers: persistSlice(transfersSlice, transfersSchema, storage),
    sessions: sessionsSlice.reducer,
    status: statusSlice.reducer,
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
