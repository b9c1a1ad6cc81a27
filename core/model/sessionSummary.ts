import { z } from 'zod';

import { CATEGORIES } from './catalog';
import { computeGrade, hasEnoughResults, isGradeVerifiable } from './grade';
import { isDeclaredAbsent } from './resultKind';
import { sessionSchema, type SessionRecord } from './session';
import {
  filterFindings,
  FINDING_KINDS,
  getSelectedTestKeys,
  isCritical,
  listScopedResults,
  type ScopedResult,
} from './sessionScope';

/** The most tests that a headline names. It also bounds the size of a stored summary. */
export const MAX_NAMED_TEST_COUNT = 3;

const countSchema = z.int().nonnegative();

/** What a list needs to show a session's headline without reading its results. */
export const sessionSummarySchema = sessionSchema
  .pick({ id: true, createdAt: true, status: true, score: true, grade: true })
  .extend({
    osVersion: z.string(),
    /** A test in scope without a stored result counts as pending. */
    counts: z.object({
      pending: countSchema,
      pass: countSchema,
      fail: countSchema,
      skipped: countSchema,
      unsupported: countSchema,
    }),
    /** Set when the session covers whole categories, but not all of them. */
    onlyCategories: z.array(z.enum(CATEGORIES)).optional(),
    /** Set when the session covers selected tests. */
    onlyTestKeys: z.array(z.string()).optional(),
    /** The failures, else the unconfirmed results, else the weight-3 tests without a result. */
    finding: z
      .object({ kind: z.enum(FINDING_KINDS), count: countSchema, testKeys: z.array(z.string()) })
      .optional(),
    hasDeclaredAbsence: z.literal(true).optional(),
    /** Set when an unknown test prevents recomputing the grade, which is then the sender's. */
    isGradeUnverified: z.literal(true).optional(),
  });

export type SessionSummary = z.infer<typeof sessionSummarySchema>;

function summarizeScope(record: SessionRecord): Partial<SessionSummary> {
  const onlyTestKeys = getSelectedTestKeys(record);
  if (onlyTestKeys !== undefined) return { onlyTestKeys };
  const onlyCategories = CATEGORIES.filter(name => record.session.categories.includes(name));
  return onlyCategories.length < CATEGORIES.length ? { onlyCategories } : {};
}

function summarizeFindings(results: readonly ScopedResult[]): Partial<SessionSummary> {
  for (const kind of FINDING_KINDS) {
    const testKeys = filterFindings(results, kind)
      .filter(result => kind !== 'untested' || isCritical(result))
      .map(({ testKey }) => testKey);
    if (testKeys.length === 0) continue;
    const count = testKeys.length;
    return { finding: { kind, count, testKeys: testKeys.slice(0, MAX_NAMED_TEST_COUNT) } };
  }
  return {};
}

/** The keys have the order of `sessionSummarySchema`, so that equal summaries give equal JSON. */
export function summarizeSession(record: SessionRecord): SessionSummary {
  const { id, createdAt, status } = record.session;
  const results = listScopedResults(record);
  const { counts, ...computed } = computeGrade(results);
  const isVerifiable = isGradeVerifiable(results);
  const { score, grade } = isVerifiable ? computed : record.session;
  return {
    id,
    createdAt,
    status,
    score,
    grade: hasEnoughResults(counts) ? grade : null,
    osVersion: record.deviceProfile.osVersion,
    counts,
    ...summarizeScope(record),
    ...summarizeFindings(results),
    ...(results.some(isDeclaredAbsent) && { hasDeclaredAbsence: true }),
    ...(!isVerifiable && { isGradeUnverified: true }),
  };
}

export function isFullCheckup({ onlyCategories, onlyTestKeys }: SessionSummary): boolean {
  return onlyCategories === undefined && onlyTestKeys === undefined;
}

/** The short identifier that a customer reads out and a clerk matches, such as `3F2A-9C41`. */
export function formatSessionId(sessionId: string): string {
  return `${sessionId.slice(0, 4)}-${sessionId.slice(4, 8)}`.toUpperCase();
}
