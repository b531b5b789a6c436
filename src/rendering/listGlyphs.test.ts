import type { DrawCommand, TextFigure } from '../engine/layout/drawCommand';
import { listGlyphs } from './listGlyphs';
import type { Typesetter } from './typesetter';

/** One glyph of 40 × 70 units and a space, as Android reports them: relative to the run's origin. */
const RUN = {
  font: { dispose: () => {} },
  origin: { x: 100, y: 90 },
  glyphs: [7, 3],
  positions: [
    { x: 20, y: 0 },
    { x: 70, y: 0 },
  ],
  bounds: [
    { x: 5, y: -70, width: 40, height: 70 },
    { x: 0, y: 0, width: 0, height: 0 },
  ],
};
const paragraph = {
  extendedVisit: (visitor: (lineIndex: number, run: object | null) => void) =>
    [RUN, null].forEach(run => visitor(0, run)),
};
const typesetter = { getParagraph: () => paragraph } as unknown as Typesetter;

function listGlyphsOf(text: string, fontId = 'inter') {
  const figure = { type: 'text', block: { text, fontId }, fontSize: 200, left: 10, top: 0 } as TextFigure;
  const command = { figures: [figure], width: 500, height: 240, overhang: 100, opacity: 1, shadow: null };
  return listGlyphs(typesetter, command as unknown as DrawCommand, figure);
}

test("a glyph's bounds are in the layer's coordinates, and a space has none", () => {
  expect(listGlyphsOf('1 ')).toEqual([{ id: 7, bounds: { x: 258, y: 38, width: 84, height: 144 } }]);
});

test("the bounds of an imported font's glyph allow for a shaping offset of a quarter em", () => {
  expect(listGlyphsOf('1 ', 'imported')).toEqual([{ id: 7, bounds: { x: 210, y: -10, width: 180, height: 240 } }]);
});

test.each([
  ['a combining accent', 'W\u0301'],
  ['an accented letter, which a font may compose', 'é'],
  ['joined letters', 'مساء'],
  ['more than 100 characters', '1'.repeat(101)],
])('a text with %s has no glyph list', (_name, text) => {
  expect(listGlyphsOf(text)).toBeNull();
});
