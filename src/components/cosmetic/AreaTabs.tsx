import { COSMETIC_AREAS, type CosmeticArea } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';

import { getConditionStyle } from './conditionStyles';
import type { NoteDrafts } from './noteDrafts';

interface AreaTabsProps {
  drafts: NoteDrafts;
  selectedArea: CosmeticArea;
  onSelect: (area: CosmeticArea) => void;
}

export function AreaTabs({ drafts, selectedArea, onSelect }: AreaTabsProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  return (
    <View role="tablist" style={styles.tabs}>
      {COSMETIC_AREAS.map(area => {
        const { condition } = drafts[area];
        const isSelected = area === selectedArea;
        return (
          <Pressable
            key={area}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(area)}
            style={({ pressed }) => [
              styles.tab,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <AppText variant="bodyStrong">{tResult(`cosmetic.areas.${area}`)}</AppText>
            <AppText variant="caption" color={getConditionStyle(condition).color}>
              {condition === null
                ? t('cosmetic.notNoted')
                : tResult(`cosmetic.conditions.${condition}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tab: {
    flexGrow: 1,
    minWidth: '23%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.stage },
  pressed: { backgroundColor: colors.cardPressed },
});
