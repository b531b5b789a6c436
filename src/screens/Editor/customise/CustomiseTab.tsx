import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { createRootScope } from '../../../engine/expression/scope';
import { declareVariables } from '../../../engine/template/layerScopes';
import { useDraftVariables } from '../../../hooks/editor/useEditorState';
import { FieldScrollView } from '../fields/FieldScrollView';
import { useFieldEnvironment } from '../fields/useFieldEnvironment';
import { AddVariableButton } from './AddVariableButton';
import { VariableField } from './VariableField';

/** The template's variables as simple controls. Formulas and names stay hidden until the user edits the variables. */
export function CustomiseTab(): ReactElement {
  const variables = useDraftVariables();
  const { context } = useFieldEnvironment(null);
  const [isEditing, setIsEditing] = useState(false);
  const { variableScopes } = declareVariables(createRootScope(), variables);
  const visibleScopes = variableScopes.filter(({ variable }) => isEditing || variable.type !== 'formula');
  const hasVariables = variables.length > 0;
  const addButton = <AddVariableButton ownerId={null} onAdded={() => setIsEditing(true)} />;

  return (
    <FieldScrollView>
      {visibleScopes.length === 0 && (
        <EmptyState
          icon="tune-variant"
          title="Nothing to customise yet"
          message="Add a colour, font or date here, then link layers to it to change them all at once."
        >
          {addButton}
        </EmptyState>
      )}
      {visibleScopes.map(scope => (
        <VariableField
          key={scope.variable.name}
          ownerId={null}
          scope={scope}
          context={context}
          isEditable={isEditing}
        />
      ))}
      {isEditing && visibleScopes.length > 0 && addButton}
      {hasVariables && isEditing && <Button label="Done" onPress={() => setIsEditing(false)} />}
      {hasVariables && !isEditing && (
        <Button label="Edit variables" variant="neutral" icon="pencil-outline" onPress={() => setIsEditing(true)} />
      )}
    </FieldScrollView>
  );
}
