import type { SkCanvas } from '@shopify/react-native-skia';
import { formatChannels } from '../engine/expression/colors';
import type { DrawCommand } from '../engine/layout/drawCommand';
import { uniteRectangles } from '../engine/layout/rectangles';
import type { Scene } from '../engine/layout/scene';
import type { Point } from '../types/geometry';
import { createSurface } from './createSurface';
import { drawCommand } from './drawCommand';
import type { DrawingResources } from './paints';
import { BYTES_PER_PIXEL } from './pixels';
import { AlphaType, ColorType } from './skiaTypes';

/** Reads the points' bounding rectangle in one call, which costs far less than one call for each point. */
function readColors(canvas: SkCanvas, points: readonly Point[]): string[] {
  if (points.length === 0) {
    return [];
  }
  const pixels = points.map(({ x, y }) => ({ x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 }));
  const { x: left, y: top, width, height } = pixels.reduce(uniteRectangles);
  const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const bytes = canvas.readPixels(left, top, imageInfo);
  if (!bytes) {
    throw new Error(`readPixels failed for ${width} × ${height} px at ${left}, ${top}`);
  }
  return pixels.map(({ x, y }) => {
    const offset = ((y - top) * width + x - left) * BYTES_PER_PIXEL;
    const [red = 0, green = 0, blue = 0, alpha = 0] = bytes.subarray(offset, offset + BYTES_PER_PIXEL);
    return formatChannels([alpha, red, green, blue]);
  });
}

/** Draws at one pixel per dp, and skips the commands of `pointsByCommand`. Points outside the widget are left out. */
export function readBackdrops(
  resources: DrawingResources,
  { size, commands }: Scene,
  pointsByCommand: ReadonlyMap<DrawCommand, readonly Point[]>,
): Map<DrawCommand, string[]> {
  const width = Math.ceil(size.widthDp);
  const height = Math.ceil(size.heightDp);
  const surface = createSurface(resources.skia, width, height);

  const colorsByCommand = new Map<DrawCommand, string[]>();
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Float32Array.of(0, 0, 0, 0));
    for (const command of commands) {
      if (colorsByCommand.size === pointsByCommand.size) {
        break;
      }
      const points = pointsByCommand.get(command)?.filter(({ x, y }) => x >= 0 && y >= 0 && x < width && y < height);
      if (points) {
        colorsByCommand.set(command, readColors(canvas, points));
      } else {
        drawCommand(resources, canvas, command);
      }
    }
  } finally {
    surface.dispose();
  }
  return colorsByCommand;
}
