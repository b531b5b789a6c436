import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import type { IconName } from '../../../components/Icon';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../constants/theme';
import { formatVariableReference } from '../../../engine/editing/fields/fieldValues';
import { readVariableForm, type VariableForm } from '../../../engine/editing/variables/variableForm';
import {
  createEmptyVariable,
  DEFAULT_NUMBER_RANGE,
  listOverlappingVariables,
  type VariableOwnerId,
} from '../../../engine/editing/variables/variableLists';
import { getRenameError } from '../../../engine/editing/variables/variableReferences';
import { useDraftTemplate } from '../../../hooks/editor/useEditorState';
import type { TemplateVariable, TemplateVariableType } from '../../../types/templateVariable';
import { fieldStyles } from '../fields/fieldStyles';

const TYPE_OPTIONS: readonly { type: TemplateVariableType; label: string; icon: IconName }[] = [
  { type: 'color', label: 'Colour', icon: 'palette-outline' },
  { type: 'number', label: 'Number', icon: 'pound' },
  { type: 'text', label: 'Text', icon: 'format-text' },
  { type: 'font', label: 'Font', icon: 'format-font' },
  { type: 'boolean', label: 'Switch', icon: 'toggle-switch-outline' },
  { type: 'date', label: 'Date', icon: 'calendar-blank-outline' },
  { type: 'location', label: 'Place', icon: 'map-marker-outline' },
  { type: 'formula', label: 'Formula', icon: 'function-variant' },
];

const SUBMIT_LABELS = { add: 'Add', link: 'Add and link', edit: 'Apply' } as const;
const MAX_TEXT_LENGTH = 60;

interface VariableFormSheetProps {
  /** Only `add` lets the user choose the type, and only for a variable of the template. */
  mode: keyof typeof SUBMIT_LABELS;
  ownerId: VariableOwnerId;
  /** With an empty name, the name follows the label. */
  initialVariable: TemplateVariable;
  onSubmit: (variable: TemplateVariable) => void;
  /** Also called before `onSubmit`. */
  onClose: () => void;
}

export function VariableFormSheet({
  mode,
  ownerId,
  initialVariable,
  onSubmit,
  onClose,
}: VariableFormSheetProps): ReactElement {
  const template = useDraftTemplate();
  const otherVariables = listOverlappingVariables(template, ownerId).filter(
    ({ name }) => name !== initialVariable.name,
  );
  const [base, setBase] = useState(initialVariable);
  const [form, setForm] = useState<VariableForm>({
    label: base.label,
    name: base.name || null,
    min: String(base.min ?? DEFAULT_NUMBER_RANGE.min),
    max: String(base.max ?? DEFAULT_NUMBER_RANGE.max),
  });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { variable, errors: formErrors, isValid } = readVariableForm(form, base, otherVariables);
  const renameError = mode === 'edit' ? getRenameError(template, ownerId, initialVariable, variable.name) : null;
  const errors = { ...formErrors, name: formErrors.name ?? renameError };
  const reference = formatVariableReference(variable.name || 'name');

  const handleSubmit = (): void => {
    setWasSubmitted(true);
    if (!isValid || renameError !== null) return;
    onClose();
    onSubmit(variable);
  };

  const getInputProps = (key: keyof VariableForm): Partial<ComponentProps<typeof TextField>> => ({
    value: form[key] ?? variable.name,
    error: wasSubmitted ? errors[key] : null,
    maxLength: MAX_TEXT_LENGTH,
    onChangeText: text => setForm({ ...form, [key]: text }),
    onSubmitEditing: handleSubmit,
  });

  return (
    <ConfirmSheet
      title={`${mode === 'edit' ? 'Edit' : 'New'} ${base.type === 'formula' ? 'formula' : 'variable'}`}
      choices={[{ label: SUBMIT_LABELS[mode], onPress: handleSubmit }]}
      onClose={onClose}
    >
      {mode === 'add' && ownerId === null && (
        <View role="radiogroup" aria-label="Type" style={styles.types}>
          {TYPE_OPTIONS.map(({ type, label, icon }) => (
            <Chip
              key={type}
              label={label}
              icon={icon}
              isSelected={type === base.type}
              onPress={() => setBase(createEmptyVariable(type))}
            />
          ))}
        </View>
      )}
      {base.type !== 'formula' && (
        <TextField label="Label" placeholder="Shown in Customise" selectTextOnFocus {...getInputProps('label')} />
      )}
      <TextField
        label="Name in formulas"
        hint={mode === 'edit' ? `Everything that uses it will read ${reference}.` : `Layers read it as ${reference}.`}
        isMonospaced
        autoCapitalize="none"
        autoCorrect={false}
        {...getInputProps('name')}
      />
      {base.type === 'number' && (
        <View style={styles.range}>
          <View style={fieldStyles.fill}>
            <TextField label="Slider from" keyboardType="numeric" {...getInputProps('min')} />
          </View>
          <View style={fieldStyles.fill}>
            <TextField label="Slider to" keyboardType="numeric" {...getInputProps('max')} />
          </View>
        </View>
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  types: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.smallGap },
  range: { flexDirection: 'row', gap: SPACING.gap },
});
