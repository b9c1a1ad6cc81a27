import type { CosmeticNote } from '@probewise/core';

import type { AppThunk } from './appThunk';
import { updateRecord } from './sessionStorage';

type NoteContent = Pick<CosmeticNote, 'area' | 'condition' | 'text'>;

export function saveCosmeticNotes(sessionId: string, contents: readonly NoteContent[]): AppThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(
      updateRecord(sessionId, record => ({
        ...record,
        cosmeticNotes: contents.map(content => {
          const savedNote = record.cosmeticNotes.find(({ area }) => area === content.area);
          return { id: savedNote?.id ?? services.createUuid(), sessionId, ...content };
        }),
      }))
    );
}
