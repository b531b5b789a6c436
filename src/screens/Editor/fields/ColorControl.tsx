import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { inputBoxStyles } from '../../../components/inputBoxStyles';
import { ScalePressable } from '../../../components/ScalePressable';
import { PRESET_COLOR_NAMES } from '../../../constants/presetColors';
import { COLORS, SIZES } from '../../../constants/theme';
import { formatColor, listTemplateColors } from '../../../engine/editing/fields/fieldColors';
import { useEditorStore } from '../../../hooks/editor/useEditorState';
import { ColorPickerPanel } from './ColorPickerPanel';
import { ColorSwatch } from './ColorSwatch';
import type { ControlProps } from './controlProps';
import { FieldFrame } from './FieldFrame';
import { fieldStyles } from './fieldStyles';

const SWATCH_SIZE = 32;
const RING_SIZE = 42;
const MAX_TEMPLATE_COLOR_COUNT = 8;

interface ColorControlProps extends ControlProps<string> {
  /** `template` suits matching a layer to the template; `presets` suits giving the template a new colour. */
  firstSwatches: 'template' | 'presets';
}

/** `value` is `#AARRGGBB`. The picker opens in place, so the canvas shows every change. */
export function ColorControl(props: ColorControlProps): ReactElement {
  const { label, value, onChange, onChangeEnd, badge, accessory, firstSwatches } = props;
  const store = useEditorStore();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Read once, so that the swatches stay in place while the user tries them.
  const [swatchColors] = useState(() => {
    const templateColors = listTemplateColors(store.getState().editor.draft.template).slice(
      0,
      MAX_TEMPLATE_COLOR_COUNT,
    );
    const presetColors = Object.keys(PRESET_COLOR_NAMES);
    const colors =
      firstSwatches === 'template' ? [...templateColors, ...presetColors] : [value, ...presetColors, ...templateColors];
    return [...new Set(colors)];
  });

  const handleSwatchPress = (color: string): void => {
    onChange(color);
    onChangeEnd?.();
  };

  return (
    <FieldFrame label={label} badge={badge} isKeptVisible={isPickerOpen}>
      <View style={fieldStyles.row}>
        <ScalePressable
          aria-label={`${label} picker`}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={[inputBoxStyles.box, styles.pickerButton, isPickerOpen && inputBoxStyles.focused]}
        >
          <ColorSwatch color={value} size={26} />
          <Icon name={isPickerOpen ? 'chevron-up' : 'chevron-down'} size={20} color="textHint" />
        </ScalePressable>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={label}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          fadingEdgeLength={24}
          style={fieldStyles.fill}
        >
          {swatchColors.map(color => (
            <Pressable
              key={color}
              role="radio"
              aria-label={PRESET_COLOR_NAMES[color] ?? formatColor(color)}
              aria-checked={color === value}
              onPress={() => handleSwatchPress(color)}
              style={styles.swatchButton}
            >
              {({ pressed }) => (
                <View style={[styles.ring, (pressed || color === value) && styles.selectedRing]}>
                  <ColorSwatch color={color} size={SWATCH_SIZE} />
                </View>
              )}
            </Pressable>
          ))}
        </ScrollView>
        {accessory}
      </View>
      {isPickerOpen && <ColorPickerPanel label={label} value={value} onChange={onChange} onChangeEnd={onChangeEnd} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pickerButton: { gap: 2, marginRight: 6, paddingLeft: 10, paddingRight: 4 },
  swatchButton: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: COLORS.transparent,
    borderRadius: RING_SIZE / 2,
  },
  selectedRing: { borderColor: COLORS.textPrimary },
});
