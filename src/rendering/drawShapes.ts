import type { SkPaint } from '@shopify/react-native-skia';
import { RADIANS_PER_DEGREE } from '../constants/angles';
import type { ArcFigure, BarFigure, DrawCommand, ShapeFigure } from '../engine/layout/drawCommand';
import { uniteRectangles } from '../engine/layout/rectangles';
import type { Rectangle } from '../types/geometry';
import { drawWithPaint, type FigureContext } from './paints';
import { ClipOp, PaintStyle, StrokeCap, StrokeJoin } from './skiaTypes';

/** Skia's angles start at 3 o'clock. */
const TWELVE_O_CLOCK_DEGREES = -90;
const SEGMENT_GAP_FRACTION = 0.18;
const MAX_SEGMENT_GAP = 4;

function getInsetBox({ command }: FigureContext, inset: number): Rectangle {
  return { x: inset, y: inset, width: command.width - 2 * inset, height: command.height - 2 * inset };
}

/** A stroke inside the box cannot be wider than half of its shorter side. */
function limitStrokeWidth({ command }: FigureContext, strokeWidth: number): number {
  return Math.min(strokeWidth, command.width / 2, command.height / 2);
}

function drawOutline(context: FigureContext, figure: ShapeFigure, inset: number, paint: SkPaint): void {
  const { canvas, skia } = context;
  const rect = getInsetBox(context, inset);
  if (figure.type === 'ellipse') {
    canvas.drawOval(rect, paint);
  } else if (figure.type === 'rectangle') {
    const radius = Math.max(figure.cornerRadius - inset, 0);
    canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
  } else {
    const bottom = rect.y + rect.height;
    const apex = { x: rect.x + rect.width / 2, y: rect.y };
    const path = skia.Path.Polygon([apex, { x: rect.x + rect.width, y: bottom }, { x: rect.x, y: bottom }], true);
    paint.setStrokeJoin(StrokeJoin.Round);
    canvas.drawPath(path, paint);
    path.dispose();
  }
}

export function drawShape(context: FigureContext, figure: ShapeFigure): void {
  const strokeWidth = limitStrokeWidth(context, figure.stroke?.width ?? 0);
  // The fill ends under the middle of the stroke, so that it leaves no fringe at the outer edge.
  drawWithPaint(context, figure.fill, paint => drawOutline(context, figure, strokeWidth / 2, paint));
  if (figure.stroke) {
    drawWithPaint(context, figure.stroke.color, paint => {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(strokeWidth);
      drawOutline(context, figure, strokeWidth / 2, paint);
    });
  }
}

/** Returns the part of the command's box that the arc can cover. */
export function getArcBounds({ width, height }: DrawCommand, figure: ArcFigure): Rectangle {
  const { startAngle, sweepAngle, thickness } = figure;
  const firstAngle = (startAngle % 360) + Math.min(sweepAngle, 0);
  const lastAngle = firstAngle + Math.min(Math.abs(sweepAngle), 360);
  const angles = [firstAngle, lastAngle];
  for (let axisAngle = Math.ceil(firstAngle / 90) * 90; axisAngle < lastAngle; axisAngle += 90) {
    angles.push(axisAngle);
  }
  return angles
    .map(angle => ({
      x: (width * (1 + Math.sin(angle * RADIANS_PER_DEGREE))) / 2 - thickness,
      y: (height * (1 - Math.cos(angle * RADIANS_PER_DEGREE))) / 2 - thickness,
      width: 2 * thickness,
      height: 2 * thickness,
    }))
    .reduce(uniteRectangles);
}

export function drawArc(context: FigureContext, figure: ArcFigure): void {
  const thickness = limitStrokeWidth(context, figure.thickness);
  if (thickness === 0 || figure.sweepAngle === 0) {
    return;
  }
  drawWithPaint(context, figure.fill, paint => {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(thickness);
    paint.setStrokeCap(figure.isRounded ? StrokeCap.Round : StrokeCap.Butt);
    const startAngle = (figure.startAngle % 360) + TWELVE_O_CLOCK_DEGREES;
    context.canvas.drawArc(getInsetBox(context, thickness / 2), startAngle, figure.sweepAngle, false, paint);
  });
}

export function drawBar(context: FigureContext, { fraction, segmentCount, isRounded, fill }: BarFigure): void {
  const { canvas } = context;
  const { width, height } = context.command;
  const gap = segmentCount > 1 ? Math.min((width / segmentCount) * SEGMENT_GAP_FRACTION, MAX_SEGMENT_GAP) : 0;
  const segmentWidth = (width - gap * (segmentCount - 1)) / segmentCount;
  const radius = isRounded ? Math.min(segmentWidth, height) / 2 : 0;
  const drawnCount = segmentCount > 1 ? Math.round(fraction * segmentCount) : Math.ceil(fraction);

  canvas.save();
  if (segmentCount === 1 && fraction < 1) {
    canvas.clipRect({ x: -1, y: -1, width: width * fraction + 1, height: height + 2 }, ClipOp.Intersect, true);
  }
  drawWithPaint(context, fill, paint => {
    for (let index = 0; index < drawnCount; index++) {
      const rect = { x: index * (segmentWidth + gap), y: 0, width: segmentWidth, height };
      canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
    }
  });
  canvas.restore();
}
