import type { SkColor, SkParagraph, SkTypeface, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { FALLBACK_FONT_ID } from '../constants/defaultAssets';
import type { TextBlock, TextFigure } from '../engine/layout/drawCommand';
import type { MeasureText, TextMetrics } from '../engine/layout/layerContent';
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
  /** Returns a paragraph laid out at `PARAGRAPH_FONT_SIZE`, valid until the next call. `color` is `#AARRGGBB`. */
  getParagraph(figure: TextFigure, color: string, opacity: number): SkParagraph;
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
const MEASURING_COLOR = Float32Array.of(0, 0, 0, 1);

function getBlockKey({ text, fontId, weight, letterSpacingEm, lineHeight, maxWidthEm }: TextBlock): string {
  return `${fontId}\n${weight} ${letterSpacingEm} ${lineHeight} ${maxWidthEm}\n${text}`;
}

export function createTypesetter(skia: Skia, catalog: AssetCatalog, cache: AssetCache): Typesetter {
  const providers = new Map<SkTypeface | null, SkTypefaceFontProvider>();
  const memoizeMetrics = createMemo<TextMetrics>(MAX_CACHED_METRICS_COUNT);
  const paragraphCache = createParagraphCache();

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

  function buildParagraph(block: TextBlock, color: SkColor, textAlign: TextAlign, maxLines: number): SkParagraph {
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

  function computeMetrics(block: TextBlock): TextMetrics {
    const paragraph = buildParagraph(block, MEASURING_COLOR, TextAlign.Left, 0);
    paragraph.layout(block.maxWidthEm * PARAGRAPH_FONT_SIZE || UNLIMITED_WIDTH);
    const lines = paragraph.getLineMetrics();
    const metrics = {
      widthEm: Math.max(paragraph.getMaxIntrinsicWidth(), 0) / PARAGRAPH_FONT_SIZE,
      longestWordEm: Math.max(paragraph.getMinIntrinsicWidth(), 0) / PARAGRAPH_FONT_SIZE,
      heightEm: paragraph.getHeight() / PARAGRAPH_FONT_SIZE,
      baselineEm: (lines[0]?.baseline ?? 0) / PARAGRAPH_FONT_SIZE,
      lineCount: Math.max(lines.length, 1),
    };
    paragraph.dispose();
    return metrics;
  }

  return {
    measureText: block =>
      block.text.length > MAX_CACHED_TEXT_LENGTH
        ? computeMetrics(block)
        : memoizeMetrics(getBlockKey(block), () => computeMetrics(block)),
    getParagraph({ block, alignment, paragraphWidthEm }, color, opacity) {
      const key = `${color} ${opacity} ${alignment} ${paragraphWidthEm} ${block.maxLines} ${getBlockKey(block)}`;
      return paragraphCache.getParagraph(key, () => {
        const paragraph = buildParagraph(block, toSkiaColor(color, opacity), TEXT_ALIGNS[alignment], block.maxLines);
        paragraph.layout(paragraphWidthEm * PARAGRAPH_FONT_SIZE);
        return paragraph;
      });
    },
    dispose() {
      paragraphCache.dispose();
      providers.forEach(provider => provider.dispose());
      providers.clear();
    },
  };
}
