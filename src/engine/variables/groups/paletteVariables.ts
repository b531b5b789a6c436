import type { Palette, Readings } from '../../../types/snapshot';
import { createVariableFactory, type VariableDefinition } from '../variableDefinition';

/** For Android 11 and earlier, which derive no colours from the wallpaper. */
const FIXED_PALETTES: NonNullable<Readings['palette']> = {
  light: {
    primary: '#FF006D37',
    onPrimary: '#FFFFFFFF',
    secondary: '#FF506352',
    surface: '#FFF0F5ED',
    onSurface: '#FF181D18',
    outline: '#FF717970',
  },
  dark: {
    primary: '#FF2ED373',
    onPrimary: '#FF00391A',
    secondary: '#FFB7CCB7',
    surface: '#FF101511',
    onSurface: '#FFDFE4DC',
    outline: '#FF8B9389',
  },
};

const defineVariable = createVariableFactory<Palette>(
  { group: 'Colours', source: 'palette', triggers: ['appearance'] },
  ({ palette, isDarkMode }) => (palette ?? FIXED_PALETTES)[isDarkMode ? 'dark' : 'light'],
);

export const PALETTE_VARIABLES: readonly VariableDefinition[] = [
  defineVariable('palette.primary', 'color', 'Main wallpaper colour', palette => palette.primary),
  defineVariable('palette.onPrimary', 'color', 'Text on the main colour', palette => palette.onPrimary),
  defineVariable('palette.secondary', 'color', 'Second wallpaper colour', palette => palette.secondary),
  defineVariable('palette.surface', 'color', 'Background', palette => palette.surface),
  defineVariable('palette.onSurface', 'color', 'Text on the background', palette => palette.onSurface),
  defineVariable('palette.outline', 'color', 'Outline', palette => palette.outline),
];
