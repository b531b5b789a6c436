import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { MAX_NAME_LENGTH } from '../constants/limits';
import { ConfirmSheet } from './ConfirmSheet';
import { TextField } from './TextField';

interface RenameSheetProps {
  title: string;
  initialName: string;
  /** Receives the trimmed name, which is never empty. */
  onRename: (name: string) => void;
  /** Also called after `onRename`. */
  onClose: () => void;
}

export function RenameSheet({ title, initialName, onRename, onClose }: RenameSheetProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [name, setName] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const trimmedName = name.trim();

  const handleSubmit = (): void => {
    setWasSubmitted(true);
    if (trimmedName === '') return;
    onRename(trimmedName);
    onClose();
  };

  return (
    <ConfirmSheet
      title={title}
      choices={[{ label: 'Rename', onPress: handleSubmit }]}
      onClose={onClose}
      onOpened={() => inputRef.current?.focus()}
    >
      <TextField
        ref={inputRef}
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
        error={wasSubmitted && trimmedName === '' ? 'Enter a name.' : null}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
      />
    </ConfirmSheet>
  );
}
