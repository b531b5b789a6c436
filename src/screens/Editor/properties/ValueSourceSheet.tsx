import { useState, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import {
  convertToFixedValue,
  describeLiteral,
  evaluateToLiteral,
  formatVariableReference,
  getLinkableType,
} from '../../../engine/editing/fields/fieldValues';
import { linkNewVariable } from '../../../engine/editing/variables/variableLinks';
import { parseColor } from '../../../engine/expression/colors';
import type { PropertyValue } from '../../../engine/template/propertyDefinition';
import { useDraftCommands } from '../../../hooks/editor/useDraftCommands';
import { useDraftVariables } from '../../../hooks/editor/useEditorState';
import type { TemplateVariable } from '../../../types/templateVariable';
import { VariableFormSheet } from '../customise/VariableFormSheet';
import { ColorSwatch } from '../fields/ColorSwatch';
import type { PropertyFieldProps } from './PropertyField';

interface ValueSourceSheetProps extends PropertyFieldProps {
  source: 'fixed' | 'formula' | TemplateVariable;
  /** False for a property that has only the expression field. */
  canBeFixed: boolean;
  onSelect: (isFormula: boolean) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** Switches a property between a fixed value, a formula and a variable. Each row says what it replaces. */
export function ValueSourceSheet(props: ValueSourceSheetProps): ReactElement {
  const { layerId, property, value, environment, source, canBeFixed, onSelect, onClose } = props;
  const { setLayerProperty, updateTemplate } = useDraftCommands();
  const [isAddingVariable, setIsAddingVariable] = useState(false);
  const type = getLinkableType(property);
  const variables = useDraftVariables().filter(variable => variable.type === type);
  const literal = evaluateToLiteral(property, value, environment);
  const literalText = describeLiteral(type, literal);
  const isLinked = typeof source === 'object';
  const hasFormula = source === 'formula' && value !== convertToFixedValue(property, literal);

  const select = (isFormula: boolean): void => {
    onSelect(isFormula);
    onClose();
  };

  const selectValue = (nextValue: PropertyValue): void => {
    setLayerProperty(layerId, property.path, nextValue);
    select(false);
  };

  const handleAddVariable = (variable: TemplateVariable): void => {
    updateTemplate(template => linkNewVariable(template, layerId, property, variable));
    onSelect(false);
  };

  if (isAddingVariable) {
    const range = property.type === 'number' && { min: property.range.min, max: property.range.max };
    return (
      <VariableFormSheet
        mode="link"
        ownerId={null}
        initialVariable={{ name: '', label: property.label, type, value: literal, ...range }}
        onSubmit={handleAddVariable}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={property.label} onClose={onClose}>
      {(canBeFixed || isLinked) && (
        <Card>
          <ListRow
            icon={isLinked ? 'link-variant-off' : 'tune-variant'}
            title={isLinked ? 'Unlink' : 'Fixed value'}
            subtitle={
              isLinked
                ? `Stays ${literalText}, whatever ${source.label} becomes`
                : hasFormula
                  ? `Replaces the formula with ${literalText}`
                  : 'Set it by hand'
            }
            isSelected={source === 'fixed'}
            onPress={() => (source === 'fixed' ? onClose() : selectValue(convertToFixedValue(property, literal)))}
          />
          <ListRow
            icon="function-variant"
            title="Formula"
            subtitle="Follow the time, battery and more"
            isSelected={source === 'formula'}
            onPress={() => select(true)}
          />
        </Card>
      )}
      <Section
        title="Link to a variable"
        footer={`Layers can share a variable. It appears in Customise.${hasFormula ? ' Linking replaces the formula.' : ''}`}
      >
        <Card>
          {variables.map(variable => (
            <ListRow
              key={variable.name}
              icon="link-variant"
              leading={
                type === 'color' ? (
                  <ColorSwatch color={parseColor(String(variable.value)) ?? String(literal)} size={36} />
                ) : undefined
              }
              title={variable.label}
              subtitle={describeLiteral(type, variable.value)}
              isSelected={variable === source}
              onPress={() => selectValue(formatVariableReference(variable.name))}
            />
          ))}
          <ListRow
            icon="plus"
            iconColor="accent"
            title="New variable"
            subtitle={`Starts as ${literalText}`}
            onPress={() => setIsAddingVariable(true)}
          />
        </Card>
      </Section>
    </Sheet>
  );
}
