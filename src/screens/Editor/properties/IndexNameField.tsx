import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Icon } from '../../../components/Icon';
import { TextField } from '../../../components/TextField';
import { getIndexNameError, renameIndex } from '../../../engine/editing/fields/fieldIndexNames';
import { useDraftCommands } from '../../../hooks/editor/useDraftCommands';
import { useDraftLayer, useDraftTemplate } from '../../../hooks/editor/useEditorState';
import { FieldFrame } from '../fields/FieldFrame';
import { PickerButton } from '../fields/PickerButton';

const MAX_INDEX_NAME_LENGTH = 40;

interface IndexNameFieldProps {
  label: string;
  seriesId: string;
}

/** The name is applied once, on request: a half-typed name could capture the references of another series. */
export function IndexNameField({ label, seriesId }: IndexNameFieldProps): ReactElement | null {
  const template = useDraftTemplate();
  const series = useDraftLayer(seriesId);
  const { updateTemplate } = useDraftCommands();
  const inputRef = useRef<TextInput>(null);
  // Null while the sheet is closed.
  const [typedName, setTypedName] = useState<string | null>(null);
  if (series?.kind !== 'series') return null;

  const name = typedName?.trim() ?? series.props.indexName;
  const error = getIndexNameError(template, series, name);

  const handleSubmit = (): void => {
    if (error !== null) return;
    updateTemplate(current => renameIndex(current, series, name));
    setTypedName(null);
  };

  return (
    <FieldFrame label={label}>
      <PickerButton
        label={label}
        text={`{${series.props.indexName}}`}
        leading={<Icon name="counter" color="textSecondary" />}
        onPress={() => setTypedName(series.props.indexName)}
      />
      {typedName !== null && (
        <ConfirmSheet
          title="Rename counter"
          choices={[{ label: 'Rename', onPress: handleSubmit }]}
          onClose={() => setTypedName(null)}
          onOpened={() => inputRef.current?.focus()}
        >
          <TextField
            ref={inputRef}
            label="Name in formulas"
            value={typedName}
            onChangeText={setTypedName}
            onSubmitEditing={handleSubmit}
            error={error}
            hint={`Everything that uses it will read {${name}}.`}
            maxLength={MAX_INDEX_NAME_LENGTH}
            isMonospaced
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
          />
        </ConfirmSheet>
      )}
    </FieldFrame>
  );
}
