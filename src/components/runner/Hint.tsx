import { StyleSheet, View } from 'react-native';

import { useHintAnnouncement } from '@/hooks/useAnnouncement';
import { spacing, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface HintProps {
  icon: IconName;
  color?: ColorName;
  text: string;
}

/** The state of a measurement, below its live view. What the user must do is in the headline. */
export function Hint({ icon, color = 'warning', text }: HintProps) {
  useHintAnnouncement(text);
  return (
    <View style={styles.hint}>
      <Icon name={icon} color={color} />
      <AppText variant="callout">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
