import { BUNDLED_FONTS } from '../constants/bundledFonts';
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
 * On Android, Skia reports a glyph's position without its shaping offset, which attaches an accent or joins a letter.
 * The bundled fonts offset none of these characters: ASCII, Latin-1 symbols, punctuation, the minus sign, Han and Hangul.
 */
const UNATTACHED_TEXT_PATTERN = /^[\n -~\u00A0-\u00BF\u2010-\u2027\u202F\u2212\u4E00-\u9FFF\uAC00-\uD7A3]*$/;
/** Bounds are reported at `PARAGRAPH_FONT_SIZE`, and outlines are hinted at the drawn size. */
const BUNDLED_FONT_MARGIN_EM = 0.01;
/** Another font may offset any glyph: one with only a `kern` table does so by half of the kerning. */
const USER_FONT_MARGIN_EM = 0.25;
/** Listing the glyphs of a longer text would cost more than redrawing it. */
const MAX_TEXT_LENGTH = 100;

/** Returns the visible glyphs of the command's figure; null if the text is long, or their bounds cannot be known. */
export function listGlyphs(typesetter: Typesetter, command: DrawCommand, figure: TextFigure): Glyph[] | null {
  const { text, fontId } = figure.block;
  if (text.length > MAX_TEXT_LENGTH || !UNATTACHED_TEXT_PATTERN.test(text)) {
    return null;
  }

  const scale = figure.fontSize / PARAGRAPH_FONT_SIZE;
  const isBundled = BUNDLED_FONTS.some(font => font.id === fontId);
  const margin = (isBundled ? BUNDLED_FONT_MARGIN_EM : USER_FONT_MARGIN_EM) * figure.fontSize;
  const clip = getGlyphClip(command);
  const glyphs: Glyph[] = [];
  typesetter.getParagraph(figure, getFigureOpacity(command)).extendedVisit((_lineIndex, run) => {
    run?.font.dispose();
    run?.glyphs.forEach((id, index) => {
      const position = run.positions[index] as Point;
      const outline = run.bounds[index] as Rectangle;
      const bounds = intersectRectangles(clip, {
        x: figure.left + (run.origin.x + position.x + outline.x) * scale - margin,
        y: figure.top + (run.origin.y + position.y + outline.y) * scale - margin,
        width: outline.width * scale + 2 * margin,
        height: outline.height * scale + 2 * margin,
      });
      if (bounds && outline.width > 0) {
        glyphs.push({ id, bounds });
      }
    });
  });
  return glyphs;
}
