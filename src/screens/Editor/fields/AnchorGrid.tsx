import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { inputBoxStyles } from '../../../components/inputBoxStyles';
import type { Option } from '../../../components/option';
import { COLORS, RADII, SIZES, SPACING } from '../../../constants/theme';
import { FieldFrame } from './FieldFrame';
import { fieldStyles } from './fieldStyles';

interface AnchorGridProps {
  label: string;
  /** The nine anchors, row by row. */
  options: readonly Option<string>[];
  value: string;
  onChange: (value: string) => void;
}

export function AnchorGrid({ label, options, value, onChange }: AnchorGridProps): ReactElement {
  return (
    <FieldFrame label={label}>
      <View style={[fieldStyles.row, styles.row]}>
        <View role="radiogroup" aria-label={label} style={[inputBoxStyles.box, styles.grid]}>
          {options.map(option => (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [styles.cell, pressed && fieldStyles.pressed]}
            >
              <View style={option.value === value ? styles.selectedDot : styles.dot} />
            </Pressable>
          ))}
        </View>
        <View style={fieldStyles.fill}>
          <AppText>{options.find(option => option.value === value)?.label}</AppText>
          <AppText variant="caption" color="textHint">
            X and Y are measured from this point. Changing it doesn’t move the layer.
          </AppText>
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.gutter },
  grid: { width: 3 * SIZES.touchTarget + 2, flexWrap: 'wrap' },
  cell: {
    width: '33.3%',
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: COLORS.controlBoundary },
  selectedDot: { width: 18, height: 18, borderRadius: 9, backgroundColor: COLORS.accent },
});
