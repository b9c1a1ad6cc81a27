import { z } from 'zod';

import { CATEGORIES } from './catalog';
import { computeGrade, countOutcomes, isGradeVerifiable } from './grade';
import { sessionSchema, type SessionRecord } from './session';

const countSchema = z.int().nonnegative();

/** What a list needs to show a session without reading its results. */
export const sessionSummarySchema = sessionSchema
  .pick({ id: true, createdAt: true, status: true, score: true, grade: true })
  .extend({
    counts: z.object({
      pending: countSchema,
      pass: countSchema,
      fail: countSchema,
      skipped: countSchema,
      unsupported: countSchema,
    }),
    /** Set when the session leaves out a category. */
    onlyCategories: z.array(z.enum(CATEGORIES)).optional(),
    /** Set when the session holds a single test. */
    onlyTestKey: z.string().optional(),
  });

export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export function summarizeSession({ session, results }: SessionRecord): SessionSummary {
  const { id, createdAt, status, categories } = session;
  const { score, grade } = isGradeVerifiable(results) ? computeGrade(results) : session;
  const summary = { id, createdAt, status, score, grade, counts: countOutcomes(results) };
  if (results.length === 1) return { ...summary, onlyTestKey: results[0]?.testKey };
  if (categories.length < CATEGORIES.length) return { ...summary, onlyCategories: categories };
  return summary;
}

/** The short identifier that a customer reads out and a clerk matches, such as `3F2A-9C41`. */
export function formatSessionId(sessionId: string): string {
  return `${sessionId.slice(0, 4)}-${sessionId.slice(4, 8)}`.toUpperCase();
}
