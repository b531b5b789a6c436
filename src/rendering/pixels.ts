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

/** Returns the bounds of the pixels that differ between two images of the same size, or null if none does. */
export function findDifferingBounds(first: Int32Array, second: Int32Array, width: number): Rectangle | null {
  let firstIndex = 0;
  while (firstIndex < first.length && first[firstIndex] === second[firstIndex]) {
    firstIndex++;
  }
  if (firstIndex === first.length) {
    return null;
  }
  let lastIndex = first.length - 1;
  while (first[lastIndex] === second[lastIndex]) {
    lastIndex--;
  }

  const top = Math.floor(firstIndex / width);
  const bottom = Math.floor(lastIndex / width);
  let left = firstIndex % width;
  let right = left;
  for (let rowStart = top * width; rowStart <= lastIndex; rowStart += width) {
    let index = rowStart;
    for (const end = rowStart + left; index < end && first[index] === second[index];) {
      index++;
    }
    left = index - rowStart;
    index = rowStart + width - 1;
    for (const end = rowStart + right; index > end && first[index] === second[index];) {
      index--;
    }
    right = index - rowStart;
  }
  return { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}
