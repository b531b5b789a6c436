import type { ReactElement } from 'react';
import { setGradientEnabled, setShadowEnabled } from '../../../engine/editing/fields/fieldEffects';
import { labelIconBinding } from '../../../engine/editing/fields/fieldIconModes';
import { getApplicableProperties, getPropertyValue } from '../../../engine/template/layerProperties';
import { isContainerLayer } from '../../../engine/template/layerTree';
import type { PropertyDefinition, PropertySection } from '../../../engine/template/propertyDefinition';
import { useDraftCommands } from '../../../hooks/editor/useDraftCommands';
import { useDraftLayer } from '../../../hooks/editor/useEditorState';
import { ChoiceControl } from '../fields/ChoiceControl';
import { ToggleControl } from '../fields/ToggleControl';
import { useFieldEnvironment } from '../fields/useFieldEnvironment';
import { ContainerControls } from './ContainerControls';
import { ContainerFormulas } from './ContainerFormulas';
import { PropertyField } from './PropertyField';

const FILL_OPTIONS = [
  { value: 'solid', label: 'Solid' },
  { value: 'gradient', label: 'Gradient' },
];

interface SectionFieldsProps {
  layerId: string;
  section: PropertySection;
}

function isFillProperty(property: PropertyDefinition): boolean {
  return property.path === 'color' || property.owner === 'gradient';
}

/** The fields of one tab, in the order of their declarations. */
export function SectionFields({ layerId, section }: SectionFieldsProps): ReactElement | null {
  const layer = useDraftLayer(layerId);
  const environment = useFieldEnvironment(layerId);
  const { updateLayer } = useDraftCommands();
  if (!layer) return null;

  const properties = getApplicableProperties(layer).filter(property => property.section === section);

  const renderField = (property: PropertyDefinition): ReactElement => (
    <PropertyField
      key={property.path}
      layerId={layerId}
      property={labelIconBinding(layer, property)}
      value={getPropertyValue(layer, property)}
      environment={environment}
    />
  );

  if (section === 'style' && 'gradient' in layer) {
    return (
      <>
        <ChoiceControl
          label="Fill"
          options={FILL_OPTIONS}
          value={layer.gradient ? 'gradient' : 'solid'}
          onChange={fill => updateLayer(layerId, () => setGradientEnabled(layer, fill === 'gradient'))}
        />
        {properties.filter(isFillProperty).map(renderField)}
        {properties.filter(property => !isFillProperty(property) && property.owner !== 'shadow').map(renderField)}
        <ToggleControl
          label="Shadow"
          value={layer.shadow !== null}
          onChange={isEnabled => updateLayer(layerId, () => setShadowEnabled(layer, isEnabled))}
        />
        {properties.filter(property => property.owner === 'shadow').map(renderField)}
      </>
    );
  }

  if (section === 'content' && isContainerLayer(layer)) {
    return (
      <>
        <ContainerControls layer={layer} environment={environment} />
        {properties.map(renderField)}
        <ContainerFormulas layer={layer} environment={environment} />
      </>
    );
  }

  return <>{properties.map(renderField)}</>;
}
