import type { Point, Rectangle } from '../../../types/geometry';
import type { Layer, ProgressLayer, ShapeLayer } from '../../../types/layer';
import type { Template } from '../../../types/template';
import { ANCHOR_FRACTIONS } from '../../layout/anchors';
import { getBoxBounds } from '../../layout/matrix';
import type { LayerBox, Scene } from '../../layout/scene';
import { getApplicableProperties, getPropertyValue, setPropertyValue } from '../../template/layerProperties';
import { mapLayers } from '../../template/layerTree';
import { addOffset, applyFactor } from '../fields/trailingOffset';
import { offsetLayer } from '../layers/layerPlacement';
import { getChildren, getLayerPosition } from '../layers/layerStructure';
import {
  addPoints,
  CENTER,
  getBoxPoint,
  getVectorAngle,
  normalizeAngle,
  subtractPoints,
  toBoxVector,
  toWidgetVector,
} from './boxGeometry';
import { snapAngle, snapBounds, type Guide } from './snapping';

const MIN_SIZE_DP = 2;
const MIN_SCALE_FACTOR = 0.1;

/** The state at the start of a drag. Each step is computed from it, so rounding errors do not accumulate. */
export interface DragOrigin {
  readonly layer: Layer;
  readonly box: LayerBox;
  /** In widget dp, as are `snapTargets` and `snapThreshold`. */
  readonly pointer: Point;
  readonly snapTargets: readonly Rectangle[];
  readonly snapThreshold: number;
}

export interface DragStep {
  readonly layer: Layer;
  readonly guides: readonly Guide[];
}

/** The design, the layer's parent and its visible siblings. */
export function listSnapTargets(template: Template, scene: Scene, box: LayerBox): Rectangle[] {
  const siblingIds = new Set(
    getChildren(template, getLayerPosition(template, box.layerId).parentId).map(({ id }) => id),
  );
  siblingIds.delete(box.layerId);
  const repetition = box.seriesIndexes.join();
  const siblingBoxes = scene.boxes.filter(
    other => siblingIds.has(other.layerId) && other.seriesIndexes.join() === repetition,
  );
  return [scene.design, box.parent, ...siblingBoxes].map(target => getBoxBounds(target));
}

function roundPoint({ x, y }: Point): Point {
  return { x: Math.round(x), y: Math.round(y) };
}

export function dragToMove(
  { layer, box, snapTargets, snapThreshold, pointer: start }: DragOrigin,
  pointer: Point,
): DragStep {
  const wholeDelta = roundPoint(toBoxVector(box.parent, subtractPoints(pointer, start)));
  const displacement = toWidgetVector(box.parent, wholeDelta);
  const bounds = getBoxBounds(box);
  const { correction, guides } = snapBounds(
    { ...bounds, ...addPoints(bounds, displacement) },
    snapTargets,
    snapThreshold,
  );
  return { layer: offsetLayer(layer, addPoints(wholeDelta, toBoxVector(box.parent, correction))), guides };
}

/** Moves the layer by whole design dp in a direction on the screen, also inside a rotated group. */
export function nudgeLayer(layer: Layer, box: LayerBox | null, direction: Point): Layer {
  const delta = box ? toBoxVector(box.parent, direction) : direction;
  const length = Math.hypot(delta.x, delta.y);
  return offsetLayer(layer, { x: delta.x / length, y: delta.y / length });
}

export function dragToRotate({ layer, box, pointer: start }: DragOrigin, pointer: Point): DragStep {
  const center = getBoxPoint(box, CENTER);
  const angleDelta = getVectorAngle(subtractPoints(pointer, center)) - getVectorAngle(subtractPoints(start, center));
  const rotation = normalizeAngle(snapAngle(box.rotation + angleDelta));
  const offset = typeof layer.rotation === 'number' ? rotation - box.rotation : normalizeAngle(rotation - box.rotation);
  return { layer: { ...layer, rotation: addOffset(layer.rotation, offset) }, guides: [] };
}

