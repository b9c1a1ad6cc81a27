import { countOutcomes, type Category, type KnownResult } from '@probewise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

import { CATEGORY_ICONS } from './icons';
import { ResultRow, type ResultActions } from './ResultRow';

const COUNT_ORDER = ['pass', 'fail', 'skipped', 'pending', 'unsupported'] as const;
const ROW_ORDER = ['fail', 'skipped', 'pending', 'pass', 'unsupported'] as const;

interface CategoryResultsProps extends ResultActions {
  category: Category;
  results: readonly KnownResult[];
  isInitiallyExpanded: boolean;
}

export function CategoryResults({
  category,
  results,
  isInitiallyExpanded,
  ...actions
}: CategoryResultsProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const counts = countOutcomes(results);
  const countsText = COUNT_ORDER.filter(outcome => counts[outcome] > 0)
    .map(outcome => t(`results.counts.${outcome}`, { count: counts[outcome] }))
    .join(' · ');
  const sortedResults = ROW_ORDER.flatMap(outcome =>
    results.filter(result => result.outcome === outcome)
  );

  return (
    <View>
      <ListRow
        title={tResult(`categories.${category}`)}
        subtitle={countsText}
        leading={
          <IconTile name={CATEGORY_ICONS[category]} color={counts.fail > 0 ? 'danger' : 'accent'} />
        }
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.rows}>
          {sortedResults.map(result => (
            <ResultRow key={result.id} result={result} {...actions} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: spacing.xs, backgroundColor: colors.inset },
});
