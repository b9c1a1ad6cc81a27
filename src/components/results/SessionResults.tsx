import {
  CRITICAL_WEIGHT,
  getTestDefinition,
  isKnownResult,
  type SessionRecord,
} from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';

import { CategoryResults } from './CategoryResults';
import type { ResultActions } from './ResultRow';
import { ResultSection } from './ResultSection';

interface SessionResultsProps extends ResultActions {
  record: SessionRecord;
}

/** The results that a buyer must see first, then every result by category. */
export function SessionResults({ record, ...actions }: SessionResultsProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const results = record.results.filter(isKnownResult);
  if (results.length === 1) {
    return <ResultSection title={t('results.singleTest')} results={results} {...actions} />;
  }

  const failures = results.filter(({ outcome }) => outcome === 'fail');
  const criticalSkips = results.filter(
    ({ outcome, testKey }) =>
      outcome === 'skipped' && getTestDefinition(testKey).weight === CRITICAL_WEIGHT
  );

  return (
    <>
      <ResultSection title={tResult('problems')} results={failures} {...actions} />
      <ResultSection title={t('results.criticalSkips')} results={criticalSkips} {...actions} />
      <Section title={t('results.allTests')}>
        <ListCard>
          {record.session.categories.map(category => (
            <CategoryResults
              key={category}
              category={category}
              results={results.filter(
                ({ testKey }) => getTestDefinition(testKey).category === category
              )}
              isInitiallyExpanded={record.session.categories.length === 1}
              {...actions}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
