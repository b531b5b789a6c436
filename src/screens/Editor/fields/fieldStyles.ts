import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES } from '../../../constants/theme';

export const fieldStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  box: {
    minHeight: SIZES.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.control,
    backgroundColor: COLORS.control,
  },
  focusedBox: { borderColor: COLORS.accent },
  invalidBox: { borderColor: COLORS.error },
  pressed: { backgroundColor: COLORS.pressed },
});
