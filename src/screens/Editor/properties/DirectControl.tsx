import type { ReactElement } from 'react';
import { evaluateToLiteral, getFieldLengthError } from '../../../engine/editing/fields/fieldValues';
import type { FieldEnvironment } from '../../../engine/template/fieldEnvironment';
import { findProperty, getPropertyValue } from '../../../engine/template/layerProperties';
import { findLayer } from '../../../engine/template/layerTree';
import type { PropertyDefinition, PropertyValue } from '../../../engine/template/propertyDefinition';
import { useEditorSelector } from '../../../hooks/editor/useEditorState';
import type { IconMode } from '../../../types/layer';
import { BitmapField } from '../fields/BitmapField';
import { ColorControl } from '../fields/ColorControl';
import type { ControlProps } from '../fields/controlProps';
import { FontField } from '../fields/FontField';
import { FontWeightField } from '../fields/FontWeightField';
import { IconSetField } from '../fields/IconSetField';
import { NumberControl } from '../fields/NumberControl';
import { StaticIconField } from '../fields/StaticIconField';
import { TextControl } from '../fields/TextControl';
import { ToggleControl } from '../fields/ToggleControl';

/** The property that decides the options of another, by the path of that other. */
const PARENT_PATHS: Readonly<Record<string, string>> = {
  'props.weight': 'props.font',
  'props.set': 'props.mode',
  'props.binding': 'props.set',
};

interface DirectControlProps extends ControlProps<PropertyValue> {
  layerId: string;
  property: PropertyDefinition;
  environment: FieldEnvironment;
}

/** The control that sets a property without a formula. `value` is a literal of the property's type. */
export function DirectControl({
  layerId,
  property,
  environment,
  value,
  ...controlProps
}: DirectControlProps): ReactElement {
  const parentValue = useEditorSelector(({ draft }) => {
    const layer = findLayer(draft.template.layers, layerId);
    const parent = layer && findProperty(layer.kind, PARENT_PATHS[property.path] ?? '');
    return parent ? String(evaluateToLiteral(parent, getPropertyValue(layer, parent), environment)) : '';
  });

  if (property.path === 'props.weight')
    return <FontWeightField {...controlProps} value={Number(value)} fontId={parentValue} />;
  if (property.type === 'number') return <NumberControl {...controlProps} value={Number(value)} format={property} />;
  if (property.type === 'color')
    return <ColorControl {...controlProps} value={String(value)} firstSwatches="template" />;
  if (property.type !== 'text') return <ToggleControl {...controlProps} value={Boolean(value)} />;

  const textProps = { ...controlProps, value: String(value) };
  switch (property.picker) {
    case 'font':
      return <FontField {...textProps} />;
    case 'bitmap':
      return <BitmapField {...textProps} />;
    case 'iconSet':
      return <IconSetField {...textProps} mode={parentValue as IconMode} />;
    case 'iconBinding':
      return <StaticIconField {...textProps} iconSetId={parentValue} />;
    case undefined:
      return <TextControl {...textProps} getError={getFieldLengthError} />;
  }
}
