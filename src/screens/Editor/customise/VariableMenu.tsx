import { useState, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import {
  getVariables,
  swapVariables,
  updateVariable,
  type VariableOwnerId,
} from '../../../engine/editing/variables/variableLists';
import { doesVariableRead, renameVariable } from '../../../engine/editing/variables/variableReferences';
import { useDraftCommands } from '../../../hooks/editor/useDraftCommands';
import { useDraftTemplate } from '../../../hooks/editor/useEditorState';
import type { TemplateVariable } from '../../../types/templateVariable';
import { DeleteVariableSheet } from './DeleteVariableSheet';
import { VariableFormSheet } from './VariableFormSheet';

interface VariableMenuProps {
  title: string;
  ownerId: VariableOwnerId;
  variable: TemplateVariable;
  onClose: () => void;
}

export function VariableMenu({ title, ownerId, variable, onClose }: VariableMenuProps): ReactElement {
  const variables = getVariables(useDraftTemplate(), ownerId);
  const { updateTemplate } = useDraftCommands();
  const [page, setPage] = useState<'menu' | 'edit' | 'delete'>('menu');
  const index = variables.indexOf(variable);

  const handleEdit = ({ name, label, min, max }: TemplateVariable): void =>
    updateTemplate(template => {
      const changes = variable.type === 'number' ? { label, min, max } : { label };
      return updateVariable(renameVariable(template, ownerId, variable, name), ownerId, name, changes);
    });

  const renderMoveRow = (direction: 'up' | 'down', firstIndex: number): ReactElement | null => {
    const [first, second] = [variables[firstIndex], variables[firstIndex + 1]];
    if (!first || !second) return null;
    const isBlocked = doesVariableRead(second, first);
    const handlePress = (): void => {
      updateTemplate(template => swapVariables(template, ownerId, firstIndex));
      onClose();
    };
    return (
      <ListRow
        icon={`arrow-${direction}`}
        title={`Move ${direction}`}
        subtitle={isBlocked ? `${second.name} reads ${first.name}, so it must come after it` : undefined}
        trailing={null}
        isDisabled={isBlocked}
        onPress={handlePress}
      />
    );
  };

  if (page === 'edit') {
    return (
      <VariableFormSheet
        mode="edit"
        ownerId={ownerId}
        initialVariable={variable}
        onSubmit={handleEdit}
        onClose={onClose}
      />
    );
  }
  if (page === 'delete')
    return <DeleteVariableSheet title={title} ownerId={ownerId} variable={variable} onClose={onClose} />;

  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        <ListRow
          icon="pencil-outline"
          title={variable.type === 'number' ? 'Rename or change range' : 'Rename'}
          onPress={() => setPage('edit')}
        />
        {renderMoveRow('up', index - 1)}
        {renderMoveRow('down', index)}
        <ListRow icon="trash-can-outline" iconColor="error" title="Delete" onPress={() => setPage('delete')} />
      </Card>
    </Sheet>
  );
}
