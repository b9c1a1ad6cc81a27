import { CRITICAL_WEIGHT, getTestDefinition, isTestKey, type TestKey } from './catalog';
import { isAnswered } from './resultKind';
import type { Grade, Outcome } from './session';

interface GradedResult {
  testKey: string;
  outcome: Outcome;
}

export type OutcomeCounts = Record<Outcome, number>;

export interface GradeSummary {
  /** 0 to 100, unrounded. Null when no test has passed or failed. */
  score: number | null;
  /** Null when fewer than half of the applicable tests have passed or failed. */
  grade: Grade | null;
  /** The failed weight-3 tests, when they lowered the grade to the cap. */
  cappingTestKeys: TestKey[];
  counts: OutcomeCounts;
}

export const GRADE_THRESHOLDS = [
  { grade: 'A', minScore: 95 },
  { grade: 'B', minScore: 85 },
  { grade: 'C', minScore: 70 },
  { grade: 'D', minScore: 55 },
  { grade: 'E', minScore: 40 },
] as const;

export function countOutcomes(results: readonly { outcome: Outcome }[]): OutcomeCounts {
  const counts = { pending: 0, pass: 0, fail: 0, skipped: 0, unsupported: 0 };
  for (const { outcome } of results) counts[outcome] += 1;
  return counts;
}

export function countAnswered(counts: OutcomeCounts): number {
  return counts.pass + counts.fail;
}

export function countApplicable(counts: OutcomeCounts): number {
  return countAnswered(counts) + counts.skipped + counts.pending;
}

/** Whether at least half of the applicable tests have passed or failed. */
export function hasEnoughResults(counts: OutcomeCounts): boolean {
  return countAnswered(counts) * 2 >= countApplicable(counts);
}

function listKnownKeys(results: readonly GradedResult[], outcome: Outcome): TestKey[] {
  return results
    .filter(result => result.outcome === outcome)
    .map(result => result.testKey)
    .filter(isTestKey);
}

function sumWeights(testKeys: readonly TestKey[]): number {
  return testKeys.reduce((sum, testKey) => sum + getTestDefinition(testKey).weight, 0);
}

/** False when a test from a later release, whose weight is unknown, has passed or failed. */
export function isGradeVerifiable(results: readonly GradedResult[]): boolean {
  return results.every(result => isTestKey(result.testKey) || !isAnswered(result));
}

/** The score leaves out tests that are not in the catalog; see `isGradeVerifiable`. */
export function computeGrade(results: readonly GradedResult[]): GradeSummary {
  const counts = countOutcomes(results);
  const failedKeys = listKnownKeys(results, 'fail');
  const passedWeight = sumWeights(listKnownKeys(results, 'pass'));
  const answeredWeight = passedWeight + sumWeights(failedKeys);
  // Multiplying first keeps a score that lies on a threshold exact.
  const score = answeredWeight === 0 ? null : (100 * passedWeight) / answeredWeight;
  if (score === null || !hasEnoughResults(counts)) {
    return { score, grade: null, cappingTestKeys: [], counts };
  }

  const grade = GRADE_THRESHOLDS.find(({ minScore }) => score >= minScore)?.grade ?? 'F';
  const failedCriticalKeys = failedKeys.filter(
    testKey => getTestDefinition(testKey).weight === CRITICAL_WEIGHT
  );
  const isCapped = failedCriticalKeys.length > 0 && (grade === 'A' || grade === 'B');
  return isCapped
    ? { score, grade: 'C', cappingTestKeys: failedCriticalKeys, counts }
    : { score, grade, cappingTestKeys: [], counts };
}

/** Rounds down to one decimal, so that a displayed score never reaches a threshold early. */
export function formatScore(score: number): string {
  const floatTolerance = 1e-9;
  return String(Math.floor(score * 10 + floatTolerance) / 10);
}
