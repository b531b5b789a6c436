import type { TextProps } from '../../types/layer';
import type { TextValues } from '../template/resolvedLayer';
import type { Fill, TextBlock } from './drawCommand';
import type { LayerContent, MeasureText, TextMetrics } from './layerContent';

export type TextSpecification = Pick<TextValues, keyof TextProps>;

type MeasureBlock = (block: TextBlock) => TextMetrics;

interface FittedText {
  readonly block: TextBlock;
  readonly metrics: TextMetrics;
  readonly fontSize: number;
}

/** Every font's baseline is placed as if its capitals had this height, centred in the line. */
export const CAP_HEIGHT_EM = 0.7;
/** How far a glyph may extend from the middle of its line. Drawing is clipped there. */
const MAX_GLYPH_EXTENT_EM = 1.1;
const MIN_OVERHANG_EM = 0.5;
/** Extra paragraph width, so that rounding cannot wrap a line that fits. */
export const WRAP_TOLERANCE_EM = 0.02;
const MIN_SHRINK_SCALE = 0.4;
const SHRINK_SEARCH_STEP_COUNT = 6;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

function applyTextCase(text: string, textCase: TextProps['textCase']): string {
  switch (textCase) {
    case 'none':
      return text;
    case 'upper':
      return text.toUpperCase();
    case 'lower':
      return text.toLowerCase();
    case 'title':
      return text.toLowerCase().replace(/(^|[\s("“-])[^\s("“-]/g, wordStart => wordStart.toUpperCase());
  }
}

function wrapText(block: TextBlock, width: number, fontSize: number, measureBlock: MeasureBlock): FittedText {
  const wrappedBlock = { ...block, maxWidthEm: width / fontSize };
  return { block: wrappedBlock, metrics: measureBlock(wrappedBlock), fontSize };
}

/** Finds the largest size at which the text fits in `maxLines`, or else in its own lines, without breaking a word. */
function shrinkText(natural: FittedText, width: number, measureBlock: MeasureBlock): FittedText {
  const block = { ...natural.block, maxLines: natural.block.maxLines || natural.metrics.lineCount };
  const minSize = natural.fontSize * MIN_SHRINK_SCALE;
  const unwrappedSize = width / natural.metrics.widthEm;
  if (block.maxLines <= natural.metrics.lineCount) {
    return unwrappedSize >= minSize
      ? { ...natural, fontSize: unwrappedSize }
      : wrapText(block, width, minSize, measureBlock);
  }

  const wordFitSize = width / (natural.metrics.longestWordEm + WRAP_TOLERANCE_EM);
  let upperSize = Math.max(minSize, Math.min(natural.fontSize, wordFitSize));
  const largest = wrapText(block, width, upperSize, measureBlock);
  if (largest.metrics.lineCount <= block.maxLines) {
    return largest;
  }
  let best = wrapText(block, width, minSize, measureBlock);
  for (let step = 0; step < SHRINK_SEARCH_STEP_COUNT; step++) {
    const candidate = wrapText(block, width, (best.fontSize + upperSize) / 2, measureBlock);
    if (candidate.metrics.lineCount <= block.maxLines) {
      best = candidate;
    } else {
      upperSize = candidate.fontSize;
    }
  }
  return best;
}

function fitText(values: TextSpecification, text: string, measureBlock: MeasureBlock): FittedText {
  const block: TextBlock = {
    text,
    fontId: values.font,
    weight: Math.round(values.weight / 100) * 100,
    letterSpacingEm: values.letterSpacing / values.size,
    lineHeight: values.lineHeight,
    maxLines: Math.round(values.maxLines),
    maxWidthEm: 0,
  };
  const natural = { block, metrics: measureBlock(block), fontSize: values.size };
  if (values.width === 0 || natural.metrics.widthEm * values.size <= values.width) {
    return natural;
  }
  return values.overflow === 'shrink'
    ? shrinkText(natural, values.width, measureBlock)
    : wrapText(block, values.width, values.size, measureBlock);
}

/** Skia adds no ellipsis if the last visible line ends at a line break. Returns null in every other case. */
function truncateAtLineBreak(block: TextBlock, measureBlock: MeasureBlock): string | null {
  if (block.maxLines === 0) {
    return null;
  }
  const paragraphs = block.text.trimEnd().split('\n');
  let lineCount = 0;
  for (let index = 0; index < paragraphs.length - 1 && lineCount < block.maxLines; index++) {
    lineCount += measureBlock({ ...block, text: paragraphs[index] ?? '' }).lineCount;
    if (lineCount === block.maxLines) {
      return `${paragraphs.slice(0, index + 1).join('\n')}…`;
    }
  }
  return null;
}

export function layoutText(values: TextSpecification, fill: Fill, measureText: MeasureText): LayerContent {
  const text = applyTextCase(values.text, values.textCase);
  if (text === '' || values.size < 1) {
    return { width: values.width, height: values.size * values.lineHeight, figures: [], summary: text };
  }

  const measureBlock: MeasureBlock = block => measureText(block, { fill, alignment: values.alignment });
  const fitted = fitText(values, text, measureBlock);
  const truncatedText = truncateAtLineBreak(fitted.block, measureBlock);
  const { block, metrics, fontSize } = truncatedText === null ? fitted : fitText(values, truncatedText, measureBlock);
  const lineCount = Math.min(metrics.lineCount, block.maxLines || Infinity);
  const width = values.width || metrics.widthEm * fontSize;
  const paragraphWidthEm = block.maxWidthEm || metrics.widthEm + WRAP_TOLERANCE_EM;
  const baselineEm = (block.lineHeight + CAP_HEIGHT_EM) / 2;
  const left = (width - paragraphWidthEm * fontSize) * ALIGNMENT_FRACTIONS[values.alignment];
  const top = (baselineEm - metrics.baselineEm) * fontSize;
  return {
    width,
    height: lineCount * block.lineHeight * fontSize,
    figures: [{ type: 'text', block, fontSize, alignment: values.alignment, left, top, paragraphWidthEm, fill }],
    summary: text,
    baseline: baselineEm * fontSize,
    overhang: Math.max(MIN_OVERHANG_EM, MAX_GLYPH_EXTENT_EM - block.lineHeight / 2) * fontSize,
    isTextClipped: truncatedText !== null || lineCount < metrics.lineCount,
  };
}
