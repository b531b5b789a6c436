import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../ConfirmSheet';
import { TextField } from '../TextField';

const MAX_TASK_NAME_LENGTH = 100;

interface TaskNameSheetProps {
  initialName: string;
  /** Receives the trimmed name, which is never empty. */
  onSubmit: (taskName: string) => void;
  onClose: () => void;
}

export function TaskNameSheet({ initialName, onSubmit, onClose }: TaskNameSheetProps): ReactElement {
  const [taskName, setTaskName] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isBlank = taskName.trim() === '';

  const handleSubmit = (): void => (isBlank ? setWasSubmitted(true) : onSubmit(taskName.trim()));

  return (
    <ConfirmSheet
      title="Run an automation task"
      message="A tap asks your automation app to run the task with this name. In Tasker, first turn on Allow External Access under Preferences › Misc."
      choices={[{ label: 'Use this task', onPress: handleSubmit }]}
      onClose={onClose}
    >
      <TextField
        label="Task name"
        value={taskName}
        onChangeText={setTaskName}
        onSubmitEditing={handleSubmit}
        hint="Exactly as it’s written there, capitals included."
        error={wasSubmitted && isBlank ? 'Enter the task’s name.' : null}
        maxLength={MAX_TASK_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
