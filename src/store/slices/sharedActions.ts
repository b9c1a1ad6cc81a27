import { createAction } from '@reduxjs/toolkit';

export const sessionDeleted = createAction<string>('sessionDeleted');
export const allDataDeleted = createAction('allDataDeleted');
