import { memo, useState } from 'react';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { formatVariableReference } from '../../../engine/editing/fields/fieldValues';
import { updateVariable, type VariableOwnerId } from '../../../engine/editing/variables/variableLists';
import { createPreviewContext } from '../../../engine/expression/evaluationContext';
import type { VariableScope } from '../../../engine/expression/scope';
import type { EvaluationContext } from '../../../engine/expression/types';
import { useDraftCommands } from '../../../hooks/editor/useDraftCommands';
import type { TemplateVariable } from '../../../types/templateVariable';
import { ExpressionField } from '../fields/ExpressionField';
import { VariableControl } from './VariableControl';
import { VariableMenu } from './VariableMenu';

interface VariableFieldProps {
  ownerId: VariableOwnerId;
  /** The scope that declares the variable. */
  scope: VariableScope;
  /** Supplies the snapshot and the size. */
  context: EvaluationContext;
  /** Whether to show the variable's name and its menu. */
  isEditable: boolean;
}

export const VariableField = memo(function VariableField({ ownerId, scope, context, isEditable }: VariableFieldProps) {
  const { updateTemplate, endUndoStep } = useDraftCommands();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { variable, parent } = scope;
  const reference = formatVariableReference(variable.name);
  const label = variable.type === 'formula' ? reference : variable.label;

  const controlProps = {
    label,
    onChange: (value: TemplateVariable['value']) =>
      updateTemplate(
        template => updateVariable(template, ownerId, variable.name, { value }),
        `${ownerId}:${reference}`,
      ),
    onChangeEnd: endUndoStep,
    accessory: isEditable && (
      <IconButton
        icon="dots-vertical"
        label={`Options for ${label}`}
        size={22}
        color="textSecondary"
        onPress={() => setIsMenuOpen(true)}
      />
    ),
  };

  return (
    <>
      {variable.type === 'formula' ? (
        <ExpressionField
          {...controlProps}
          value={String(variable.value)}
          role="value"
          placeholder="$ 1 + 2 $"
          environment={{ scope: parent, context: createPreviewContext(context.snapshot, context.widgetSize, parent) }}
        />
      ) : (
        <VariableControl
          {...controlProps}
          variable={variable}
          badge={
            isEditable && (
              <AppText variant="smallCode" color="textHint" numberOfLines={1}>
                {reference}
              </AppText>
            )
          }
        />
      )}
      {isMenuOpen && (
        <VariableMenu title={label} ownerId={ownerId} variable={variable} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
});
