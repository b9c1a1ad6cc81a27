import { CRITICAL_WEIGHT, TEST_DEFINITIONS } from '../model/catalog';
import { computeGrade, countAnswered, countApplicable, GRADE_THRESHOLDS } from '../model/grade';
import { getResultKind } from '../model/resultKind';
import type { DeviceSystem, SessionRecord } from '../model/session';
import {
  MAX_NAMED_TEST_COUNT,
  summarizeSession,
  type SessionSummary,
} from '../model/sessionSummary';

import { getTestName } from './describeResult';
import type { ResultTranslator } from './translate';

const RESULT_KINDS = ['measured', 'status', 'judged'] as const;

export function listTestNames(
  t: ResultTranslator,
  testKeys: readonly string[],
  device?: DeviceSystem
): string {
  return testKeys.map(testKey => getTestName(t, testKey, device)).join(', ');
}

/** "A", "A and B" or "A, B and C". Hermes has no `Intl.ListFormat`. */
function joinNames(t: ResultTranslator, names: readonly string[]): string {
  return names.length < 2
    ? names.join('')
    : t('list.and', { first: names.slice(0, -1).join(', '), last: names.at(-1) ?? '' });
}

/** "A, B and C", or "A, B and 6 more" when `totalCount` exceeds `MAX_NAMED_TEST_COUNT`. */
export function joinTestNames(
  t: ResultTranslator,
  testKeys: readonly string[],
  device: DeviceSystem,
  totalCount = testKeys.length
): string {
  const names = testKeys.map(testKey => getTestName(t, testKey, device));
  if (totalCount <= MAX_NAMED_TEST_COUNT) return joinNames(t, names);
  const firstNames = names.slice(0, MAX_NAMED_TEST_COUNT - 1);
  return joinNames(t, [...firstNames, t('list.more', { count: totalCount - firstNames.length })]);
}

/** "Full checkup", "Screen only" or "Gyroscope only". */
export function describeScope(t: ResultTranslator, summary: SessionSummary): string {
  const { onlyTestKeys, onlyCategories = [] } = summary;
  const categoryNames = onlyCategories.map(category => t(`categories.${category}`));
  const scope =
    onlyTestKeys === undefined
      ? joinNames(t, categoryNames)
      : joinTestNames(t, onlyTestKeys, summary);
  return scope === '' ? t('grade.fullScope') : t('grade.partialScope', { scope });
}

/** "39 of 41 tested". */
export function describeCoverage(t: ResultTranslator, { counts }: SessionSummary): string {
  return t('grade.tested', {
    answered: countAnswered(counts),
    applicable: countApplicable(counts),
  });
}

/** The number of passes and failures of each kind, without the kinds that have none. */
export function countResultKinds({ results }: SessionRecord) {
  return RESULT_KINDS.map(kind => ({
    kind,
    count: results.filter(result => getResultKind(result) === kind).length,
  })).filter(({ count }) => count > 0);
}

/** "31 measured · 4 status only · 5 judged by a person". */
export function describeResultKinds(t: ResultTranslator, record: SessionRecord): string {
  return countResultKinds(record)
    .map(({ kind, count }) => t(`kinds.${kind}.count`, { count }))
    .join(' · ');
}

/** Says why there is no grade or no verified one, or names the tests that capped it. */
export function describeGradeNotice(t: ResultTranslator, record: SessionRecord): string | null {
  const { grade, isGradeUnverified } = summarizeSession(record);
  if (grade == null) return record.results.length > 1 ? t('grade.missingReason') : null;
  if (isGradeUnverified === true) return t('grade.unverifiedReason');
  const { cappingTestKeys } = computeGrade(record.results);
  if (cappingTestKeys.length === 0) return null;
  return t('grade.capped', { tests: listTestNames(t, cappingTestKeys) });
}

export function describeGradeRules(t: ResultTranslator): string[] {
  const thresholds = GRADE_THRESHOLDS.map(threshold => t('gradeRules.threshold', threshold));
  const criticalKeys = TEST_DEFINITIONS.filter(({ weight }) => weight === CRITICAL_WEIGHT).map(
    ({ key }) => key
  );
  return [
    t('gradeRules.score'),
    t('gradeRules.thresholds', { thresholds: thresholds.join(', ') }),
    t('gradeRules.cap', { tests: listTestNames(t, criticalKeys) }),
    t('grade.missingReason'),
    t('gradeRules.exclusions'),
  ];
}
