import type { KnownResult } from '@probewise/core';

import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';

import { ResultRow, type ResultActions } from './ResultRow';

interface ResultSectionProps extends ResultActions {
  title: string;
  results: readonly KnownResult[];
}

export function ResultSection({ title, results, ...actions }: ResultSectionProps) {
  if (results.length === 0) return null;

  return (
    <Section title={title}>
      <ListCard>
        {results.map(result => (
          <ResultRow key={result.id} result={result} {...actions} />
        ))}
      </ListCard>
    </Section>
  );
}
