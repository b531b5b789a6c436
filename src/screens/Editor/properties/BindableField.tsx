import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import {
  convertToFixedValue,
  evaluateToLiteral,
  findLinkedVariable,
  getLiteralValue,
  hasDirectControl,
} from '../../../engine/editing/fields/fieldValues';
import { findLayer } from '../../../engine/template/layerTree';
import type { PropertyDefinition, PropertyValue } from '../../../engine/template/propertyDefinition';
import { useDraftCommands } from '../../../hooks/editor/useDraftCommands';
import { useEditorSelector } from '../../../hooks/editor/useEditorState';
import type { ResultRole } from '../fields/describeResult';
import { ExpressionField } from '../fields/ExpressionField';
import { DirectControl } from './DirectControl';
import type { PropertyFieldProps } from './PropertyField';
import { ValueSourceSheet } from './ValueSourceSheet';

function getResultRole(property: PropertyDefinition): ResultRole {
  switch (property.type) {
    case 'number':
    case 'color':
      return property.type;
    case 'boolean':
      return 'toggle';
    case 'condition':
      return 'visibility';
    default:
      return property.path === 'props.text' ? 'text' : 'value';
  }
}

/** A property whose value is fixed, a formula, or linked to a template variable. */
export function BindableField({ layerId, property, value, environment }: PropertyFieldProps): ReactElement {
  const { setLayerProperty, setVariableValue, endUndoStep } = useDraftCommands();
  const canBeFixed = useEditorSelector(({ draft }) =>
    hasDirectControl(findLayer(draft.template.layers, layerId), property),
  );
  // Keeps the expression field in place while its source happens to be a plain value or a single variable.
  const [isEditingFormula, setIsEditingFormula] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const { label, path } = property;
  const mergeKey = `${layerId}:${path}`;
  // A live icon's binding has no control that could edit a variable.
  const canEditVariable = canBeFixed || property.type !== 'text' || property.picker === undefined;
  const variable = isEditingFormula || !canEditVariable ? null : findLinkedVariable(property, value, environment.scope);
  const literal = isEditingFormula || !canBeFixed ? null : getLiteralValue(property, value);
  const isFormula = variable === null && literal === null;

  const handleSourceChange = (source: string): void => {
    setIsEditingFormula(true);
    setLayerProperty(layerId, path, source, mergeKey);
  };

  const handleLiteralChange = (nextLiteral: PropertyValue): void => {
    if (variable) setVariableValue(variable.name, nextLiteral, mergeKey);
    else setLayerProperty(layerId, path, convertToFixedValue(property, nextLiteral), mergeKey);
  };

  const controlProps = {
    label,
    onChangeEnd: endUndoStep,
    badge: variable && (
      <View style={styles.badge}>
        <Chip icon="link-variant" iconColor="accent" label={variable.label} onPress={() => setIsMenuOpen(true)} />
      </View>
    ),
    accessory: (
      <IconButton
        icon={canBeFixed ? 'function-variant' : 'link-variant'}
        label={`${label}: value, formula or variable`}
        size={20}
        color={isFormula && canBeFixed ? 'accent' : 'textHint'}
        onPress={() => setIsMenuOpen(true)}
      />
    ),
  };

  return (
    <>
      {isFormula ? (
        <ExpressionField
          {...controlProps}
          value={String(value)}
          role={getResultRole(property)}
          environment={environment}
          placeholder={property.type === 'condition' ? 'Always' : undefined}
          onChange={handleSourceChange}
        />
      ) : (
        <DirectControl
          {...controlProps}
          layerId={layerId}
          property={property}
          value={literal ?? evaluateToLiteral(property, value, environment)}
          environment={environment}
          onChange={handleLiteralChange}
        />
      )}
      {isMenuOpen && (
        <ValueSourceSheet
          layerId={layerId}
          property={property}
          value={value}
          environment={environment}
          source={variable ?? (isFormula ? 'formula' : 'fixed')}
          canBeFixed={canBeFixed}
          onSelect={setIsEditingFormula}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The chip's touch target overlaps the gaps around the label line.
  badge: { maxWidth: '60%', marginVertical: -8 },
});
