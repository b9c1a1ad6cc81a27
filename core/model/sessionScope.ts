import {
  CATEGORIES,
  CRITICAL_WEIGHT,
  getTestDefinition,
  isTestKey,
  listTestKeys,
  type Category,
} from './catalog';
import { isUnconfirmed } from './resultKind';
import type { ResultContent, SessionRecord, TestResult } from './session';

/** A stored result, or the placeholder for a test in the session's scope that has none. */
export type ScopedResult = ResultContent & Partial<TestResult>;

export const FINDING_KINDS = ['failed', 'unconfirmed', 'untested'] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

/** Undefined for whole categories. A single test of version 1.0.0 has no `testKeys`. */
export function getSelectedTestKeys({ session, results }: SessionRecord): string[] | undefined {
  return (
    session.testKeys ?? (results.length === 1 ? results.map(({ testKey }) => testKey) : undefined)
  );
}

/** The stored results, and a `pending` or `unsupported` one for each test in scope without one. */
export function listScopedResults(record: SessionRecord): ScopedResult[] {
  const { session, results, deviceProfile } = record;
  const storedKeys = new Set(results.map(({ testKey }) => testKey));
  const scopeKeys = getSelectedTestKeys(record) ?? session.categories.flatMap(listTestKeys);
  const missingResults = [...new Set(scopeKeys)]
    .filter(testKey => !storedKeys.has(testKey))
    .map((testKey): ScopedResult => {
      const isAbsent =
        isTestKey(testKey) &&
        deviceProfile.capabilities[getTestDefinition(testKey).component] === false;
      return { testKey, outcome: isAbsent ? 'unsupported' : 'pending', method: 'auto' };
    });
  return [...results, ...missingResults];
}

/** 0 for a test that is not in the catalog. */
function getWeight({ testKey }: ScopedResult): number {
  return isTestKey(testKey) ? getTestDefinition(testKey).weight : 0;
}

export function isCritical(result: ScopedResult): boolean {
  return getWeight(result) === CRITICAL_WEIGHT;
}

/** Null for a clean pass, and for a part that the device does not have. */
export function getFindingKind(result: ScopedResult): FindingKind | null {
  if (result.outcome === 'fail') return 'failed';
  if (isUnconfirmed(result)) return 'unconfirmed';
  return result.outcome === 'skipped' || result.outcome === 'pending' ? 'untested' : null;
}

/** The results of one `kind`, highest weight first. */
export function filterFindings(
  results: readonly ScopedResult[],
  kind: FindingKind
): ScopedResult[] {
  return results
    .filter(result => getFindingKind(result) === kind)
    .sort((first, second) => getWeight(second) - getWeight(first));
}

export interface CategoryGroup {
  /** `other` holds the tests that are not in this release's catalog. */
  category: Category | 'other';
  results: ScopedResult[];
}

/** Every result in scope, without the categories that have none. */
export function groupByCategory(record: SessionRecord): CategoryGroup[] {
  const results = listScopedResults(record);
  const getCategory = ({ testKey }: ScopedResult) =>
    isTestKey(testKey) ? getTestDefinition(testKey).category : 'other';
  return [...CATEGORIES, 'other' as const]
    .map(category => ({
      category,
      results: results.filter(result => getCategory(result) === category),
    }))
    .filter(group => group.results.length > 0);
}
