import { getResultStatus, type CategoryGroup, type ResultStatus } from '@probewise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

import { CATEGORY_ICONS } from './icons';
import { ResultRow, type ResultRowContext } from './ResultRow';

const COUNT_ORDER = ['pass', 'fail', 'unconfirmed', 'skipped', 'pending', 'unsupported'] as const;
const ROW_ORDER = ['fail', 'unconfirmed', 'skipped', 'pending', 'pass', 'unsupported'] as const;

export function CategoryResults({
  category,
  results,
  ...context
}: CategoryGroup & ResultRowContext) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const [isExpanded, setIsExpanded] = useState(false);
  const filterResults = (status: ResultStatus) =>
    results.filter(result => getResultStatus(result) === status);
  const countsText = COUNT_ORDER.map(status => ({ status, count: filterResults(status).length }))
    .filter(({ count }) => count > 0)
    .map(({ status, count }) => t(`results.counts.${status}`, { count }))
    .join(' · ');
  const sortedResults = ROW_ORDER.flatMap(filterResults);

  return (
    <View>
      <ListRow
        title={tResult(`categories.${category}`)}
        subtitle={countsText}
        leading={
          <IconTile
            name={CATEGORY_ICONS[category]}
            color={filterResults('fail').length > 0 ? 'danger' : 'accent'}
          />
        }
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.rows}>
          {sortedResults.map(result => (
            <ResultRow key={result.testKey} result={result} {...context} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: spacing.xs, backgroundColor: colors.inset },
});
