import { Pressable, StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { AppText } from './AppText';

interface SegmentedPillsProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedPills<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedPillsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.pill,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'onAccent' : 'text'}>
              {getLabel(value)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.xl,
    backgroundColor: colors.stage,
  },
  pill: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.ms,
    borderRadius: radii.xl,
  },
  pressed: { backgroundColor: colors.cardPressed },
  selected: { backgroundColor: colors.accent },
});
