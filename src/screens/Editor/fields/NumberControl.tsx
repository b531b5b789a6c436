import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { inputBoxStyles } from '../../../components/inputBoxStyles';
import { Slider } from '../../../components/Slider';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';
import { parseNumberInput, roundNumber } from '../../../engine/editing/fields/fieldNumbers';
import type { NumberProperty } from '../../../engine/template/propertyDefinition';
import { clamp } from '../../../utils/clamp';
import type { ControlProps } from './controlProps';
import { FieldFrame } from './FieldFrame';
import { fieldStyles } from './fieldStyles';
import { useTypedText } from './useTypedText';

export type NumberFormat = Pick<NumberProperty, 'range' | 'bounds' | 'unit' | 'zeroLabel'>;

const UNIT_SUFFIXES = { dp: '', degrees: '°', fraction: '%' } as const;
/** The start of a number, which is not yet worth an error. */
const INCOMPLETE_NUMBER = /^\s*[-−]?[.,]?$/;

interface NumberControlProps extends ControlProps<number> {
  format: NumberFormat;
}

export function NumberControl(props: NumberControlProps): ReactElement {
  const { label, value, onChange, onChangeEnd, badge, accessory } = props;
  const { range, bounds, unit = 'dp', zeroLabel } = props.format;
  const [isFocused, setIsFocused] = useState(false);
  const displayScale = unit === 'fraction' ? 100 : 1;

  const input = useTypedText({
    value,
    formatValue: number => String(roundNumber(number * displayScale)),
    parseText: text => {
      const result = parseNumberInput(text, [bounds[0] * displayScale, bounds[1] * displayScale]);
      return 'value' in result ? { value: roundNumber(result.value / displayScale) } : result;
    },
    onChange,
    onChangeEnd,
  });
  const error = isFocused && INCOMPLETE_NUMBER.test(input.value) ? null : input.error;

  const handleBlur = (): void => {
    setIsFocused(false);
    input.onBlur();
  };

  return (
    <FieldFrame label={zeroLabel && value === 0 ? `${label} · ${zeroLabel}` : label} badge={badge}>
      <View style={[fieldStyles.row, styles.row]}>
        <View style={fieldStyles.fill}>
          <Slider
            label={`${label} slider`}
            value={clamp(value, range.min, range.max)}
            min={range.min}
            max={range.max}
            step={range.step}
            onChange={sliderValue => onChange(roundNumber(sliderValue))}
            onChangeEnd={onChangeEnd}
          />
        </View>
        <View
          style={[inputBoxStyles.box, isFocused && inputBoxStyles.focused, error !== null && inputBoxStyles.invalid]}
        >
          <TextInput
            aria-label={label}
            value={input.value}
            onChangeText={input.onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            // On Android, only `numeric` has a minus key.
            keyboardType={bounds[0] < 0 ? 'numeric' : 'decimal-pad'}
            selectTextOnFocus
            cursorColor={COLORS.accent}
            style={styles.input}
          />
          <AppText color="textHint" aria-hidden style={accessory ? styles.suffixBeforeAccessory : styles.suffix}>
            {UNIT_SUFFIXES[unit]}
          </AppText>
          {accessory}
        </View>
      </View>
      {error !== null && (
        <AppText variant="caption" color="error" aria-live="polite" style={styles.error}>
          {error}
        </AppText>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.gap },
  input: {
    width: 56,
    minHeight: SIZES.touchTarget,
    padding: 0,
    color: COLORS.textPrimary,
    fontSize: 16,
    textAlign: 'right',
  },
  suffix: { width: 20 },
  suffixBeforeAccessory: { width: 14, marginRight: -10 },
  error: { textAlign: 'right' },
});
