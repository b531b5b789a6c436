import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS, MAX_FONT_SCALES, RADII, SIZES } from '../constants/theme';
import { AppText } from './AppText';
import type { Option } from './option';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches the content below; `radio` sets a value. */
  role?: 'tab' | 'radio';
  /** Read by TalkBack. */
  label?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  role = 'radio',
  label,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            {({ pressed }) => (
              <View style={[styles.segment, isSelected && styles.selected, pressed && styles.pressed]}>
                <AppText
                  variant="label"
                  color={isSelected ? 'textPrimary' : 'textHint'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_FONT_SCALES.singleLine}
                >
                  {option.label}
                </AppText>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: 4, borderRadius: RADII.control, backgroundColor: COLORS.control },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: SIZES.touchTarget, paddingVertical: 4 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: COLORS.transparent,
    borderRadius: RADII.chip,
  },
  selected: { borderColor: COLORS.accent },
  pressed: { backgroundColor: COLORS.pressed },
});
