import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, OpacitySlider, Panel1, type ColorFormatsObject } from 'reanimated-color-picker';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/TextField';
import { RADII, SPACING } from '../../../constants/theme';
import {
  convertFromCssColor,
  convertToCssColor,
  formatColor,
  parseColorInput,
} from '../../../engine/editing/fields/fieldColors';
import type { ControlProps } from './controlProps';
import { useTypedText, type ParseResult } from './useTypedText';

const SLIDER_THICKNESS = 28;

function parseHexText(text: string): ParseResult<string> {
  const value = parseColorInput(text);
  return value === null ? { error: 'Enter 6 hex digits such as #2ED373, or 8 with the opacity first.' } : { value };
}

export function ColorPickerPanel({ label, value, onChange, onChangeEnd }: ControlProps<string>): ReactElement {
  const hexInput = useTypedText({ value, formatValue: formatColor, parseText: parseHexText, onChange, onChangeEnd });
  // Feeding a dragged colour back would pull the thumb to an older position, so the picker keeps its own meanwhile.
  const [dragStartColor, setDragStartColor] = useState<string | null>(null);

  const handleDrag = ({ hex }: ColorFormatsObject): void => {
    setDragStartColor(color => color ?? value);
    onChange(convertFromCssColor(hex));
  };

  const handleDragEnd = ({ hex }: ColorFormatsObject): void => {
    setDragStartColor(null);
    onChange(convertFromCssColor(hex));
    onChangeEnd?.();
  };

  return (
    <Card variant="padded">
      <ColorPicker
        value={convertToCssColor(dragStartColor ?? value)}
        onChangeJS={handleDrag}
        onCompleteJS={handleDragEnd}
        sliderThickness={SLIDER_THICKNESS}
        thumbSize={SLIDER_THICKNESS}
        thumbShape="circle"
        thumbAnimationDuration={0}
        boundedThumb
        style={styles.picker}
      >
        <Panel1 style={styles.panel} />
        <HueSlider accessibilityLabel={`${label} hue`} style={styles.slider} />
        <OpacitySlider adaptSpectrum accessibilityLabel={`${label} opacity`} style={styles.slider} />
      </ColorPicker>
      <TextField
        label={`${label} hex code`}
        isLabelHidden
        isMonospaced
        {...hexInput}
        autoCorrect={false}
        autoCapitalize="characters"
        selectTextOnFocus
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.cardPadding, marginBottom: 4 },
  panel: { height: 112, borderRadius: RADII.control },
  slider: { borderRadius: SLIDER_THICKNESS / 2 },
});
