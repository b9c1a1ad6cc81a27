import { groupByCategory, type Finding, type SessionRecord } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';

import { CategoryResults } from './CategoryResults';
import { ResultRow, type ResultRowContext } from './ResultRow';

interface AllResultsProps extends ResultRowContext {
  record: SessionRecord;
  findings: readonly Finding[];
}

/** Every result by category. A session of one category lists only what the findings leave out. */
export function AllResults({ record, findings, ...context }: AllResultsProps) {
  const { t } = useTranslation('result');
  const groups = groupByCategory(record);
  if (groups.length > 1) {
    return (
      <Section title={t('allTests')}>
        <ListCard>
          {groups.map(group => (
            <CategoryResults key={group.category} {...group} {...context} />
          ))}
        </ListCard>
      </Section>
    );
  }

  const findingKeys = findings
    .filter(({ testKeys }) => testKeys.length === 1)
    .map(({ result }) => result.testKey);
  const otherResults = groups
    .flatMap(({ results }) => results)
    .filter(({ testKey }) => !findingKeys.includes(testKey));
  if (otherResults.length === 0) return null;
  return (
    <Section title={t(findingKeys.length === 0 ? 'inScope' : 'categories.other')}>
      <ListCard>
        {otherResults.map(result => (
          <ResultRow key={result.testKey} result={result} {...context} />
        ))}
      </ListCard>
    </Section>
  );
}
