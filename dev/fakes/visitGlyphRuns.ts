import type { ParagraphExtendedVisitor, ParagraphVisitorInfo, SkFont } from '@shopify/react-native-skia';
import type { CanvasKit, GlyphRun, Paragraph } from 'canvaskit-wasm';

function convertRun(canvasKit: CanvasKit, run: GlyphRun, isBold: boolean): ParagraphVisitorInfo {
  const { typeface, size, glyphs, positions, offsets } = run;
  const font = new canvasKit.Font(typeface, size);
  // CanvasKit does not report whether a bold run is emboldened, and emboldened bounds contain the plain ones.
  font.setEmbolden(isBold);
  const edges = font.getGlyphBounds(glyphs);
  font.delete();
  typeface.delete();
  return {
    font: { dispose: () => {} } as SkFont,
    origin: { x: 0, y: 0 },
    advance: { width: positions[2 * glyphs.length]! - positions[0]!, height: size },
    glyphs: Array.from(glyphs),
    positions: Array.from(glyphs, (_, index) => ({ x: positions[2 * index]!, y: positions[2 * index + 1]! })),
    bounds: Array.from(glyphs, (_, index) => {
      const [left = 0, top = 0, right = 0, bottom = 0] = edges.subarray(4 * index);
      return { x: left, y: top, width: right - left, height: bottom - top };
    }),
    utf8Starts: Array.from(offsets.subarray(0, glyphs.length)),
    flags: 0,
  };
}

/**
 * `SkParagraph.extendedVisit`, which React Native Skia has only on a device. Unlike there, the positions include the
 * shaping offsets, and a run's `font` can only be disposed of.
 */
export function visitGlyphRuns(
  canvasKit: CanvasKit,
  paragraph: Paragraph,
  isBold: boolean,
  visitor: ParagraphExtendedVisitor,
): void {
  paragraph.getShapedLines().forEach(({ runs }, lineIndex) => {
    runs.forEach(run => visitor(lineIndex, convertRun(canvasKit, run, isBold)));
    visitor(lineIndex, null);
  });
}
