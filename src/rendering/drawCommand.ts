import type { SkCanvas } from '@shopify/react-native-skia';
import { type DrawCommand, type Figure, getCommandMargin, SIGMA_PER_BLUR } from '../engine/layout/drawCommand';
import { invertMatrix } from '../engine/layout/matrix';
import type { Matrix } from '../types/geometry';
import { drawImage } from './drawImage';
import { drawArc, drawBar, drawShape } from './drawShapes';
import { drawText } from './drawText';
import { type DrawingResources, type FigureContext, toSkiaColor } from './paints';
import { ClipOp, type Skia } from './skiaTypes';

function concatMatrix(canvas: SkCanvas, [a, b, c, d, e, f]: Matrix): void {
  canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
}

function drawFigure(context: FigureContext, figure: Figure): void {
  switch (figure.type) {
    case 'text':
      return drawText(context, figure);
    case 'image':
      return drawImage(context, figure);
    case 'arc':
      return drawArc(context, figure);
    case 'bar':
      return drawBar(context, figure);
    default:
      return drawShape(context, figure);
  }
}

/** Overlapping parts must be composited before their opacity is applied, or one would show through the other. */
function needsOffscreenLayer({ shadow, opacity, figures }: DrawCommand): boolean {
  return (
    shadow !== null ||
    (opacity < 1 && (figures.length > 1 || figures.some(figure => 'stroke' in figure && figure.stroke !== null)))
  );
}

/** An offscreen layer applies the command's opacity itself. */
export function getFigureOpacity(command: DrawCommand): number {
  return needsOffscreenLayer(command) ? 1 : command.opacity;
}

function beginOffscreenLayer(skia: Skia, canvas: SkCanvas, command: DrawCommand): void {
  const { width, height, shadow } = command;
  const paint = skia.Paint();
  paint.setAlphaf(command.opacity);
  if (shadow) {
    const sigma = shadow.blur * SIGMA_PER_BLUR;
    const filter = skia.ImageFilter.MakeDropShadow(shadow.x, shadow.y, sigma, sigma, toSkiaColor(shadow.color));
    paint.setImageFilter(filter);
    filter.dispose();
  }
  const margin = getCommandMargin(command.overhang, shadow) + 1;
  // On Android, saveLayer frees the native copy of a plain rectangle before it reads it, so pass a Skia object.
  const bounds = skia.XYWHRect(-margin, -margin, width + 2 * margin, height + 2 * margin);
  canvas.saveLayer(paint, bounds);
  paint.dispose();
}

/** The canvas must be in widget dp. */
export function drawCommand(resources: DrawingResources, canvas: SkCanvas, command: DrawCommand): void {
  const saveCount = canvas.save();
  for (const { width, height, matrix } of command.clips) {
    concatMatrix(canvas, matrix);
    canvas.clipRect({ x: 0, y: 0, width, height }, ClipOp.Intersect, true);
    concatMatrix(canvas, invertMatrix(matrix));
  }
  concatMatrix(canvas, command.matrix);

  if (needsOffscreenLayer(command)) {
    beginOffscreenLayer(resources.skia, canvas, command);
  }
  const context = { ...resources, canvas, command, opacity: getFigureOpacity(command) };
  for (const figure of command.figures) {
    drawFigure(context, figure);
  }
  canvas.restoreToCount(saveCount);
}
