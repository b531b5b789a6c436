import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../constants/theme';

/** A windowed list cannot wrap its rows in a `Card`, so each row draws its own part of one. */
export const cardRowStyles = StyleSheet.create({
  row: { borderWidth: 1, borderTopWidth: 0, borderColor: COLORS.divider, backgroundColor: COLORS.card },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
