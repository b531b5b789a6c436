import type { Box, Point } from '../../../types/geometry';
import type { Template } from '../../../types/template';
import type { DrawCommand } from '../../layout/drawCommand';
import { invertMatrix, transformPoint } from '../../layout/matrix';
import type { LayerBox, Scene } from '../../layout/scene';
import { findLayerPath } from '../../template/layerTree';

/** The share of the design above which a layer counts as its background. */
const BACKGROUND_AREA_FRACTION = 0.9;

/** In widget dp. A box that is narrower or lower than `minSize` is hit as if it had that size. */
export interface Touch extends Point {
  readonly minSize: number;
}

/** In the box's coordinates, relative to its centre. */
function toCenteredTouch(box: Box, touch: Touch): Touch {
  const inverse = invertMatrix(box.matrix);
  const { x, y } = transformPoint(inverse, touch);
  return { x: x - box.width / 2, y: y - box.height / 2, minSize: touch.minSize * Math.hypot(inverse[0], inverse[1]) };
}

export function isBoxHit(box: Box, touch: Touch): boolean {
  const { x, y, minSize } = toCenteredTouch(box, touch);
  return 2 * Math.abs(x) <= Math.max(box.width, minSize) && 2 * Math.abs(y) <= Math.max(box.height, minSize);
}

function isInsideRing(command: DrawCommand, touch: Touch): boolean {
  const [figure] = command.figures;
  if (figure?.type !== 'arc') return false;
  const { x, y, minSize } = toCenteredTouch(command, touch);
  return Math.hypot(x, y) < Math.min(command.width, command.height) / 2 - figure.thickness - minSize / 2;
}

function isBackground(scene: Scene, box: Box): boolean {
  return box.width * box.height >= BACKGROUND_AREA_FRACTION * scene.design.width * scene.design.height;
}

/**
 * The layers under `touch`, by priority: what is drawn there, front first; rings that surround it; groups whose box
 * contains it, such as between two letters; the background.
 */
export function listHitLayerIds(scene: Scene, touch: Touch): string[] {
  const drawnHits = scene.commands
    .filter(command => isBoxHit(command, touch) && command.clips.every(clip => isBoxHit(clip, touch)))
    .reverse();
  const foregroundHits = drawnHits.filter(command => !isBackground(scene, command));
  const drawnIds = new Set(scene.commands.map(command => command.layerId));
  const undrawnHits = scene.boxes.filter(box => !drawnIds.has(box.layerId) && isBoxHit(box, touch)).reverse();
  const orderedHits = [
    ...foregroundHits.filter(command => !isInsideRing(command, touch)),
    ...foregroundHits,
    ...undrawnHits.filter(box => !isBackground(scene, box)),
    ...drawnHits,
  ];
  return [...new Set(orderedHits.map(hit => hit.layerId))];
}

function listPathIds(template: Template, layerId: string): string[] {
  return findLayerPath(template.layers, layerId).map(layer => layer.id);
}

/** A tap selects the front layer. Further taps there step through its groups, then through the layers behind it. */
export function findTapTarget(
  template: Template,
  scene: Scene,
  touch: Touch,
  selectedLayerId: string | null,
): string | null {
  const hitIds = listHitLayerIds(scene, touch);
  const candidateIds = [...new Set(hitIds.flatMap(layerId => listPathIds(template, layerId).reverse()))];
  const selectedIndex = candidateIds.findIndex(layerId => layerId === selectedLayerId);
  return candidateIds[(selectedIndex + 1) % candidateIds.length] ?? null;
}

/**
 * A drag moves the selected layer if it starts on it, and otherwise the front layer with its outermost group.
 * The background moves only while it is selected and nothing is in front of it.
 */
export function findDragTarget(
  template: Template,
  scene: Scene,
  touch: Touch,
  selectedLayerId: string | null,
): LayerBox | null {
  const findHitBox = (layerId: string | null): LayerBox | undefined =>
    scene.boxes.find(box => box.layerId === layerId && isBoxHit(box, touch));
  const selectedBox = findHitBox(selectedLayerId);
  if (selectedBox && !isBackground(scene, selectedBox)) return selectedBox;

  const [frontLayerId] = listHitLayerIds(scene, touch);
  const frontPathIds = frontLayerId === undefined ? [] : listPathIds(template, frontLayerId);
  if (selectedBox && frontPathIds.includes(selectedBox.layerId)) return selectedBox;
  return frontPathIds.map(findHitBox).find(box => box && !isBackground(scene, box)) ?? null;
}
