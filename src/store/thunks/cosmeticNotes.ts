import type { CosmeticNote } from '@probewise/core';

import type { AppThunk } from './appThunk';
import { updateRecord } from './sessionStorage';

type NoteContent = Pick<CosmeticNote, 'area' | 'condition' | 'text'>;

/** Resolves to false while the notes are only in memory, because the write failed. */
export function saveCosmeticNotes(
  sessionId: string,
  contents: readonly NoteContent[]
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    await dispatch(
      updateRecord(sessionId, record => ({
        ...record,
        session: { ...record.session, notesUpdatedAt: new Date().toISOString() },
        cosmeticNotes: contents.map(content => {
          const savedNote = record.cosmeticNotes.find(({ area }) => area === content.area);
          return { id: savedNote?.id ?? services.createUuid(), sessionId, ...content };
        }),
      }))
    );
    return !getState().status.isWriteFailing;
  };
}
