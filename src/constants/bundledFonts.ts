import type { Font } from '../types/assets';

export const FONT_WEIGHT_NAMES = {
  100: 'Thin',
  200: 'ExtraLight',
  300: 'Light',
  400: 'Regular',
  500: 'Medium',
  600: 'SemiBold',
  700: 'Bold',
  800: 'ExtraBold',
  900: 'Black',
} as const;

type FontWeight = keyof typeof FONT_WEIGHT_NAMES;

function declareFont(id: string, name: string, weights: readonly FontWeight[]): Font {
  const getPath = (weight: FontWeight): string => `fonts/${name.replace(/ /g, '')}-${FONT_WEIGHT_NAMES[weight]}.ttf`;
  const weightPaths = Object.fromEntries(weights.map(weight => [weight, getPath(weight)]));
  return { id, name, origin: 'bundled', path: getPath(400), weightPaths };
}

export const BUNDLED_FONTS: readonly Font[] = [
  declareFont('outfit', 'Outfit', [200, 300, 400, 500, 600, 700, 900]),
  declareFont('inter', 'Inter', [300, 400, 600, 700]),
  declareFont('nunito', 'Nunito', [400, 700, 900]),
  declareFont('dm-serif-display', 'DM Serif Display', [400]),
  declareFont('bebas-neue', 'Bebas Neue', [400]),
  declareFont('jetbrains-mono', 'JetBrains Mono', [400, 700]),
  declareFont('doto', 'Doto', [400, 900]),
  declareFont('pacifico', 'Pacifico', [400]),
];

/** The glyphs of the bundled font-based icon sets. It has no letters, so it is not offered for text. */
export const SYMBOL_FONT: Font = { id: 'symbols', name: 'Symbols', origin: 'bundled', path: 'icons/Symbols.ttf' };
