import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/theme';

export const fieldStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  pressed: { backgroundColor: COLORS.pressed },
});
