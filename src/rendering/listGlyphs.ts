import type { DrawCommand, TextFigure } from '../engine/layout/drawCommand';
import { intersectRectangles } from '../engine/layout/rectangles';
import type { Point, Rectangle } from '../types/geometry';
import { getFigureOpacity } from './drawCommand';
import { getGlyphClip } from './drawText';
import { PARAGRAPH_FONT_SIZE, type Typesetter } from './typesetter';

export interface Glyph {
  /** The index in its font. */
  readonly id: number;
  /** In the layer's coordinates. */
  readonly bounds: Rectangle;
}

/**
 * Skia reports a glyph's position without the offset that attaches it to another glyph, as for an accent or a joined
 * letter. These characters are never attached: ASCII, Latin-1 symbols, punctuation, the minus sign, Han and Hangul.
 */
const UNATTACHED_TEXT_PATTERN = /^[\n -~\u00A0-\u00BF\u2010-\u2027\u202F\u2212\u4E00-\u9FFF\uAC00-\uD7A3]*$/;
/** A font with only a `kern` table applies half of each kerning value as such an offset. */
const KERNING_MARGIN_EM = 0.05;
/** Bounds are reported at `PARAGRAPH_FONT_SIZE`, and outlines are hinted at the drawn size. */
const HINTING_MARGIN_EM = 0.01;

/** Returns the visible glyphs of the command's figure, or null if their bounds cannot be known. */
export function listGlyphs(typesetter: Typesetter, command: DrawCommand, figure: TextFigure): Glyph[] | null {
  if (!UNATTACHED_TEXT_PATTERN.test(figure.block.text)) {
    return null;
  }

  const scale = figure.fontSize / PARAGRAPH_FONT_SIZE;
  const marginX = KERNING_MARGIN_EM * figure.fontSize;
  const marginY = HINTING_MARGIN_EM * figure.fontSize;
  const clip = getGlyphClip(command);
  const glyphs: Glyph[] = [];
  typesetter.getParagraph(figure, getFigureOpacity(command)).extendedVisit((_lineIndex, run) => {
    run?.font.dispose();
    run?.glyphs.forEach((id, index) => {
      const position = run.positions[index] as Point;
      const outline = run.bounds[index] as Rectangle;
      const bounds = intersectRectangles(clip, {
        x: figure.left + (run.origin.x + position.x + outline.x) * scale - marginX,
        y: figure.top + (run.origin.y + position.y + outline.y) * scale - marginY,
        width: outline.width * scale + 2 * marginX,
        height: outline.height * scale + 2 * marginY,
      });
      if (bounds && outline.width > 0) {
        glyphs.push({ id, bounds });
      }
    });
  });
  return glyphs;
}
