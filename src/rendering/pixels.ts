import type { Rectangle } from '../types/geometry';

export const BYTES_PER_PIXEL = 4;

/** Covers anti-aliasing and the rounding of a blur's radius. */
const EDGE_MARGIN_PX = 2;

/** Returns the whole pixels that drawing within `bounds`, in dp, can change. */
export function toPixelBounds(bounds: Rectangle, density: number): Rectangle {
  const x = Math.floor(bounds.x * density) - EDGE_MARGIN_PX;
  const y = Math.floor(bounds.y * density) - EDGE_MARGIN_PX;
  const width = Math.ceil((bounds.x + bounds.width) * density) + EDGE_MARGIN_PX - x;
  const height = Math.ceil((bounds.y + bounds.height) * density) + EDGE_MARGIN_PX - y;
  return { x, y, width, height };
}
