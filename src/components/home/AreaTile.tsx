import { Pressable, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';

interface AreaTileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** Two tiles fill a wrapping row; one does under large text. */
export function AreaTile({ icon, title, subtitle, onPress }: AreaTileProps) {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        cardStyles.card,
        styles.tile,
        isLargeText && styles.fullWidth,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={22} color="accent" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.ms,
  },
  fullWidth: { flexBasis: '100%' },
  pressed: { backgroundColor: colors.cardPressed },
  texts: { flex: 1 },
});
