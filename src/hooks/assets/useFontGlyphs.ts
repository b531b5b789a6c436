import { listFontGlyphs } from '../../tasks/assets/listFontGlyphs';
import type { Font } from '../../types/assets';
import { useLoadedValue } from '../useLoadedValue';

/** Null while the font is being read; empty if it cannot be. */
export function useFontGlyphs(font: Font): readonly string[] | null {
  const { status, value } = useLoadedValue(listFontGlyphs, font);
  return status === 'failed' ? [] : value;
}
