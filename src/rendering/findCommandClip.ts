import type { DrawCommand, Figure, ImageFigure, ShapeFigure } from '../engine/layout/drawCommand';
import { getBoxBounds } from '../engine/layout/matrix';
import { intersectRectangles, uniteRectangles } from '../engine/layout/rectangles';
import type { Rectangle } from '../types/geometry';
import type { AssetCache } from './assetCache';
import { findImageAsset } from './drawImage';
import { listCommandParts } from './listCommandParts';
import type { DrawingResources } from './paints';
import { toPixelBounds } from './pixels';

/** Whether the figure fills its box, with no outline inside it: a card or a photo, but not a placeholder. */
function isBoxFill(assetCache: AssetCache, figure: Figure | undefined): figure is ShapeFigure | ImageFigure {
  return figure?.type === 'image'
    ? figure.fit === 'cover' && Boolean(findImageAsset(assetCache, figure)?.image)
    : figure?.type === 'rectangle' && !figure.stroke;
}

/** Whether `region` reaches none of the edges and rounded corners of the command's upright box. */
function isRegionInsideBox(command: DrawCommand, cornerRadius: number, region: Rectangle, density: number): boolean {
  const radius = cornerRadius * Math.abs(command.matrix[0]);
  const { x, y, width, height } = getBoxBounds(command);
  const left = (region.x - 1) / density - x;
  const top = (region.y - 1) / density - y;
  const marginX = Math.min(left, width - left - (region.width + 2) / density);
  const marginY = Math.min(top, height - top - (region.height + 2) / density);
  const isPastCorners = Math.hypot(Math.max(radius - marginX, 0), Math.max(radius - marginY, 0)) <= radius;
  return marginX > 0 && marginY > 0 && isPastCorners;
}

/**
 * Returns a clip, in pixels, under which the command draws in `region` exactly what it draws without one; null if there
 * is none. Skia anti-aliases an outline slightly differently when a clip cuts it, so the clip contains each part whole.
 */
export function findCommandClip(
  { typesetter, assetCache }: DrawingResources,
  command: DrawCommand,
  region: Rectangle,
  density: number,
): Rectangle | null {
  const [figure] = command.figures;
  const isGradientText = figure?.type === 'text' && typeof figure.fill !== 'string';
  // A clip also changes the rounding within a group's clip, a rotated layer, or the mask of a gradient.
  if (command.clips.length > 0 || command.matrix[1] !== 0 || isGradientText) {
    return null;
  }
  if (
    !command.shadow &&
    isBoxFill(assetCache, figure) &&
    isRegionInsideBox(command, figure.cornerRadius, region, density)
  ) {
    return region;
  }
  return listCommandParts(typesetter, command)
    .map(part => toPixelBounds(part.bounds, density))
    .filter(bounds => intersectRectangles(bounds, region))
    .reduce(uniteRectangles, region);
}
