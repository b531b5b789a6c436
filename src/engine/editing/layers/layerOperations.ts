import type { GroupLayer, Layer, NumberField } from '../../../types/layer';
import type { Template } from '../../../types/template';
import { roundDecimal } from '../../expression/numberFormats';
import { createLayer } from '../../template/createLayer';
import { findLayer, findLayerPath, flattenLayers, isContainerLayer } from '../../template/layerTree';
import { applyFactor, getFormula, getLiteralNumber } from '../fields/trailingOffset';
import { copyLayer, declareClipboardVariables } from './layerClipboard';
import { isInFlow, offsetLayer, restructureInPlace, type BuildScene } from './layerPlacement';
import {
  createIdAllocator,
  deleteLayer,
  getLayerPosition,
  insertLayer,
  reorderLayer,
  spliceLayers,
  setChildren,
  type LayerEdit,
  type LayerPosition,
} from './layerStructure';

/** Keeps a duplicate from hiding its original. */
const DUPLICATE_OFFSET = { x: 10, y: 10 };

export function duplicateLayer(template: Template, layerId: string): LayerEdit {
  const layer = findLayer(template.layers, layerId);
  if (!layer) return { template };
  const { parentId, index } = getLayerPosition(template, layerId);
  const copy = isInFlow(template, layerId) ? layer : offsetLayer(layer, DUPLICATE_OFFSET);
  return insertLayer(template, { ...copy, name: layer.name && `${layer.name} copy` }, { parentId, index: index + 1 });
}

/** Wraps the layer in a group that fits it and takes over its position. */
export function groupLayer(template: Template, layerId: string): LayerEdit {
  const layer = findLayer(template.layers, layerId);
  if (!layer) return { template };
  const { anchor, x, y } = layer;
  const emptyGroup = createLayer('group', createIdAllocator(template)('group'), { anchor, x, y });
  const group = setChildren(emptyGroup, [{ ...layer, x: 0, y: 0 }]);
  return {
    template: spliceLayers(template, getLayerPosition(template, layerId), 1, [group]),
    selectedLayerId: group.id,
  };
}

/** The groups and series that the layer can enter: all but its parent, itself and its descendants. */
export function listDestinations(template: Template, layerId: string): Layer[] {
  const [layer, parent] = findLayerPath(template.layers, layerId).reverse();
  const excludedLayers = new Set([parent, ...flattenLayers(layer ? [layer] : [])]);
  return flattenLayers(template.layers).filter(other => isContainerLayer(other) && !excludedLayers.has(other));
}

/** Takes along the variables that the layer would no longer see. */
function transferLayer(template: Template, layerId: string, position: LayerPosition): Template {
  const clipboard = copyLayer(template, layerId);
  if (!clipboard) return template;
  const declared = declareClipboardVariables(deleteLayer(template, layerId), clipboard, position.parentId);
  return spliceLayers(declared.template, position, 0, [declared.layer]);
}

/**
 * Moves the layer in the tree and keeps it where it is on the canvas, unless its new parent is a row or column.
 * `position.index` is its index after the move.
 */
export function moveLayer(
  template: Template,
  layerId: string,
  position: LayerPosition,
  buildScene: BuildScene,
): Template {
  const { parentId } = position;
  if (parentId === getLayerPosition(template, layerId).parentId) return reorderLayer(template, layerId, position.index);
  if (parentId !== null && !listDestinations(template, layerId).some(({ id }) => id === parentId)) return template;
  return restructureInPlace(template, [layerId], changed => transferLayer(changed, layerId, position), buildScene);
}

/** Moves the layer to just in front of its parent. */
export function moveOutOfParent(template: Template, layerId: string, buildScene: BuildScene): Template {
  const { parentId } = getLayerPosition(template, layerId);
  if (parentId === null) return template;
  const parentPosition = getLayerPosition(template, parentId);
  return moveLayer(template, layerId, { ...parentPosition, index: parentPosition.index + 1 }, buildScene);
}

function multiplyFields(first: NumberField, second: NumberField): NumberField {
  const [firstLiteral = null, secondLiteral = null] = [first, second].map(getLiteralNumber);
  if (firstLiteral !== null && secondLiteral !== null) return roundDecimal(firstLiteral * secondLiteral, 2);
  if (firstLiteral !== null) return applyFactor(second, firstLiteral);
  return secondLiteral !== null
    ? applyFactor(first, secondLiteral)
    : `(${getFormula(first)}) * (${getFormula(second)})`;
}

function combineConditions(first: string, second: string): string {
  return first.trim() && second.trim() ? `(${getFormula(first)}) && (${getFormula(second)})` : first.trim() || second;
}

function inheritFromGroup(child: Layer, group: GroupLayer): Layer {
  return {
    ...child,
    opacity: multiplyFields(group.opacity, child.opacity),
    visibleExpr: combineConditions(group.visibleExpr, child.visibleExpr),
    isHidden: group.isHidden || child.isHidden,
    tapAction: child.tapAction ?? group.tapAction,
  };
}

/** Replaces the group with its children, which keep their position, opacity, visibility, action and variables. */
export function ungroupLayer(template: Template, groupId: string, buildScene: BuildScene): LayerEdit {
  const group = findLayer(template.layers, groupId);
  if (group?.kind !== 'group') return { template };
  const position = getLayerPosition(template, groupId);
  const childIds = group.props.children.map(child => child.id);

  const dissolveGroup = (original: Template): Template => {
    // The group's variables are passed as if they came from outside it, so that the parent declares them.
    const content = { layer: { ...group, variables: [] }, variables: group.variables };
    const { template: declared, layer } = declareClipboardVariables(original, content, position.parentId);
    const children = isContainerLayer(layer) ? layer.props.children : [];
    return spliceLayers(
      declared,
      position,
      1,
      children.map(child => inheritFromGroup(child, group)),
    );
  };
  return {
    template: restructureInPlace(template, childIds, dissolveGroup, buildScene),
    selectedLayerId: childIds.at(-1) ?? null,
  };
}
