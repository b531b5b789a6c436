import type { Box, Point } from '../../../types/geometry';
import type { Anchor, Layer } from '../../../types/layer';
import type { Template } from '../../../types/template';
import type { Scene } from '../../layout/scene';
import { findLayer, findLayerPath, isContainerLayer, mapLayers } from '../../template/layerTree';
import {
  CENTER,
  findLayerBox,
  getBoxAngle,
  getBoxPoint,
  getDistance,
  normalizeAngle,
  subtractPoints,
  toBoxVector,
} from '../canvas/boxGeometry';
import { addOffset, getLiteralNumber } from '../fields/trailingOffset';
import { findParent, updateLayer } from './layerStructure';

/** Lays a template out for the snapshot and size that the canvas shows. */
export type BuildScene = (template: Template) => Scene;

/** Offsets are stored to a tenth of a dp. */
const POSITION_TOLERANCE_DP = 0.2;
/** A size of 0 would mean automatic. */
const MIN_FIXED_SIZE_DP = 0.1;

/** `delta` is in the coordinates of the layer's parent. */
export function offsetLayer<Type extends Layer>(layer: Type, delta: Point): Type {
  const x = addOffset(layer.x, delta.x);
  const y = addOffset(layer.y, delta.y);
  return x === layer.x && y === layer.y ? layer : { ...layer, x, y };
}

/** A hidden layer has no box, so `layerIds` and their ancestors are shown for the measurement. */
function measureLayers(template: Template, layerIds: readonly string[], buildScene: BuildScene): Scene {
  const shownIds = new Set(layerIds.flatMap(layerId => findLayerPath(template.layers, layerId)).map(({ id }) => id));
  const layers = mapLayers(template.layers, layer =>
    shownIds.has(layer.id) ? { ...layer, isHidden: false, visibleExpr: '' } : layer,
  );
  return buildScene({ ...template, layers });
}

/** In a row or column the slot decides the position, so only formula offsets are kept. */
function resetOffsets(layer: Layer): Layer {
  const [x = 0, y = 0] = [layer.x, layer.y].map(field => (getLiteralNumber(field) === null ? field : 0));
  return { ...layer, x, y };
}

function restorePlacements(template: Template, layerIds: readonly string[], previous: Scene, current: Scene): Template {
  return layerIds.reduce((result, layerId) => {
    const previousBox = findLayerBox(previous, layerId);
    const box = findLayerBox(current, layerId);
    if (!previousBox || !box) return result;
    const displacement = subtractPoints(getBoxPoint(previousBox, CENTER), getBoxPoint(box, CENTER));
    const angleDelta = normalizeAngle(getBoxAngle(previousBox) - getBoxAngle(box));
    return updateLayer(result, layerId, layer => ({
      ...(box.isInFlow ? resetOffsets(layer) : offsetLayer(layer, toBoxVector(box.parent, displacement))),
      rotation: addOffset(layer.rotation, angleDelta),
    }));
  }, template);
}

function hasAnyLayerMoved(template: Template, previous: Scene, current: Scene): boolean {
  return previous.boxes.some(previousBox => {
    const layer = findLayer(template.layers, previousBox.layerId);
    const box = findLayerBox(current, previousBox.layerId);
    if (!layer || !box || isContainerLayer(layer) || previousBox.seriesIndexes.some(index => index > 1)) return false;
    return getDistance(getBoxPoint(previousBox, CENTER), getBoxPoint(box, CENTER)) > POSITION_TOLERANCE_DP;
  });
}

function fixAutomaticSize(layer: Layer, box: Box | null): Layer {
  if (layer.kind !== 'group' || layer.props.layout !== 'overlay' || !box) return layer;
  const width = layer.props.width || addOffset(0, Math.max(box.width, MIN_FIXED_SIZE_DP));
  const height = layer.props.height || addOffset(0, Math.max(box.height, MIN_FIXED_SIZE_DP));
  return { ...layer, props: { ...layer.props, width, height } };
}

/**
 * Applies `restructure`, then adjusts the offsets and rotation of `layerIds` so that they stay where they were on the
 * canvas. A free group that fits its content would shift its children by resizing; only then is its size fixed.
 */
export function restructureInPlace(
  template: Template,
  layerIds: readonly string[],
  restructure: (template: Template) => Template,
  buildScene: BuildScene,
): Template {
  const measure = (measured: Template): Scene => measureLayers(measured, layerIds, buildScene);
  const previous = measure(template);
  const restore = (changed: Template): Template => restorePlacements(changed, layerIds, previous, measure(changed));

  const restructured = restructure(template);
  const result = restore(restructured);
  const isAnyInFlow = layerIds.some(layerId => isInFlow(result, layerId));
  if (isAnyInFlow || !hasAnyLayerMoved(result, previous, measure(result))) return result;

  const parents = layerIds.flatMap(layerId => [findParent(template, layerId), findParent(restructured, layerId)]);
  const parentIds = new Set(parents.map(parent => parent?.id));
  const layers = mapLayers(restructured.layers, layer =>
    parentIds.has(layer.id) ? fixAutomaticSize(layer, findLayerBox(previous, layer.id)) : layer,
  );
  return restore({ ...restructured, layers });
}

export function changeAnchor(template: Template, layerId: string, anchor: Anchor, buildScene: BuildScene): Template {
  if (findLayer(template.layers, layerId)?.anchor === anchor) return template;
  const setAnchor = (changed: Template): Template => updateLayer(changed, layerId, layer => ({ ...layer, anchor }));
  return isInFlow(template, layerId)
    ? setAnchor(template)
    : restructureInPlace(template, [layerId], setAnchor, buildScene);
}

/** Whether the layer's parent is a row or a column. */
export function isInFlow(template: Template, layerId: string): boolean {
  return (findParent(template, layerId)?.props.layout ?? 'overlay') !== 'overlay';
}
