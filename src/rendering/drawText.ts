import type { SkParagraph } from '@shopify/react-native-skia';
import type { DrawCommand, TextFigure } from '../engine/layout/drawCommand';
import type { Rectangle } from '../types/geometry';
import { drawWithPaint, type FigureContext } from './paints';
import { BlendMode, ClipOp } from './skiaTypes';
import { PARAGRAPH_FONT_SIZE, type Typesetter } from './typesetter';

const MASK_COLOR = '#FFFFFFFF';

/** A gradient's paragraph is an opaque mask. */
export function getFigureParagraph(typesetter: Typesetter, figure: TextFigure, opacity: number): SkParagraph {
  return typeof figure.fill === 'string'
    ? typesetter.getParagraph(figure, figure.fill, opacity)
    : typesetter.getParagraph(figure, MASK_COLOR, 1);
}

/** In the layer's coordinates. Keeps stacked accents and swashes inside the command's bounds, on which patches rely. */
export function getGlyphClip({ width, height, overhang }: DrawCommand): Rectangle {
  return { x: -overhang, y: -overhang, width: width + 2 * overhang, height: height + 2 * overhang };
}

function drawParagraph({ canvas, typesetter, opacity }: FigureContext, figure: TextFigure): void {
  const paragraph = getFigureParagraph(typesetter, figure, opacity);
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
