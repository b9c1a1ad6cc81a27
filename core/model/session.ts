import { z } from 'zod';

import { CATEGORIES, isTestKey, type TestKey } from './catalog';
import { measuredSchema } from './measurements';

export const GRADES = ['A', 'B', 'C', 'D', 'E', 'F'] as const;
export const OUTCOMES = ['pending', 'pass', 'fail', 'skipped', 'unsupported'] as const;
export const COSMETIC_AREAS = ['screen', 'back', 'frame', 'cameras'] as const;
export const COSMETIC_CONDITIONS = ['none', 'light', 'moderate', 'heavy'] as const;
export const MAX_NOTE_LENGTH = 500;
const MAX_LABEL_LENGTH = 100;

/** Leaves room for the tests and components of later releases. */
const MAX_KEY_COUNT = 100;

/** Counts Unicode code points, so that a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export const timestampSchema = z.iso.datetime({ offset: true });
const labelSchema = z.string().min(1).max(MAX_LABEL_LENGTH);

/** Makes a system's model name or version valid for `labelSchema`, without splitting a surrogate pair. */
export function convertToLabel(text: string): string {
  return text === '' ? '–' : text.slice(0, MAX_LABEL_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}

/** A test key, a component key or a reason. A reader keeps those that it does not know. */
const keySchema = z
  .string()
  .regex(/^[a-z][\w-]{0,63}$/i, 'Invalid key: expected up to 64 letters, digits, "_" or "-"');

const noteTextSchema = z.string().refine(text => countCharacters(text) <= MAX_NOTE_LENGTH, {
  error: `Too long: expected at most ${MAX_NOTE_LENGTH} characters`,
});

export const deviceProfileSchema = z.object({
  id: labelSchema,
  model: labelSchema,
  osVersion: labelSchema,
  /** Profiles of version 1.0.0 do not say. */
  isTablet: z.boolean().optional(),
  totalStorageBytes: z.int().nonnegative(),
  capabilities: z
    .record(keySchema, z.boolean())
    .refine(capabilities => Object.keys(capabilities).length <= MAX_KEY_COUNT, {
      error: `Too many capabilities: expected at most ${MAX_KEY_COUNT}`,
    }),
  detectedAt: timestampSchema,
});

export const sessionSchema = z.object({
  id: z.guid(),
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullish(),
  /** When the cosmetic notes were last saved. */
  notesUpdatedAt: timestampSchema.optional(),
  status: z.enum(['in_progress', 'incomplete', 'complete']),
  categories: z.array(z.enum(CATEGORIES)).min(1).max(CATEGORIES.length),
  /** Set when the session covers only some tests of its categories. */
  testKeys: z.array(keySchema).min(1).max(MAX_KEY_COUNT).optional(),
  /** Rises with each change of a result or a note. Sessions of version 1.0.0 have none. */
  revision: z.int32().nonnegative().optional(),
  score: z.number().min(0).max(100).nullish(),
  grade: z.enum(GRADES).nullish(),
  deviceProfileId: labelSchema,
});

export const testResultSchema = z.object({
  id: z.guid(),
  sessionId: z.guid(),
  testKey: keySchema,
  outcome: z.enum(OUTCOMES),
  method: z.enum(['auto', 'manual']),
  measured: measuredSchema.nullish(),
  /** Why the test failed, was skipped or needed a manual answer. */
  reason: keySchema.nullish(),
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
  results: z.array(testResultSchema).min(1).max(MAX_KEY_COUNT),
  cosmeticNotes: z.array(cosmeticNoteSchema).max(COSMETIC_AREAS.length),
  deviceProfile: deviceProfileSchema,
});

export type DeviceProfile = z.infer<typeof deviceProfileSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type TestResult = z.infer<typeof testResultSchema>;
export type CosmeticNote = z.infer<typeof cosmeticNoteSchema>;
export type SessionRecord = z.infer<typeof sessionRecordSchema>;
export type Grade = (typeof GRADES)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type CosmeticArea = (typeof COSMETIC_AREAS)[number];
export type CosmeticCondition = (typeof COSMETIC_CONDITIONS)[number];

/** A `DeviceProfile`, a `SessionSummary` or the device's own `DeviceInfo`. */
export type DeviceSystem = Pick<DeviceProfile, 'osVersion'>;

export function isAppleDevice({ osVersion }: DeviceSystem): boolean {
  return /^i(Pad)?OS\b/.test(osVersion);
}

export function isTabletDevice(device: Pick<DeviceProfile, 'osVersion' | 'isTablet'>): boolean {
  return device.isTablet ?? device.osVersion.startsWith('iPadOS');
}

/** The timestamp of the latest change of a result or of the notes. */
export function getLastChangeTime({ session, results }: SessionRecord): string {
  return results.reduce(
    (latest, { updatedAt }) => (Date.parse(updatedAt) > Date.parse(latest) ? updatedAt : latest),
    session.notesUpdatedAt ?? session.createdAt
  );
}

/** What a test found, without the fields that tie it to a session. */
export type ResultContent = Pick<
  TestResult,
  'testKey' | 'outcome' | 'method' | 'measured' | 'reason'
>;

/** A result of a test in this release's catalog. */
export type KnownResult = TestResult & { testKey: TestKey };

export function isKnownResult(result: TestResult): result is KnownResult {
  return isTestKey(result.testKey);
}
