import type { SkColor, SkParagraph, SkTypeface, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { FALLBACK_FONT_ID } from '../constants/defaultAssets';
import type { TextBlock, TextFigure } from '../engine/layout/drawCommand';
import type { MeasureText, TextAppearance, TextMetrics } from '../engine/layout/layerContent';
import { createMemo } from '../utils/createMemo';
import { type AssetCache, getAssetKey } from './assetCache';
import type { AssetCatalog } from './assetCatalog';
import { toSkiaColor } from './paints';
import { createParagraphCache } from './paragraphCache';
import { FALLBACK_FONT_WEIGHT } from './sceneAssets';
import { type Skia, TextAlign } from './skiaTypes';

/** Shapes text with the fonts that are loaded. Create another after one is loaded or released. */
export interface Typesetter {
  readonly measureText: MeasureText;
  /**
   * Returns a paragraph laid out at `PARAGRAPH_FONT_SIZE`, valid until the next call or measurement. For a gradient
   * fill, it is opaque white, for use as a mask.
   */
  getParagraph(figure: TextFigure, opacity: number): SkParagraph;
  dispose(): void;
}

/** Skia rounds baselines and line heights to whole units, so text is laid out large and drawn scaled. */
export const PARAGRAPH_FONT_SIZE = 100;

const UNLIMITED_WIDTH = 1e7;
const MAX_CACHED_METRICS_COUNT = 500;
const MAX_CACHED_TEXT_LENGTH = 300;
const LAYER_FAMILY = 'inlay-layer';
const FALLBACK_FAMILY = 'inlay-fallback';
/** `sans-serif` is Android's system font. CanvasKit has no system fonts, and skips it. */
const FONT_FAMILIES = [LAYER_FAMILY, 'sans-serif', FALLBACK_FAMILY];
const TEXT_ALIGNS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };
const MASK_COLOR = '#FFFFFFFF';

/** Omits the width and the line limit, which affect only the line breaks. */
function getShapingKey({ text, fontId, weight, letterSpacingEm, lineHeight }: TextBlock): string {
  return `${fontId}\n${weight} ${letterSpacingEm} ${lineHeight}\n${text}`;
}

export function createTypesetter(skia: Skia, catalog: AssetCatalog, cache: AssetCache): Typesetter {
  const providers = new Map<SkTypeface | null, SkTypefaceFontProvider>();
  const memoizeMetrics = createMemo<TextMetrics>(MAX_CACHED_METRICS_COUNT);
  const paragraphCache = createParagraphCache();
  const layoutWidths = new WeakMap<SkParagraph, number>();

  function findTypeface(fontId: string, weight: number): SkTypeface | null {
    const file = catalog.findFontFile(fontId, weight);
    return (file && cache.findAsset(getAssetKey(file))?.typeface) ?? null;
  }

  // A provider cannot unregister a typeface, so each typeface has its own.
  function getProvider(typeface: SkTypeface | null): SkTypefaceFontProvider {
    let provider = providers.get(typeface);
    if (!provider) {
      provider = skia.TypefaceFontProvider.Make();
      const fallbackTypeface = findTypeface(FALLBACK_FONT_ID, FALLBACK_FONT_WEIGHT);
      if (typeface) {
        provider.registerFont(typeface, LAYER_FAMILY);
      }
      if (fallbackTypeface) {
        provider.registerFont(fallbackTypeface, FALLBACK_FAMILY);
      }
      providers.set(typeface, provider);
    }
    return provider;
  }

  function buildParagraph(block: TextBlock, color: SkColor, textAlign: TextAlign): SkParagraph {
    const { maxLines } = block;
    const textStyle = {
      color,
      fontFamilies: FONT_FAMILIES,
      fontSize: PARAGRAPH_FONT_SIZE,
      fontStyle: { weight: block.weight },
      letterSpacing: block.letterSpacingEm * PARAGRAPH_FONT_SIZE,
      heightMultiplier: block.lineHeight,
      halfLeading: true,
    };
    const builder = skia.ParagraphBuilder.Make(
      { textStyle, textAlign, replaceTabCharacters: true, ...(maxLines > 0 && { maxLines, ellipsis: '…' }) },
      getProvider(findTypeface(block.fontId, block.weight)),
    );
    const paragraph = builder.pushStyle(textStyle).addText(block.text).build();
    // The builder has no `dispose` on Android, although its type declares one.
    builder.dispose?.();
    return paragraph;
  }

  function layoutParagraph(
    block: TextBlock,
    { fill, alignment }: TextAppearance,
    opacity: number,
    width: number,
  ): SkParagraph {
    const [color, alpha] = typeof fill === 'string' ? [fill, opacity] : [MASK_COLOR, 1];
    const key = `${color} ${alpha} ${alignment} ${block.maxLines} ${getShapingKey(block)}`;
    const paragraph = paragraphCache.getParagraph(key, () =>
      buildParagraph(block, toSkiaColor(color, alpha), TEXT_ALIGNS[alignment]),
    );
    if (layoutWidths.get(paragraph) !== width) {
      paragraph.layout(width);
      layoutWidths.set(paragraph, width);
    }
    return paragraph;
  }

  function computeMetrics(block: TextBlock, appearance: TextAppearance): TextMetrics {
    const width = block.maxWidthEm * PARAGRAPH_FONT_SIZE || UNLIMITED_WIDTH;
    const paragraph = layoutParagraph({ ...block, maxLines: 0 }, appearance, 1, width);
    const lines = paragraph.getLineMetrics();
    return {
      widthEm: Math.max(paragraph.getMaxIntrinsicWidth(), 0) / PARAGRAPH_FONT_SIZE,
      longestWordEm: Math.max(paragraph.getMinIntrinsicWidth(), 0) / PARAGRAPH_FONT_SIZE,
      heightEm: paragraph.getHeight() / PARAGRAPH_FONT_SIZE,
      baselineEm: (lines[0]?.baseline ?? 0) / PARAGRAPH_FONT_SIZE,
      lineCount: Math.max(lines.length, 1),
    };
  }

  return {
    measureText: (block, appearance) =>
      block.text.length > MAX_CACHED_TEXT_LENGTH
        ? computeMetrics(block, appearance)
        : memoizeMetrics(`${block.maxWidthEm} ${getShapingKey(block)}`, () => computeMetrics(block, appearance)),
    getParagraph: (figure, opacity) =>
      layoutParagraph(figure.block, figure, opacity, figure.paragraphWidthEm * PARAGRAPH_FONT_SIZE),
    dispose() {
      paragraphCache.dispose();
      providers.forEach(provider => provider.dispose());
      providers.clear();
    },
  };
}
