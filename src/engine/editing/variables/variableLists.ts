import { DEFAULT_FONT_ID } from '../../../constants/defaultAssets';
import type { Template } from '../../../types/template';
import type { TemplateVariable, TemplateVariableType } from '../../../types/templateVariable';
import { isDeepEqual } from '../../../utils/isDeepEqual';
import { findLayer, findLayerPath, flattenLayers, isContainerLayer } from '../../template/layerTree';
import { updateLayer } from '../layers/layerStructure';
import { NEW_LAYER_ACCENT_COLOR } from '../layers/newLayers';

/** The id of the group or series that declares a variable, or null for the template. */
export type VariableOwnerId = string | null;

export const DEFAULT_NUMBER_RANGE = { min: 0, max: 100 } as const;

const DEFAULT_VALUES: Readonly<Record<TemplateVariableType, TemplateVariable['value']>> = {
  color: NEW_LAYER_ACCENT_COLOR,
  number: 0,
  text: '',
  font: DEFAULT_FONT_ID,
  boolean: true,
  date: '',
  location: '',
  formula: '',
};

export function createEmptyVariable(type: TemplateVariableType): TemplateVariable {
  return { name: '', label: '', type, value: DEFAULT_VALUES[type] };
}

/** Variable names ignore letter case. */
export function hasName(variable: TemplateVariable, name: string): boolean {
  return variable.name.toLowerCase() === name.toLowerCase();
}

export function getVariables(template: Template, ownerId: VariableOwnerId): readonly TemplateVariable[] {
  if (ownerId === null) return template.variables;
  const owner = findLayer(template.layers, ownerId);
  return owner && isContainerLayer(owner) ? owner.variables : [];
}

export function setVariables(
  template: Template,
  ownerId: VariableOwnerId,
  variables: readonly TemplateVariable[],
): Template {
  return ownerId === null
    ? { ...template, variables }
    : updateLayer(template, ownerId, layer => (isContainerLayer(layer) ? { ...layer, variables } : layer));
}

/** Returns the variables that a new variable of `ownerId` would collide with, shadow or be shadowed by. */
export function listOverlappingVariables(template: Template, ownerId: VariableOwnerId): TemplateVariable[] {
  const path = ownerId === null ? [] : findLayerPath(template.layers, ownerId);
  const subtree = flattenLayers(ownerId === null ? template.layers : path.slice(-1));
  const containers = [...path.slice(0, -1), ...subtree].filter(isContainerLayer);
  return [...template.variables, ...containers.flatMap(container => container.variables)];
}

/** A literal goes before the first formula, because a formula reads only the variables that precede it. */
export function addVariable(template: Template, ownerId: VariableOwnerId, variable: TemplateVariable): Template {
  const variables = getVariables(template, ownerId);
  const formulaIndex = variables.findIndex(({ type }) => type === 'formula');
  const index = variable.type === 'formula' || formulaIndex === -1 ? variables.length : formulaIndex;
  return setVariables(template, ownerId, [...variables.slice(0, index), variable, ...variables.slice(index)]);
}

/** Does not rewrite references; use `renameVariable` to change the name. */
export function updateVariable(
  template: Template,
  ownerId: VariableOwnerId,
  name: string,
  changes: Partial<TemplateVariable>,
): Template {
  const variables = getVariables(template, ownerId);
  const nextVariables = variables.map(variable => (variable.name === name ? { ...variable, ...changes } : variable));
  return isDeepEqual(variables, nextVariables) ? template : setVariables(template, ownerId, nextVariables);
}

/** Swaps the variables at `index` and `index + 1`. */
export function swapVariables(template: Template, ownerId: VariableOwnerId, index: number): Template {
  const variables = [...getVariables(template, ownerId)];
  variables.splice(index + 1, 0, ...variables.splice(index, 1));
  return setVariables(template, ownerId, variables);
}
