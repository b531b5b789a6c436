import type { DrawCommand, TextFigure } from '../engine/layout/drawCommand';
import type { Rectangle } from '../types/geometry';
import { drawWithPaint, type FigureContext } from './paints';
import { BlendMode, ClipOp } from './skiaTypes';
import { PARAGRAPH_FONT_SIZE } from './typesetter';

/** In the layer's coordinates. Keeps stacked accents and swashes inside the command's bounds, on which patches rely. */
export function getGlyphClip({ width, height, overhang }: DrawCommand): Rectangle {
  return { x: -overhang, y: -overhang, width: width + 2 * overhang, height: height + 2 * overhang };
}

function drawParagraph({ canvas, typesetter, opacity }: FigureContext, figure: TextFigure): void {
  const paragraph = typesetter.getParagraph(figure, opacity);
  const scale = figure.fontSize / PARAGRAPH_FONT_SIZE;
  canvas.save();
  canvas.translate(figure.left, figure.top);
  canvas.scale(scale, scale);
  paragraph.paint(canvas, 0, 0);
  canvas.restore();
}

export function drawText(context: FigureContext, figure: TextFigure): void {
  const { canvas } = context;
  canvas.save();
  canvas.clipRect(getGlyphClip(context.command), ClipOp.Intersect, false);
  if (typeof figure.fill === 'string') {
    drawParagraph(context, figure);
  } else {
    canvas.saveLayer();
    drawParagraph(context, figure);
    drawWithPaint(context, figure.fill, paint => {
      paint.setBlendMode(BlendMode.SrcIn);
      canvas.drawPaint(paint);
    });
    canvas.restore();
  }
  canvas.restore();
}
