import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../../components/ChipRow';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../constants/theme';
import { parseNumberInput } from '../../../engine/editing/fields/fieldNumbers';
import { MAX_TEMPLATE_SIDE_DP } from '../../../engine/template/templateSchema';
import { useDraftCommands } from '../../../hooks/editor/useDraftCommands';
import { useDraftTemplate } from '../../../hooks/editor/useEditorState';
import type { WidgetSize } from '../../../types/geometry';
import { formatGridSize, PRESET_SIZES } from '../../../utils/gridSize';
import { isDeepEqual } from '../../../utils/isDeepEqual';
import { FieldFrame } from '../fields/FieldFrame';
import { fieldStyles } from '../fields/fieldStyles';
import { useTypedText } from '../fields/useTypedText';

/** High enough that the first digit of a typed size is not applied. */
const MIN_SIDE_DP = 40;

const PRESET_OPTIONS = PRESET_SIZES.map((size, index) => ({ value: index, label: formatGridSize(size) }));

interface SideFieldProps {
  label: string;
  side: keyof WidgetSize;
}

function SideField({ label, side }: SideFieldProps): ReactElement {
  const { updateTemplate, endUndoStep } = useDraftCommands();
  const input = useTypedText({
    value: useDraftTemplate()[side],
    formatValue: String,
    parseText: text => parseNumberInput(text, [MIN_SIDE_DP, MAX_TEMPLATE_SIDE_DP]),
    onChange: lengthDp => updateTemplate(template => ({ ...template, [side]: lengthDp }), `template:${side}`),
    onChangeEnd: endUndoStep,
  });

  return (
    <View style={fieldStyles.fill}>
      <TextField label={label} keyboardType="decimal-pad" selectTextOnFocus {...input} />
    </View>
  );
}

export function TemplateSizeFields(): ReactElement {
  const gridSize = formatGridSize(useDraftTemplate());
  const { updateTemplate } = useDraftCommands();

  const handlePresetChange = (index: number): void =>
    updateTemplate(template => {
      const resizedTemplate = { ...template, ...PRESET_SIZES[index] };
      return isDeepEqual(resizedTemplate, template) ? template : resizedTemplate;
    });

  return (
    <>
      <FieldFrame label="Design size">
        <ChipRow
          options={PRESET_OPTIONS}
          value={PRESET_OPTIONS.findIndex(option => option.label === gridSize)}
          onChange={handlePresetChange}
        />
      </FieldFrame>
      <View style={styles.sides}>
        <SideField label="Width (dp)" side="widthDp" />
        <SideField label="Height (dp)" side="heightDp" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: SPACING.gap, marginTop: -SPACING.smallGap },
});
