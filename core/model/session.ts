import { z } from 'zod';

import { REASONS } from '../text/resultTexts';

import { CATEGORIES, COMPONENT_KEYS, TEST_KEYS } from './catalog';

export const GRADES = ['A', 'B', 'C', 'D', 'E', 'F'] as const;
export const OUTCOMES = ['pending', 'pass', 'fail', 'skipped', 'unsupported'] as const;
export const COSMETIC_AREAS = ['screen', 'back', 'frame', 'cameras'] as const;
export const COSMETIC_CONDITIONS = ['none', 'light', 'moderate', 'heavy'] as const;
export const MAX_NOTE_LENGTH = 500;

/** Counts Unicode code points, so that a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export const timestampSchema = z.iso.datetime({ offset: true });
const labelSchema = z.string().min(1).max(100);
const noteTextSchema = z.string().refine(text => countCharacters(text) <= MAX_NOTE_LENGTH, {
  error: `Too long: expected at most ${MAX_NOTE_LENGTH} characters`,
});

export const deviceProfileSchema = z.object({
  id: labelSchema,
  model: labelSchema,
  osVersion: labelSchema,
  totalStorageBytes: z.int().nonnegative(),
  capabilities: z.partialRecord(z.enum(COMPONENT_KEYS), z.boolean()),
  detectedAt: timestampSchema,
});

export const sessionSchema = z.object({
  id: z.guid(),
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullish(),
  status: z.enum(['in_progress', 'incomplete', 'complete']),
  categories: z.array(z.enum(CATEGORIES)).min(1).max(CATEGORIES.length),
  score: z.number().min(0).max(100).nullish(),
  grade: z.enum(GRADES).nullish(),
  deviceProfileId: labelSchema,
});

/** Summary figures only. The bounds leave no room for a recording or a frame. */
const measuredSchema = z
  .record(
    z.string().max(40),
    z.union(
      [z.number(), z.boolean(), z.string().max(600)],
      'Invalid input: expected a number, a boolean or a string'
    )
  )
  .refine(measured => Object.keys(measured).length <= 24, {
    error: 'Too many fields: expected at most 24',
  });

export const testResultSchema = z.object({
  id: z.guid(),
  sessionId: z.guid(),
  testKey: z.enum(TEST_KEYS),
  outcome: z.enum(OUTCOMES),
  method: z.enum(['auto', 'manual']),
  measured: measuredSchema.nullish(),
  /** Why the test failed, was skipped or needed a manual answer. */
  reason: z.enum(REASONS).nullish(),
  /** True when an earlier attempt in the same session failed. */
  hasFailedBefore: z.boolean().optional(),
  note: noteTextSchema.nullish(),
  updatedAt: timestampSchema,
});

export const cosmeticNoteSchema = z.object({
  id: z.guid(),
  sessionId: z.guid(),
  area: z.enum(COSMETIC_AREAS),
  condition: z.enum(COSMETIC_CONDITIONS),
  text: noteTextSchema,
});

/** A session with everything that belongs to it: the unit of storage and of transfer. */
export const sessionRecordSchema = z.object({
  session: sessionSchema,
  results: z.array(testResultSchema).min(1).max(TEST_KEYS.length),
  cosmeticNotes: z.array(cosmeticNoteSchema).max(COSMETIC_AREAS.length),
  deviceProfile: deviceProfileSchema,
});

export type DeviceProfile = z.infer<typeof deviceProfileSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Measured = z.infer<typeof measuredSchema>;
export type TestResult = z.infer<typeof testResultSchema>;
export type CosmeticNote = z.infer<typeof cosmeticNoteSchema>;
export type SessionRecord = z.infer<typeof sessionRecordSchema>;
export type Grade = (typeof GRADES)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type CosmeticArea = (typeof COSMETIC_AREAS)[number];
export type CosmeticCondition = (typeof COSMETIC_CONDITIONS)[number];
