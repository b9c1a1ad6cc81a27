import { CATEGORIES, CRITICAL_WEIGHT, getTestDefinition } from '../model/catalog';
import { computeGrade, countAnswered, countApplicable, GRADE_THRESHOLDS } from '../model/grade';
import { isKnownResult, type DeviceSystem, type SessionRecord } from '../model/session';
import { MAX_NAMED_TEST_COUNT, type SessionSummary } from '../model/sessionSummary';

import { getTestName } from './describeResult';
import type { ResultTranslator } from './translate';

export interface UncheckedGroup {
  title: string;
  items: string;
  isCritical: boolean;
}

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

export function describeProblemCount(t: ResultTranslator, { counts }: SessionSummary): string {
  return countAnswered(counts) === 0
    ? t('grade.nothingTested')
    : t('grade.problems', { count: counts.fail });
}

/** Says why there is no grade, or names the tests that capped it. Null when neither applies. */
export function describeGradeNotice(t: ResultTranslator, record: SessionRecord): string | null {
  const { grade, cappingTestKeys } = computeGrade(record.results);
  if (grade === null) return t('grade.missingReason');
  if (cappingTestKeys.length === 0) return null;
  return t('grade.capped', { tests: listTestNames(t, cappingTestKeys) });
}

export function describeGradeRules(t: ResultTranslator): string[] {
  const thresholds = GRADE_THRESHOLDS.map(threshold => t('gradeRules.threshold', threshold));
  return [
    t('gradeRules.score'),
    t('gradeRules.thresholds', { thresholds: thresholds.join(', ') }),
    t('gradeRules.cap'),
    t('grade.missingReason'),
    t('gradeRules.exclusions'),
  ];
}

/** Everything that the grade says nothing about, most important first. */
export function listUncheckedGroups(t: ResultTranslator, record: SessionRecord): UncheckedGroup[] {
  const unansweredKeys = record.results
    .filter(isKnownResult)
    .filter(({ outcome }) => outcome === 'skipped' || outcome === 'pending')
    .map(({ testKey }) => testKey);
  const criticalKeys = unansweredKeys.filter(
    testKey => getTestDefinition(testKey).weight === CRITICAL_WEIGHT
  );
  const otherKeys = unansweredKeys.filter(testKey => !criticalKeys.includes(testKey));
  const outOfScope =
    record.results.length === 1
      ? t('notChecked.outOfScopeSingle')
      : CATEGORIES.filter(category => !record.session.categories.includes(category))
          .map(category => t(`categories.${category}`))
          .join(', ');

  return [
    { title: t('notChecked.essential'), items: listTestNames(t, criticalKeys), isCritical: true },
    { title: t('notChecked.other'), items: listTestNames(t, otherKeys), isCritical: false },
    { title: t('notChecked.outOfScope'), items: outOfScope, isCritical: false },
    {
      title: t('notChecked.unreadable'),
      items: t('notChecked.unreadableItems'),
      isCritical: false,
    },
  ].filter(({ items }) => items !== '');
}
