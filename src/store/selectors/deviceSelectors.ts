import { TEST_DEFINITIONS } from '@probewise/core';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';

/** The tests that this device has the hardware for; all of them until detection has finished. */
export const selectApplicableTests = createSelector(
  [(state: RootState) => state.status.deviceProfile],
  deviceProfile =>
    TEST_DEFINITIONS.filter(({ component }) => deviceProfile?.capabilities[component] !== false)
);
