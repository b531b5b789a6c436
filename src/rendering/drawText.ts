import type { TextFigure } from '../engine/layout/drawCommand';
import { drawWithPaint, type FigureContext } from './paints';
import { BlendMode, ClipOp } from './skiaTypes';
import { PARAGRAPH_FONT_SIZE } from './typesetter';

const MASK_COLOR = '#FFFFFFFF';

function drawParagraph(
  { canvas, typesetter }: FigureContext,
  figure: TextFigure,
  color: string,
  opacity: number,
): void {
  const paragraph = typesetter.getParagraph(figure, color, opacity);
  const scale = figure.fontSize / PARAGRAPH_FONT_SIZE;
  canvas.save();
  canvas.translate(figure.left, figure.top);
  canvas.scale(scale, scale);
  paragraph.paint(canvas, 0, 0);
  canvas.restore();
}

export function drawText(context: FigureContext, figure: TextFigure): void {
  const { canvas } = context;
  const { width, height, overhang } = context.command;
  canvas.save();
  // Keeps stacked accents and swashes inside the command's bounds, on which patches rely.
  const glyphBounds = { x: -overhang, y: -overhang, width: width + 2 * overhang, height: height + 2 * overhang };
  canvas.clipRect(glyphBounds, ClipOp.Intersect, false);
  if (typeof figure.fill === 'string') {
    drawParagraph(context, figure, figure.fill, context.opacity);
  } else {
    canvas.saveLayer();
    drawParagraph(context, figure, MASK_COLOR, 1);
    drawWithPaint(context, figure.fill, paint => {
      paint.setBlendMode(BlendMode.SrcIn);
      canvas.drawPaint(paint);
    });
    canvas.restore();
  }
  canvas.restore();
}
