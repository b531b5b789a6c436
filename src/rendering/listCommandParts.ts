import { type DrawCommand, type Figure, getCommandMargin } from '../engine/layout/drawCommand';
import { getBoxBounds, translateMatrix } from '../engine/layout/matrix';
import type { Rectangle } from '../types/geometry';
import { getFigureOpacity } from './drawCommand';
import { getArcBounds } from './drawShapes';
import { listGlyphs } from './listGlyphs';
import type { Typesetter } from './typesetter';

/** A glyph, or a whole figure. */
export interface CommandPart {
  /** Parts with equal keys are drawn identically. */
  readonly key: string;
  /** In widget dp. Contains every pixel that the part and its shadow can change. */
  readonly bounds: Rectangle;
}

function toWidgetBounds({ matrix, shadow }: DrawCommand, { x, y, width, height }: Rectangle): Rectangle {
  return getBoxBounds({ width, height, matrix: translateMatrix(matrix, x, y) }, getCommandMargin(0, shadow));
}

function listFigureParts(
  typesetter: Typesetter,
  command: DrawCommand,
  figure: Figure,
  figureIndex: number,
): CommandPart[] {
  const { matrix, opacity, shadow, clips, width, height } = command;
  const compositing = [figureIndex, matrix, opacity, getFigureOpacity(command), shadow, clips];
  const glyphs = figure.type === 'text' && listGlyphs(typesetter, command, figure);
  if (!glyphs) {
    const bounds = figure.type === 'arc' ? toWidgetBounds(command, getArcBounds(command, figure)) : command.bounds;
    return [{ key: JSON.stringify([compositing, width, height, figure]), bounds }];
  }

  const { block, fontSize, left, top, fill } = figure;
  const paint = typeof fill === 'string' ? fill : [fill, width, height];
  const styleKey = JSON.stringify([compositing, block.fontId, block.weight, fontSize, left, top, paint]);
  return glyphs.map(glyph => ({
    key: styleKey + JSON.stringify(glyph),
    bounds: toWidgetBounds(command, glyph.bounds),
  }));
}

/** Splits a command, so that a patch redraws only the digits of a clock, or the sweep of a gauge, that changed. */
export function listCommandParts(typesetter: Typesetter, command: DrawCommand): CommandPart[] {
  return command.figures.flatMap((figure, index) => listFigureParts(typesetter, command, figure, index));
}
