import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface StageLabelProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

/** A caption that stays readable over any picture. */
export function StageLabel({ icon, color, text }: StageLabelProps) {
  return (
    <View style={styles.label}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="captionStrong">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    bottom: spacing.ms,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
