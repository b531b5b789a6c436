import { memo } from 'react';
import { changeIconMode } from '../../../engine/editing/fields/fieldIconModes';
import type { FieldEnvironment } from '../../../engine/template/fieldEnvironment';
import { setPropertyValue } from '../../../engine/template/layerProperties';
import type { PropertyDefinition, PropertyValue } from '../../../engine/template/propertyDefinition';
import { useDraftCommands } from '../../../hooks/editor/useDraftCommands';
import { useLayerCommands } from '../../../hooks/editor/useLayerCommands';
import type { Anchor, IconMode } from '../../../types/layer';
import { AnchorGrid } from '../fields/AnchorGrid';
import { ChoiceControl } from '../fields/ChoiceControl';
import { BindableField } from './BindableField';
import { IndexNameField } from './IndexNameField';

export interface PropertyFieldProps {
  layerId: string;
  property: PropertyDefinition;
  value: PropertyValue;
  environment: FieldEnvironment;
}

/** Memoised, so that a keystroke or a drag renders only the field that it changes. */
export const PropertyField = memo(function PropertyField(props: PropertyFieldProps) {
  const { layerId, property } = props;
  const { updateLayer } = useDraftCommands();
  const { changeAnchor } = useLayerCommands();
  const { label, path } = property;
  const value = String(props.value);

  if (property.type === 'identifier') return <IndexNameField label={label} seriesId={layerId} />;
  if (property.type !== 'enum') return <BindableField {...props} />;

  if (path === 'anchor') {
    return (
      <AnchorGrid
        label={label}
        options={property.options}
        value={value}
        onChange={anchor => changeAnchor(layerId, anchor as Anchor)}
      />
    );
  }

  const handleChange = (option: string): void =>
    updateLayer(layerId, layer =>
      layer.kind === 'icon' && path === 'props.mode'
        ? changeIconMode(layer, option as IconMode)
        : setPropertyValue(layer, property, option),
    );
  return <ChoiceControl label={label} options={property.options} value={value} onChange={handleChange} />;
});
