import { z } from 'zod';

import { computeGrade, isGradeVerifiable } from './grade';
import { sessionRecordSchema, type SessionRecord } from './session';

/** The largest request body or station frame. A full checkup is about 15 KB. */
export const MAX_MESSAGE_BYTES = 256 * 1024;

/** Accepts a score that its sender rounded to one decimal. */
const SCORE_TOLERANCE = 0.1;

interface Inconsistency {
  path: (string | number)[];
  message: string;
}

function findGradeMismatches({ session, results }: SessionRecord): Inconsistency[] {
  if (!isGradeVerifiable(results)) return [];
  const expected = computeGrade(results);
  const score = session.score ?? null;
  const grade = session.grade ?? null;
  const isScoreValid =
    score === null
      ? expected.grade === null
      : expected.score !== null && Math.abs(score - expected.score) < SCORE_TOLERANCE;

  const mismatches: Inconsistency[] = [];
  if (grade !== expected.grade) {
    mismatches.push({
      path: ['session', 'grade'],
      message: `${String(grade)} does not match the results, which give ${String(expected.grade)}`,
    });
  }
  if (!isScoreValid) {
    mismatches.push({
      path: ['session', 'score'],
      message: `${String(score)} does not match the results, which give ${String(expected.score)}`,
    });
  }
  return mismatches;
}

function findBrokenReferences(record: SessionRecord): Inconsistency[] {
  const { session, deviceProfile } = record;
  const brokenReferences: Inconsistency[] = [];
  if (session.deviceProfileId !== deviceProfile.id) {
    brokenReferences.push({
      path: ['session', 'deviceProfileId'],
      message: 'does not match deviceProfile.id',
    });
  }
  for (const listName of ['results', 'cosmeticNotes'] as const) {
    record[listName].forEach(({ sessionId }, index) => {
      if (sessionId === session.id) return;
      brokenReferences.push({
        path: [listName, index, 'sessionId'],
        message: `${sessionId} does not match session.id ${session.id}`,
      });
    });
  }
  return brokenReferences;
}

function findDuplicates(listName: string, fieldName: string, values: string[]): Inconsistency[] {
  return values.flatMap((value, index) =>
    values.indexOf(value) === index
      ? []
      : [{ path: [listName, index, fieldName], message: `${value} occurs more than once` }]
  );
}

function findInconsistencies(record: SessionRecord): Inconsistency[] {
  const testKeys = record.results.map(result => result.testKey);
  const areas = record.cosmeticNotes.map(note => note.area);
  return [
    ...findDuplicates('results', 'testKey', testKeys),
    ...findDuplicates('cosmeticNotes', 'area', areas),
    ...findBrokenReferences(record),
    ...findGradeMismatches(record),
  ];
}

/** What a shop receives. Parsing also recomputes the score and the grade, where it can. */
export const payloadSchema = z
  .object({ schemaVersion: z.literal(1), ...sessionRecordSchema.shape })
  .superRefine((payload, context) => {
    for (const inconsistency of findInconsistencies(payload)) {
      context.addIssue({ code: 'custom', ...inconsistency });
    }
  });

export type Payload = z.infer<typeof payloadSchema>;

export function createPayload(record: SessionRecord): Payload {
  const { session, results, cosmeticNotes, deviceProfile } = record;
  return { schemaVersion: 1, session, results, cosmeticNotes, deviceProfile };
}

function sortKeys<Value>(record: Record<string, Value>): Record<string, Value> {
  const sortedRecord: Record<string, Value> = {};
  for (const key of Object.keys(record).sort()) sortedRecord[key] = record[key] as Value;
  return sortedRecord;
}

/**
 * JSON that does not depend on the sender's key order. `payload` must come from `payloadSchema`,
 * which orders every key except those of `measured` and `capabilities`.
 */
export function serializePayload(payload: Payload): string {
  const { results, deviceProfile } = payload;
  return JSON.stringify({
    ...payload,
    results: results.map(result =>
      result.measured == null ? result : { ...result, measured: sortKeys(result.measured) }
    ),
    deviceProfile: { ...deviceProfile, capabilities: sortKeys(deviceProfile.capabilities) },
  });
}
