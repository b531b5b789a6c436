import { useMemo } from 'react';
import { BUNDLED_FONTS } from '../../constants/bundledFonts';
import type { Font } from '../../types/assets';
import { useStoredData } from '../useStoredData';

/** The bundled fonts, then the user's. */
export function useFonts(): readonly Font[] {
  const userFonts = useStoredData('fonts');
  return useMemo(() => [...BUNDLED_FONTS, ...userFonts], [userFonts]);
}
