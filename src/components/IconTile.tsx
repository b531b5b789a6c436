import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  color?: keyof typeof COLORS;
}

export function IconTile({ name, color }: IconTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <Icon name={name} size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.iconTile,
  },
});
