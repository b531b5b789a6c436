import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES } from '../constants/theme';

/** The outline of a text field, and of the controls that look like one. */
export const inputBoxStyles = StyleSheet.create({
  box: {
    minHeight: SIZES.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.control,
    backgroundColor: COLORS.control,
  },
  focused: { borderColor: COLORS.accent },
  invalid: { borderColor: COLORS.error },
});
