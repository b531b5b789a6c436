import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/theme';
import { convertToCssColor } from '../../../engine/editing/fields/fieldColors';

interface ColorSwatchProps {
  /** `#AARRGGBB`. */
  color: string;
  size: number;
}

/** A disc of the colour over a chequered ground, which shows through a translucent one. */
export function ColorSwatch({ color, size }: ColorSwatchProps): ReactElement {
  const discStyle = { width: size, height: size, borderRadius: size / 2 };
  const isOpaque = color.startsWith('#FF');

  return (
    <View style={[styles.swatch, discStyle]}>
      {!isOpaque && <View style={[styles.square, styles.topLeft]} />}
      {!isOpaque && <View style={[styles.square, styles.bottomRight]} />}
      <View style={[styles.disc, discStyle, { backgroundColor: convertToCssColor(color) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { overflow: 'hidden' },
  square: { position: 'absolute', width: '50%', height: '50%', backgroundColor: COLORS.controlBoundary },
  topLeft: { top: 0, left: 0 },
  bottomRight: { right: 0, bottom: 0 },
  disc: { borderWidth: 1, borderColor: COLORS.track },
});
