import { StyleSheet, View } from 'react-native';

import { colors, radii, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  color?: ColorName;
}

export function IconTile({ name, color = 'accent' }: IconTileProps) {
  return (
    <View style={styles.tile}>
      <Icon name={name} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
});
