import {
  COSMETIC_AREAS,
  countCharacters,
  MAX_NOTE_LENGTH,
  type CosmeticArea,
  type CosmeticCondition,
  type CosmeticNote,
} from '@probewise/core';

export interface NoteDraft {
  /** Null until the user picks one: an area that nobody looked at must not read "No damage". */
  condition: CosmeticCondition | null;
  text: string;
}

export type NoteDrafts = Record<CosmeticArea, NoteDraft>;

export function createDrafts(notes: readonly CosmeticNote[]): NoteDrafts {
  const entries = COSMETIC_AREAS.map(area => {
    const note = notes.find(candidate => candidate.area === area);
    return [area, { condition: note?.condition ?? null, text: note?.text ?? '' }];
  });
  return Object.fromEntries(entries) as NoteDrafts;
}

export function listNoteContents(drafts: NoteDrafts) {
  return COSMETIC_AREAS.flatMap(area => {
    const { condition, text } = drafts[area];
    return condition === null ? [] : [{ area, condition, text }];
  });
}

export function isConditionMissing({ condition, text }: NoteDraft): boolean {
  return condition === null && text.trim() !== '';
}

export function findInvalidArea(drafts: NoteDrafts): CosmeticArea | undefined {
  return COSMETIC_AREAS.find(
    area => isConditionMissing(drafts[area]) || countCharacters(drafts[area].text) > MAX_NOTE_LENGTH
  );
}
