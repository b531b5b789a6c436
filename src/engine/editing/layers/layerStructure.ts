import type { ContainerLayer, Layer, LayerKind } from '../../../types/layer';
import type { Template } from '../../../types/template';
import { clamp } from '../../../utils/clamp';
import { findLayer, findLayerPath, flattenLayers, isContainerLayer, mapLayers } from '../../template/layerTree';

export interface LayerPosition {
  /** Null for the template's top level. */
  readonly parentId: string | null;
  /** Among the siblings, in drawing order. */
  readonly index: number;
}

export interface LayerEdit {
  readonly template: Template;
  /** The layer to select afterwards. Omitted if the selection is unaffected. */
  readonly selectedLayerId?: string | null;
}

export function findParent(template: Template, layerId: string): ContainerLayer | null {
  const parent = findLayerPath(template.layers, layerId).at(-2);
  return parent && isContainerLayer(parent) ? parent : null;
}

export function getChildren(template: Template, parentId: string | null): readonly Layer[] {
  if (parentId === null) return template.layers;
  const parent = findLayer(template.layers, parentId);
  return parent && isContainerLayer(parent) ? parent.props.children : [];
}

export function getLayerPosition(template: Template, layerId: string): LayerPosition {
  const parentId = findParent(template, layerId)?.id ?? null;
  return { parentId, index: getChildren(template, parentId).findIndex(layer => layer.id === layerId) };
}

/** The position in front of every child of `parentId`. */
export function getFrontPosition(template: Template, parentId: string | null): LayerPosition {
  return { parentId, index: getChildren(template, parentId).length };
}

/** Returns `template` itself if `getNextLayer` returns its argument. */
export function updateLayer(template: Template, layerId: string, getNextLayer: (layer: Layer) => Layer): Template {
  const layers = mapLayers(template.layers, layer => (layer.id === layerId ? getNextLayer(layer) : layer));
  return layers === template.layers ? template : { ...template, layers };
}

export function setChildren<Type extends ContainerLayer>(container: Type, children: readonly Layer[]): Type {
  return { ...container, props: { ...container.props, children: renumberLayers(children) } };
}

function renumberLayers(layers: readonly Layer[]): Layer[] {
  return layers.map((layer, order) => (layer.order === order ? layer : { ...layer, order }));
}

/** Replaces `deleteCount` layers at `position` with `insertedLayers`. */
export function spliceLayers(
  template: Template,
  { parentId, index }: LayerPosition,
  deleteCount: number,
  insertedLayers: readonly Layer[],
): Template {
  const children = [...getChildren(template, parentId)];
  children.splice(index, deleteCount, ...insertedLayers);
  if (parentId === null) return { ...template, layers: renumberLayers(children) };
  return updateLayer(template, parentId, parent => (isContainerLayer(parent) ? setChildren(parent, children) : parent));
}

/** Returns a function that yields ids (`text1`, `text2`) which neither `template` nor an earlier call uses. */
export function createIdAllocator(template: Template): (kind: LayerKind) => string {
  const usedIds = new Set(flattenLayers(template.layers).map(layer => layer.id));
  const lastSuffixes = new Map<LayerKind, number>();
  return kind => {
    let suffix = (lastSuffixes.get(kind) ?? 0) + 1;
    while (usedIds.has(`${kind}${suffix}`)) suffix += 1;
    lastSuffixes.set(kind, suffix);
    return `${kind}${suffix}`;
  };
}

/** Inserts `layer` and its descendants under new ids, and selects it. */
export function insertLayer(template: Template, layer: Layer, position: LayerPosition): LayerEdit {
  const allocateId = createIdAllocator(template);
  const copies = mapLayers([layer], original => ({ ...original, id: allocateId(original.kind) }));
  return { template: spliceLayers(template, position, 0, copies), selectedLayerId: copies[0]?.id };
}

export function deleteLayer(template: Template, layerId: string): Template {
  const position = getLayerPosition(template, layerId);
  return position.index < 0 ? template : spliceLayers(template, position, 1, []);
}

/** `index` is clamped to the siblings' range. */
export function reorderLayer(template: Template, layerId: string, index: number): Template {
  const position = getLayerPosition(template, layerId);
  const siblings = getChildren(template, position.parentId);
  const layer = siblings[position.index];
  const clampedIndex = clamp(index, 0, siblings.length - 1);
  if (!layer || clampedIndex === position.index) return template;
  return spliceLayers(deleteLayer(template, layerId), { ...position, index: clampedIndex }, 0, [layer]);
}
