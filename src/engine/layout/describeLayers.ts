import type { PlacedLayer } from './layerContent';

const MAX_DESCRIPTION_LENGTH = 500;
const MAX_SERIES_TEXT_COUNT = 24;
const MAX_GRID_LABEL_LENGTH = 2;

/** A month's dates or a row of weekday initials mean nothing when they are read out in sequence. */
function isGrid(texts: readonly string[]): boolean {
  return texts.length > MAX_SERIES_TEXT_COUNT || texts.every(text => text.length <= MAX_GRID_LABEL_LENGTH);
}

function appendTexts(texts: string[], layers: readonly PlacedLayer[], isInSeries: boolean): void {
  for (const { resolved, content } of layers) {
    const { kind } = resolved.compiled.layer;
    if (resolved.values.opacity === 0) {
      continue;
    }
    if (content.children) {
      const startIndex = texts.length;
      appendTexts(texts, content.children, isInSeries || kind === 'series');
      if (kind === 'series' && !isInSeries && isGrid(texts.slice(startIndex))) {
        texts.length = startIndex;
      }
    } else if (kind === 'text' && content.summary.trim() !== '') {
      texts.push(content.summary.trim());
    }
  }
}

/** Returns the visible text in drawing order, for a screen reader. */
export function describeLayers(layers: readonly PlacedLayer[]): string {
  const texts: string[] = [];
  appendTexts(texts, layers, false);
  return texts.join(', ').slice(0, MAX_DESCRIPTION_LENGTH).replace(/\s+/g, ' ');
}
