import type { SkCanvas } from '@shopify/react-native-skia';
import { formatChannels } from '../engine/expression/colors';
import type { DrawCommand } from '../engine/layout/drawCommand';
import type { Scene } from '../engine/layout/scene';
import type { Point } from '../types/geometry';
import { drawCommand } from './drawCommand';
import type { DrawingResources } from './paints';
import { AlphaType, ColorType } from './skiaTypes';

const PIXEL_INFO = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

function readColor(canvas: SkCanvas, { x, y }: Point): string {
  const [red = 0, green = 0, blue = 0, alpha = 0] = canvas.readPixels(Math.floor(x), Math.floor(y), PIXEL_INFO) ?? [];
  return formatChannels([alpha, red, green, blue]);
}

/** Draws at one pixel per dp, and skips the commands of `pointsByCommand`. Points outside the widget are left out. */
export function readBackdrops(
  resources: DrawingResources,
  { size, commands }: Scene,
  pointsByCommand: ReadonlyMap<DrawCommand, readonly Point[]>,
): Map<DrawCommand, string[]> {
  const width = Math.ceil(size.widthDp);
  const height = Math.ceil(size.heightDp);
  const surface = resources.skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Surface.Make failed for a backdrop of ${width} × ${height} px`);
  }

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
        const colors = points.map(point => readColor(canvas, point));
        colorsByCommand.set(command, colors);
      } else {
        drawCommand(resources, canvas, command);
      }
    }
  } finally {
    surface.dispose();
  }
  return colorsByCommand;
}
