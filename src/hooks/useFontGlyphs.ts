import { useEffect, useState } from 'react';
import { listFontGlyphs } from '../tasks/assets/listFontGlyphs';
import type { Font } from '../types/assets';
import { useRuntime } from './useRuntime';

/** Null while the font is being read; empty if it cannot be. */
export function useFontGlyphs(font: Font): readonly string[] | null {
  const runtime = useRuntime();
  const [glyphs, setGlyphs] = useState<readonly string[] | null>(null);

  useEffect(() => {
    listFontGlyphs(runtime, font).then(setGlyphs, () => setGlyphs([]));
  }, [runtime, font]);

  return glyphs;
}
