import type { Measured } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Section } from '../common/Section';

const MAP_SIZE = 144;

const LEGEND = [
  { key: 'measured', icon: { name: 'ellipse', color: 'accent' } },
  { key: 'missed', icon: { name: 'close', color: 'danger' } },
] as const;

/** Which parts of the rear sensor's view gave a reading: a dot where it did, a cross where not. */
export function CoverageMap({ measured: { depthCoverageMap } }: { measured: Measured }) {
  const { t } = useTranslation();
  if (typeof depthCoverageMap !== 'string') return null;

  const columnCount = Math.sqrt(depthCoverageMap.length);
  const dots: string[] = [];
  const crosses: string[] = [];
  Array.from(depthCoverageMap).forEach((flag, index) => {
    const center = `M${index % columnCount} ${Math.floor(index / columnCount)}`;
    if (flag === '1') dots.push(`${center}h.01`);
    else crosses.push(`${center}m-.25 -.25l.5 .5m0 -.5l-.5 .5`);
  });
  const label = t('depth.coverage.map', { missed: crosses.length, total: depthCoverageMap.length });

  return (
    <Section title={t('depth.coverage.title')}>
      <Card accessible role="img" aria-label={label} style={styles.card}>
        <View style={styles.map}>
          <Svg
            width={MAP_SIZE}
            height={MAP_SIZE}
            viewBox={`-0.5 -0.5 ${columnCount} ${columnCount}`}
          >
            <Path
              d={dots.join('')}
              stroke={colors.accent}
              strokeWidth={0.65}
              strokeLinecap="round"
            />
            <Path d={crosses.join('')} stroke={colors.danger} strokeWidth={0.15} />
          </Svg>
        </View>
        <View style={styles.legend}>
          {LEGEND.map(({ key, icon }) => (
            <View key={key} style={styles.legendRow}>
              <Icon {...icon} size={14} />
              <AppText>{t(`depth.coverage.${key}`)}</AppText>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  map: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.stage },
  legend: { gap: spacing.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
