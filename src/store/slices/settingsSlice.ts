import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { allDataDeleted } from './sharedActions';

export const settingsSchema = z.object({ crashReporting: z.boolean(), firstRunDone: z.boolean() });

const initialState: z.infer<typeof settingsSchema> = { crashReporting: true, firstRunDone: false };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    crashReportingChanged(state, action: PayloadAction<boolean>) {
      state.crashReporting = action.payload;
    },
    firstRunFinished(state) {
      state.firstRunDone = true;
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});

export const { crashReportingChanged, firstRunFinished } = settingsSlice.actions;
