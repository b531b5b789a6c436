import type { DrawCommand } from '../engine/layout/drawCommand';
import { getBoxBounds } from '../engine/layout/matrix';
import { intersectRectangles, uniteRectangles } from '../engine/layout/rectangles';
import type { Rectangle } from '../types/geometry';
import { listCommandParts } from './listCommandParts';
import { toPixelBounds } from './pixels';
import type { Typesetter } from './typesetter';

/** Returns the corner radius if the command fills its box as a rectangle, such as a card or a photo. */
function findCornerRadius({ figures: [figure], matrix, shadow }: DrawCommand): number | null {
  const isFilled =
    (figure?.type === 'rectangle' && !figure.stroke) || (figure?.type === 'image' && figure.fit === 'cover');
  return isFilled && !shadow ? figure.cornerRadius * Math.abs(matrix[0]) : null;
}

/** Whether the upright command is a rectangle, none of whose edges or corners reach `region`. */
function isRegionInsideRectangle(command: DrawCommand, region: Rectangle, density: number): boolean {
  const radius = findCornerRadius(command);
  if (radius === null) {
    return false;
  }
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
  typesetter: Typesetter,
  command: DrawCommand,
  region: Rectangle,
  density: number,
): Rectangle | null {
  // A clip also changes how Skia blends through a group's clip, and how it samples a rotated shadow or gradient.
  if (command.clips.length > 0 || command.matrix[1] !== 0) {
    return null;
  }
  if (isRegionInsideRectangle(command, region, density)) {
    return region;
  }
  return listCommandParts(typesetter, command)
    .map(part => toPixelBounds(part.bounds, density))
    .filter(bounds => intersectRectangles(bounds, region))
    .reduce(uniteRectangles, region);
}
