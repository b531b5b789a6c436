import { capitalize } from '../../utils/capitalize';
import { clamp } from '../../utils/clamp';
import { NULL_TEXT } from '../expression/displayText';
import type { ProgressValues, ShapeValues } from '../template/resolvedLayer';
import type { Figure, Fill } from './drawCommand';
import type { LayerContent } from './layerContent';

/** The thickness of a line or arc whose `strokeWidth` is 0. */
const DEFAULT_LINE_THICKNESS = 2;

export function layoutShape(values: ShapeValues, fill: Fill): LayerContent {
  const { type, width, height, cornerRadius, strokeWidth, startAngle, sweepAngle } = values;
  const summary = capitalize(type);
  const thickness = strokeWidth || DEFAULT_LINE_THICKNESS;
  if (type === 'line') {
    const figure: Figure = { type: 'rectangle', cornerRadius: thickness / 2, fill, stroke: null };
    return { width, height: thickness, figures: [figure], summary };
  }
  if (type === 'arc') {
    const figure: Figure = { type, startAngle, sweepAngle, thickness, isRounded: true, fill };
    return { width, height, figures: [figure], summary };
  }
  const stroke = strokeWidth > 0 ? { color: values.strokeColor, width: strokeWidth } : null;
  return { width, height, figures: [{ type, cornerRadius, fill, stroke }], summary };
}

/** Returns 0 to 1. An unavailable number or an empty range gives 0. */
export function getProgressFraction({ min, max, value }: Pick<ProgressValues, 'min' | 'max' | 'value'>): number {
  if (min === null || max === null || value === null || min === max) {
    return 0;
  }
  return clamp((value - min) / (max - min), 0, 1) || 0;
}

function createProgressFigure(values: ProgressValues, fraction: number, fill: Fill): Figure {
  const { style, startAngle, thickness, isRounded } = values;
  if (style === 'arc') {
    return { type: 'arc', startAngle, sweepAngle: values.sweepAngle * fraction, thickness, isRounded, fill };
  }
  if (style === 'linear') {
    return { type: 'bar', fraction, segmentCount: 1, isRounded, fill };
  }
  const segmentCount = Math.round(values.segmentCount);
  return { type: 'bar', fraction: Math.round(fraction * segmentCount) / segmentCount, segmentCount, isRounded, fill };
}

function formatProgressNumber(value: number | null): string {
  return value === null ? NULL_TEXT : String(Math.round(value * 100) / 100);
}

export function layoutProgress(values: ProgressValues, fill: Fill): LayerContent {
  const fraction = getProgressFraction(values);
  const track = createProgressFigure(values, 1, values.trackColor);
  return {
    width: values.width,
    height: values.style === 'arc' ? values.width : values.height,
    figures: fraction > 0 ? [track, createProgressFigure(values, fraction, fill)] : [track],
    summary: `${formatProgressNumber(values.value)} of ${formatProgressNumber(values.max)}`,
  };
}
