import { COSMETIC_AREAS, type SessionRecord } from '../model/session';
import { summarizeSession } from '../model/sessionSummary';
import { describeOutcome, getTestName } from '../text/describeResult';
import type { ResultTranslator } from '../text/translate';

/** The most changes that a line of a list names. */
const MAX_NAMED_CHANGE_COUNT = 3;

/** What a clerk compares between two versions, by label, most important first. */
function listFields(t: ResultTranslator, record: SessionRecord): Map<string, string> {
  const { results, cosmeticNotes, deviceProfile } = record;
  const fields = new Map<string, string>([
    ['Grade', summarizeSession(record).grade ?? t('grade.none')],
  ]);
  for (const result of results) {
    fields.set(getTestName(t, result.testKey, deviceProfile), describeOutcome(t, result));
  }
  for (const { area, condition } of cosmeticNotes) {
    fields.set(t(`cosmetic.areas.${area}`), t(`cosmetic.damage.${condition}`));
  }
  return fields;
}

function listNoteTexts({ cosmeticNotes }: SessionRecord): string[] {
  return COSMETIC_AREAS.map(area => cosmeticNotes.find(note => note.area === area)?.text ?? '');
}

/**
 * The differences between two versions of a checkup, such as "Flash: Passed → Failed". It quotes
 * none of the sender's free text.
 */
export function listChanges(
  t: ResultTranslator,
  previous: SessionRecord,
  current: SessionRecord
): string[] {
  const changes = [];
  if (previous.deviceProfile.model !== current.deviceProfile.model) changes.push('Another model');

  const previousFields = listFields(t, previous);
  const currentFields = listFields(t, current);
  for (const label of new Set([...currentFields.keys(), ...previousFields.keys()])) {
    const previousValue = previousFields.get(label) ?? 'Not recorded';
    const currentValue = currentFields.get(label) ?? 'Not recorded';
    if (previousValue !== currentValue)
      changes.push(`${label}: ${previousValue} → ${currentValue}`);
  }

  const previousTexts = listNoteTexts(previous);
  if (listNoteTexts(current).some((text, index) => text !== previousTexts[index])) {
    changes.push('The text of a note changed');
  }
  return changes.length > 0 ? changes : ['No outcome or note changed'];
}

export function summarizeChanges(changes: readonly string[]): string {
  const namedChanges = changes.slice(0, MAX_NAMED_CHANGE_COUNT).join('; ');
  const otherCount = changes.length - MAX_NAMED_CHANGE_COUNT;
  return otherCount > 0 ? `${namedChanges}; and ${otherCount} more` : namedChanges;
}
