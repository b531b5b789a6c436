import type { Layer } from '../../types/layer';
import type { Template } from '../../types/template';
import type { TemplateVariable } from '../../types/templateVariable';
import { getPropertyValue, LAYER_PROPERTIES, setPropertyValue } from './layerProperties';
import { isContainerLayer, mapLayers } from './layerTree';
import { isFieldProperty, type PropertyDefinition } from './propertyDefinition';

export interface FieldSite {
  /** Null for a variable of the template. */
  readonly layer: Layer | null;
  /** Null for a formula variable. */
  readonly property: PropertyDefinition | null;
  /** Null for a property. */
  readonly variable: TemplateVariable | null;
}

type SourceTransform = (source: string, site: FieldSite) => string;

function mapVariableSources(
  variables: readonly TemplateVariable[],
  layer: Layer | null,
  transformSource: SourceTransform,
): readonly TemplateVariable[] {
  const result = variables.map(variable => {
    if (variable.type !== 'formula' || typeof variable.value !== 'string') {
      return variable;
    }
    const value = transformSource(variable.value, { layer, property: null, variable });
    return value === variable.value ? variable : { ...variable, value };
  });
  return result.every((variable, index) => variable === variables[index]) ? variables : result;
}

function mapLayerSources(layer: Layer, transformSource: SourceTransform): Layer {
  let result = layer;
  for (const property of LAYER_PROPERTIES[layer.kind]) {
    const source = getPropertyValue(layer, property);
    if (typeof source === 'string' && isFieldProperty(property)) {
      const nextSource = transformSource(source, { layer, property, variable: null });
      result = nextSource === source ? result : setPropertyValue(result, property, nextSource);
    }
  }
  if (!isContainerLayer(result)) {
    return result;
  }
  const variables = mapVariableSources(result.variables, layer, transformSource);
  return variables === result.variables ? result : { ...result, variables };
}

/** Transforms the source of every field and formula variable. Whatever is unchanged keeps its identity. */
export function mapFieldSources(template: Template, transformSource: SourceTransform): Template {
  const variables = mapVariableSources(template.variables, null, transformSource);
  const layers = mapLayers(template.layers, layer => mapLayerSources(layer, transformSource));
  return variables === template.variables && layers === template.layers ? template : { ...template, variables, layers };
}

export function visitFieldSources(template: Template, visitSource: (source: string, site: FieldSite) => void): void {
  mapFieldSources(template, (source, site) => {
    visitSource(source, site);
    return source;
  });
}
