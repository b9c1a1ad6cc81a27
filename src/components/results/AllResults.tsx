import { groupByCategory, type SessionRecord } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';

import { CategoryResults } from './CategoryResults';
import { ResultRow, type ResultRowContext } from './ResultRow';

interface AllResultsProps extends ResultRowContext {
  record: SessionRecord;
  /** The tests that already have a row among the findings. */
  findingKeys: readonly string[];
}

/** Every result by category. A session of one category lists only what the findings leave out. */
export function AllResults({ record, findingKeys, ...context }: AllResultsProps) {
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

  const otherResults = groups
    .flatMap(({ results }) => results)
    .filter(({ testKey }) => !findingKeys.includes(testKey));
  if (otherResults.length === 0) return null;
  return (
    <Section title={t(findingKeys.length === 0 ? 'allTests' : 'categories.other')}>
      <ListCard>
        {otherResults.map(result => (
          <ResultRow key={result.testKey} result={result} {...context} />
        ))}
      </ListCard>
    </Section>
  );
}
