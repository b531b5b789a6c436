import type { LayerClipboard } from '../../../types/draft';
import type { Layer } from '../../../types/layer';
import type { Template } from '../../../types/template';
import type { TemplateVariable } from '../../../types/templateVariable';
import { findLayer, findLayerPath, isContainerLayer } from '../../template/layerTree';
import { RefusedEditError } from '../refusedEditError';
import { addVariable, hasName } from '../variables/variableLists';
import { createVariableName } from '../variables/variableNames';
import { isVariableUsed, listComputedUsages, renameVariable } from '../variables/variableReferences';
import { getLayerPosition, insertLayer, type LayerEdit, type LayerPosition } from './layerStructure';

/** The variables that a child of `parentId` can read, in evaluation order. */
function listVisibleVariables(template: Template, parentId: string | null): TemplateVariable[] {
  const ancestors = parentId === null ? [] : findLayerPath(template.layers, parentId).filter(isContainerLayer);
  return [...template.variables, ...ancestors.flatMap(ancestor => ancestor.variables)];
}

/** Returns null if `layerId` is unknown. */
export function copyLayer(template: Template, layerId: string): LayerClipboard | null {
  const layer = findLayer(template.layers, layerId);
  if (!layer) return null;
  let variables = listVisibleVariables(template, getLayerPosition(template, layerId).parentId);
  // A formula reads only earlier variables, so one pass from the end removes every unused chain.
  for (const variable of [...variables].reverse()) {
    if (!isVariableUsed({ ...template, variables, layers: [layer] }, null, variable)) {
      variables = variables.filter(other => other !== variable);
    }
  }
  return { layer, variables };
}

/** A literal of the same name and type is shared, so a pasted layer takes on the destination's accent colour. */
function canShareVariable(existing: TemplateVariable, copied: TemplateVariable): boolean {
  return existing.type === copied.type && (copied.type !== 'formula' || existing.value === copied.value);
}

/**
 * Declares the clipboard's variables that a child of `parentId` could not read yet. One whose name is taken is
 * renamed, in the returned layer too; if a computed reference selects it, `RefusedEditError` is thrown instead.
 */
export function declareClipboardVariables(
  template: Template,
  clipboard: LayerClipboard,
  parentId: string | null,
): { readonly template: Template; readonly layer: Layer } {
  let destination = template;
  let source: Template = { ...template, variables: clipboard.variables, layers: [clipboard.layer] };
  for (const index of clipboard.variables.keys()) {
    const variable = source.variables[index];
    if (!variable) continue;
    const visibleVariables = listVisibleVariables(destination, parentId);
    const existing = visibleVariables.filter(candidate => hasName(candidate, variable.name)).pop();
    if (existing && canShareVariable(existing, variable)) continue;
    if (existing && listComputedUsages(source, null, variable).length > 0) {
      throw new RefusedEditError(`There is already a different variable called ${existing.name}. Rename it first.`);
    }

    const name = existing
      ? createVariableName(variable.name, [...visibleVariables, ...source.variables])
      : variable.name;
    if (existing) source = renameVariable(source, null, variable, name);
    // A formula may read a series index, so it is declared as deep as possible.
    destination = addVariable(destination, variable.type === 'formula' ? parentId : null, { ...variable, name });
  }
  return { template: destination, layer: source.layers[0] ?? clipboard.layer };
}

export function pasteLayer(template: Template, clipboard: LayerClipboard, position: LayerPosition): LayerEdit {
  const declared = declareClipboardVariables(template, clipboard, position.parentId);
  return insertLayer(declared.template, declared.layer, position);
}
