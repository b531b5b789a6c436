import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import {
  addVariable,
  createEmptyVariable,
  type VariableOwnerId,
} from '../../../engine/editing/variables/variableLists';
import { useDraftCommands } from '../../../hooks/editor/useDraftCommands';
import type { TemplateVariable } from '../../../types/templateVariable';
import { VariableFormSheet } from './VariableFormSheet';

interface AddVariableButtonProps {
  /** A group or series declares only formulas. */
  ownerId: VariableOwnerId;
  onAdded?: () => void;
}

export function AddVariableButton({ ownerId, onAdded }: AddVariableButtonProps): ReactElement {
  const { updateTemplate } = useDraftCommands();
  const [isFormOpen, setIsFormOpen] = useState(false);

  const handleSubmit = (variable: TemplateVariable): void => {
    updateTemplate(template => addVariable(template, ownerId, variable));
    onAdded?.();
  };

  return (
    <>
      <Button
        label={ownerId === null ? 'Add a variable' : 'Add a formula'}
        variant="secondary"
        icon="plus"
        onPress={() => setIsFormOpen(true)}
      />
      {isFormOpen && (
        <VariableFormSheet
          mode="add"
          ownerId={ownerId}
          initialVariable={createEmptyVariable(ownerId === null ? 'color' : 'formula')}
          onSubmit={handleSubmit}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}
