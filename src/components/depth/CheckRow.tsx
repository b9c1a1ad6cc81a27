import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { OUTCOME_ICONS } from '../results/icons';

import type { LiveCheck } from './liveChecks';

const STATUS_STYLES = {
  pending: { icon: OUTCOME_ICONS.pending, valueColor: 'textSecondary' },
  passed: { icon: OUTCOME_ICONS.pass, valueColor: 'text' },
  violated: { icon: OUTCOME_ICONS.fail, valueColor: 'danger' },
} as const;

export const CheckRow = memo(function CheckRow({ label, status, valueText }: LiveCheck) {
  const { t } = useTranslation();
  const { icon, valueColor } = STATUS_STYLES[status];
  return (
    <View
      accessible
      aria-label={t(`depth.checkLabels.${status}`, { label, value: valueText })}
      style={styles.row}
    >
      <Icon {...icon} />
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        <AppText variant="figure" color={valueColor}>
          {valueText}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
