import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DotField } from '@/diagnostics/depth/dotField';
import { radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';

import { DEPTH_PALETTE } from './depthPalette';
import { formatDistance } from './formatDistance';

export const LEGEND_HEIGHT = 32;

export function DepthLegend({ nearMm, farMm }: NonNullable<DotField['range']>) {
  const { t } = useTranslation();
  const renderLabel = (distanceMm: number) => (
    <AppText variant="caption" color="textSecondary" isCentered style={styles.label}>
      {formatDistance(t, distanceMm)}
    </AppText>
  );
  return (
    <View style={styles.legend}>
      {renderLabel(nearMm)}
      <View style={styles.scale}>
        {DEPTH_PALETTE.map(color => (
          <View key={color} style={[styles.band, { backgroundColor: color }]} />
        ))}
      </View>
      {renderLabel(farMm)}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { height: LEGEND_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { minWidth: 42 },
  scale: { flex: 1, height: 6, flexDirection: 'row', overflow: 'hidden', borderRadius: radii.pill },
  band: { flex: 1 },
});
