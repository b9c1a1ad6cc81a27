import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';

import { Card } from '../common/Card';

import { CheckRow } from './CheckRow';
import { listLiveChecks, type LiveCheckOptions } from './liveChecks';

/** In a window below this height the rows close up, to leave the height to the live view. */
const MIN_REGULAR_HEIGHT = 760;

export function CheckList(options: LiveCheckOptions) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  return (
    <Card style={isCompact ? styles.compactCard : styles.regularCard}>
      {listLiveChecks({ t, tResult }, options).map(({ label, valueText, status }) => (
        <CheckRow key={label} label={label} valueText={valueText} status={status} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  regularCard: { gap: spacing.ms },
  compactCard: { gap: spacing.xs, paddingVertical: spacing.sm },
});