/** Scales every length of the layer and its descendants, except the layer's own position. */
function scaleLayer(root: Layer, factor: number): Layer {
  const [scaled = root] = mapLayers([root], layer =>
    getApplicableProperties(layer).reduce((result, property) => {
      const value = getPropertyValue(layer, property);
      const isLength = property.type === 'number' && property.unit === 'dp' && typeof value !== 'boolean';
      return isLength ? setPropertyValue(result, property, applyFactor(value, factor)) : result;
    }, layer),
  );
  return { ...scaled, x: root.x, y: root.y };
}

interface Resize extends DragStep {
  /** The change of the box's width and height. */
  readonly growth: Point;
}

/** +1 or -1 on each axis: the direction in which dragging `corner` grows the box. */
function getGrowthSigns(corner: Point): Point {
  return { x: corner.x * 2 - 1, y: corner.y * 2 - 1 };
}

function resizeProportionally({ layer, box }: DragOrigin, corner: Point, displacement: Point): Resize {
  const signs = getGrowthSigns(corner);
  const delta = toBoxVector(box, displacement);
  const diagonalSquared = Math.max(box.width ** 2 + box.height ** 2, 1);
  const projection = (delta.x * signs.x * box.width + delta.y * signs.y * box.height) / diagonalSquared;
  const factor = Math.max(1 + projection, MIN_SCALE_FACTOR);
  const growth = roundPoint({ x: box.width * (factor - 1), y: box.height * (factor - 1) });
  return { layer: scaleLayer(layer, factor), growth, guides: [] };
}

function growLayer<Type extends ShapeLayer | ProgressLayer>(layer: Type, growth: Point): Type {
  const size = { width: addOffset(layer.props.width, growth.x), height: addOffset(layer.props.height, growth.y) };
  return { ...layer, props: { ...layer.props, ...size } };
}

function resizeFreely(
  layer: ShapeLayer | ProgressLayer,
  { box, snapTargets, snapThreshold }: DragOrigin,
  corner: Point,
  displacement: Point,
): Resize {
  const signs = getGrowthSigns(corner);
  const wholeDelta = roundPoint(toBoxVector(box, displacement));
  const cornerPoint = addPoints(getBoxPoint(box, corner), toWidgetVector(box, wholeDelta));
  const { correction, guides } = snapBounds({ ...cornerPoint, width: 0, height: 0 }, snapTargets, snapThreshold);
  const delta = addPoints(wholeDelta, toBoxVector(box, correction));
  const isLine = layer.kind === 'shape' && layer.props.type === 'line';
  const growth = {
    x: Math.max(delta.x * signs.x, MIN_SIZE_DP - box.width),
    y: isLine ? 0 : Math.max(delta.y * signs.y, MIN_SIZE_DP - box.height),
  };
  return { layer: growLayer(layer, growth), growth, guides };
}

/**
 * Drags `corner`, given as fractions of the box, while the opposite corner stays fixed. Shapes and bars change each
 * side independently; every other layer scales as a whole.
 */
export function dragToResize(origin: DragOrigin, corner: Point, pointer: Point): DragStep {
  const { layer: original, box } = origin;
  const displacement = subtractPoints(pointer, origin.pointer);
  const { layer, growth, guides } =
    original.kind === 'shape' || (original.kind === 'progress' && original.props.style !== 'arc')
      ? resizeFreely(original, origin, corner, displacement)
      : resizeProportionally(origin, corner, displacement);
  if (box.isInFlow) return { layer, guides };

  // Layout keeps the anchor point fixed, which moves the centre by a different amount than the drag requires.
  const signs = getGrowthSigns(corner);
  const anchor = ANCHOR_FRACTIONS[layer.anchor];
  const requiredShift = toWidgetVector(box, { x: (signs.x * growth.x) / 2, y: (signs.y * growth.y) / 2 });
  const layoutShift = { x: (0.5 - anchor.x) * growth.x, y: (0.5 - anchor.y) * growth.y };
  return { layer: offsetLayer(layer, subtractPoints(toBoxVector(box.parent, requiredShift), layoutShift)), guides };
}
