import type { Template } from '../../../types/template';
import type { TemplateVariable } from '../../../types/templateVariable';
import { setPropertyValue } from '../../template/layerProperties';
import type { PropertyDefinition } from '../../template/propertyDefinition';
import { formatVariableReference } from '../fields/fieldValues';
import { updateLayer } from '../layers/layerStructure';
import { addVariable } from './variableLists';

/** Adds `variable` to the template and makes the layer's property a reference to it. */
export function linkNewVariable(
  template: Template,
  layerId: string,
  property: PropertyDefinition,
  variable: TemplateVariable,
): Template {
  return updateLayer(addVariable(template, null, variable), layerId, layer =>
    setPropertyValue(layer, property, formatVariableReference(variable.name)),
  );
}
