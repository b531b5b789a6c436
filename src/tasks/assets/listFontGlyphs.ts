import { decodeTypeface } from '../../rendering/assetDecoding';
import type { Font } from '../../types/assets';
import type { Runtime } from '../runtime';

/** Letters and symbols, the private use area, emoji, and the start of the supplementary private use area. */
const CODE_POINT_RANGES = [
  [0x21, 0x2bff],
  [0xe000, 0xf8ff],
  [0x1f300, 0x1faff],
  [0xf0000, 0xf1fff],
] as const;

/** Lists the characters that the font can draw, in the ranges that icon fonts use. Empty if its file is unusable. */
export async function listFontGlyphs({ services }: Runtime, { origin, path }: Font): Promise<string[]> {
  const bytes = await (origin === 'bundled' ? services.assetStore.readAsset(path) : services.fileStore.readBytes(path));
  const typeface = bytes && decodeTypeface(services.skia, bytes);
  if (!typeface) return [];

  const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
  );
  const glyphIds = typeface.getGlyphIDs(characters.join(''), characters.length);
  typeface.dispose();
  return characters.filter((character, index) => glyphIds[index] !== 0 && character.trim() !== '');
}
