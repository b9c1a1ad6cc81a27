import { createAction } from '@reduxjs/toolkit';

export const sessionDeleted = createAction<string>('sessionDeleted');
export const allDataDeleted = createAction('allDataDeleted');
/** The session's stored entry is invalid. It stays stored until the user deletes it. */
export const damagedSessionFound = createAction<string>('damagedSessionFound');
