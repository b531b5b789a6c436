import type { SkParagraph } from '@shopify/react-native-skia';

/** Keeps laid-out paragraphs, because shaping a text costs about as much as drawing it. */
export interface ParagraphCache {
  /** The paragraph stays valid until the next call. `createParagraph` must depend on nothing but `key`. */
  getParagraph(key: string, createParagraph: () => SkParagraph): SkParagraph;
  dispose(): void;
}

/** A key contains its text, so the keys' total length bounds the memory. This is about 100 short texts. */
const MAX_TOTAL_KEY_LENGTH = 8000;

export function createParagraphCache(): ParagraphCache {
  /** Least recently used first. */
  const paragraphs = new Map<string, SkParagraph>();
  let totalKeyLength = 0;

  function evictUntil(maxKeyLength: number): void {
    for (const [key, paragraph] of paragraphs) {
      if (totalKeyLength <= maxKeyLength) return;
      paragraph.dispose();
      paragraphs.delete(key);
      totalKeyLength -= key.length;
    }
  }

  return {
    getParagraph(key, createParagraph) {
      const paragraph = paragraphs.get(key) ?? createParagraph();
      if (!paragraphs.delete(key)) {
        evictUntil(MAX_TOTAL_KEY_LENGTH - key.length);
        totalKeyLength += key.length;
      }
      paragraphs.set(key, paragraph);
      return paragraph;
    },
    dispose: () => evictUntil(0),
  };
}
