import {
  CATEGORIES,
  computeGrade,
  getTestDefinition,
  isAnswered,
  isDeclaredAbsent,
  isKnownResult,
  isUnconfirmed,
  listTestKeys,
  type DeviceProfile,
  type Measured,
  type ResultContent,
  type SessionRecord,
  type TestKey,
  type TestResult,
} from '@probewise/core';

import { keepAdverseEvidence } from '@/diagnostics/runner/keepAdverseEvidence';
import type { ResultUpdate } from '@/diagnostics/runner/verdict';

export function listPendingKeys({ results }: SessionRecord): TestKey[] {
  return results
    .filter(isKnownResult)
    .filter(({ outcome }) => outcome === 'pending')
    .map(({ testKey }) => testKey);
}

/** Derives the session's score, grade and completion from `results`. */
function replaceResults(record: SessionRecord, results: TestResult[]): SessionRecord {
  const { score, grade, counts } = computeGrade(results);
  const session = { ...record.session, score, grade };
  if (counts.pending === 0 && session.status !== 'complete') {
    session.status = 'complete';
    session.completedAt = new Date().toISOString();
  }
  return { ...record, session, results };
}

export function createSessionRecord(
  testKeys: readonly TestKey[],
  deviceProfile: DeviceProfile,
  createUuid: () => string
): SessionRecord {
  const definitions = testKeys.map(getTestDefinition);
  const categories = CATEGORIES.filter(name =>
    definitions.some(({ category }) => category === name)
  );
  const coversCategories = categories.flatMap(listTestKeys).length === testKeys.length;
  const session = {
    id: createUuid(),
    createdAt: new Date().toISOString(),
    status: 'in_progress' as const,
    categories,
    ...(!coversCategories && { testKeys: [...testKeys] }),
    revision: 0,
    deviceProfileId: deviceProfile.id,
  };
  const results = definitions.map(({ key, component }): TestResult => ({
    id: createUuid(),
    sessionId: session.id,
    testKey: key,
    outcome: deviceProfile.capabilities[component] === true ? 'pending' : 'unsupported',
    method: 'auto',
    updatedAt: session.createdAt,
  }));
  return replaceResults({ session, results, cosmeticNotes: [], deviceProfile }, results);
}

/** JSON stores NaN and Infinity as null, which would make the whole session invalid to read. */
function removeNonFiniteValues(measured: Measured): Measured {
  return Object.fromEntries(
    Object.entries(measured).filter(
      ([, value]) => typeof value !== 'number' || Number.isFinite(value)
    )
  );
}

/** Whether `update`, from a later attempt, takes the place of `result`. */
export function canReplaceResult(result: ResultContent, update: ResultContent): boolean {
  if (result.outcome === 'pending') return true;
  if (result.outcome === 'fail' && result.method === 'auto') {
    return isAnswered(update) && update.method === 'auto';
  }
  const hasEvidence = isAnswered(result) || isUnconfirmed(result);
  switch (update.outcome) {
    case 'skipped':
      return isUnconfirmed(update) ? result.outcome !== 'fail' : !hasEvidence;
    case 'unsupported':
      return isDeclaredAbsent(update) ? result.outcome !== 'pass' : !hasEvidence;
    default:
      return isAnswered(update);
  }
}

function mergeResult(result: TestResult, update: ResultUpdate): TestResult {
  if (!canReplaceResult(result, update)) return result;

  const { id, sessionId } = result;
  const content = keepAdverseEvidence(update, result);
  const measured = content.measured && removeNonFiniteValues(content.measured);
  const merged = { id, sessionId, ...content, measured, updatedAt: new Date().toISOString() };
  const hasFailedBefore = result.outcome === 'fail' || result.hasFailedBefore === true;
  return hasFailedBefore ? { ...merged, hasFailedBefore } : merged;
}

export function applyResultUpdate(record: SessionRecord, update: ResultUpdate): SessionRecord {
  const results = record.results.map(result =>
    result.testKey === update.testKey ? mergeResult(result, update) : result
  );
  const isUnchanged = results.every((result, index) => result === record.results[index]);
  return isUnchanged ? record : replaceResults(record, results);
}

/** Raises the revision of `changedRecord` if its results or notes are not those of `record`. */
export function updateRevision(record: SessionRecord, changedRecord: SessionRecord): SessionRecord {
  const { session, results, cosmeticNotes } = changedRecord;
  if (results === record.results && cosmeticNotes === record.cosmeticNotes) return changedRecord;
  return { ...changedRecord, session: { ...session, revision: (session.revision ?? 0) + 1 } };
}

/** Leaves a complete session as it is. */
export function setUnfinishedStatus(
  record: SessionRecord,
  status: 'in_progress' | 'incomplete'
): SessionRecord {
  const { session } = record;
  if (session.status === 'complete' || session.status === status) return record;
  return { ...record, session: { ...session, status } };
}
