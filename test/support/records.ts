import { randomUUID } from 'node:crypto';

import { CATEGORIES, computeGrade, createPayload, TEST_KEYS } from '@probewise/core';

const TIMESTAMP = '2027-01-05T14:05:00.000Z';

/**
 * A complete full checkup in which every test passed, except as `outcomes` says by test key.
 * `fields` adds result fields by test key, and `session` and `testKeys` narrow the scope.
 */
export function createTestRecord({
  outcomes = {},
  fields = {},
  notes = [],
  createdAt = TIMESTAMP,
  testKeys = TEST_KEYS,
  session = {},
} = {}) {
  const sessionId = randomUUID();
  const results = testKeys.map(testKey => ({
    id: randomUUID(),
    sessionId,
    testKey,
    outcome: outcomes[testKey] ?? 'pass',
    method: 'auto',
    updatedAt: createdAt,
    ...fields[testKey],
  }));
  const { score, grade } = computeGrade(results);
  const deviceProfile = {
    id: randomUUID(),
    model: 'iPhone 15 Pro',
    osVersion: 'iOS 18.2',
    totalStorageBytes: 255e9,
    capabilities: { barometer: true },
    detectedAt: createdAt,
  };
  return {
    session: {
      id: sessionId,
      createdAt,
      completedAt: createdAt,
      status: 'complete',
      categories: [...CATEGORIES],
      score,
      grade,
      deviceProfileId: deviceProfile.id,
      ...session,
    },
    results,
    cosmeticNotes: notes.map(note => ({
      id: randomUUID(),
      sessionId,
      area: 'back',
      condition: 'light',
      ...note,
    })),
    deviceProfile,
  };
}

export function createTestPayload(options = {}) {
  return createPayload(createTestRecord(options));
}
