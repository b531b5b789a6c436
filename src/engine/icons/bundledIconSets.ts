import { SYMBOL_FONT } from '../../constants/bundledFonts';
import { DEFAULT_ICON_SET_IDS } from '../../constants/defaultAssets';
import type { IconSet } from '../../types/assets';
import type { IconMode } from '../../types/layer';
import { ICON_KEYS, UNKNOWN_ICON_KEY } from './iconKeys';
import { getSymbolGlyph, STATIC_ICON_NAMES, type SymbolName } from './symbols';

/** Each row holds a key, its symbol, and its image in `icons/weather`. */
const WEATHER_ICONS: readonly (readonly [string, SymbolName, string])[] = [
  ['800', 'weather-sunny', '01d'],
  ['800n', 'weather-night', '01n'],
  ['801', 'weather-partly-cloudy', '02d'],
  ['801n', 'weather-night-partly-cloudy', '02n'],
  ['802', 'weather-partly-cloudy', '03d'],
  ['802n', 'weather-night-partly-cloudy', '03n'],
  ['804', 'weather-cloudy', '04'],
  ['741', 'weather-fog', '15'],
  ['300', 'weather-rainy', '46'],
  ['520', 'weather-partly-rainy', '05d'],
  ['520n', 'weather-rainy', '05n'],
  ['500', 'weather-pouring', '09'],
  ['502', 'weather-pouring', '10'],
  ['611', 'weather-snowy-rainy', '12'],
  ['600', 'weather-snowy', '13'],
  ['602', 'weather-snowy-heavy', '50'],
  ['200', 'weather-lightning-rainy', '22'],
  ['771', 'weather-windy', '04'],
];

const MOON_PRINCIPAL_SYMBOLS = ['moon-new', 'moon-first-quarter', 'moon-full', 'moon-last-quarter'];
const MOON_INTERMEDIATE_SYMBOLS = [
  'moon-waxing-crescent',
  'moon-waxing-gibbous',
  'moon-waning-gibbous',
  'moon-waning-crescent',
];
const BATTERY_SYMBOLS: Readonly<Record<string, SymbolName>> = { 0: 'battery-outline', 100: 'battery' };

function getMoonSymbol(key: string): SymbolName {
  const quarter = Number(key) * 4;
  const symbols = Number.isInteger(quarter) ? MOON_PRINCIPAL_SYMBOLS : MOON_INTERMEDIATE_SYMBOLS;
  return symbols[Math.floor(quarter)] as SymbolName;
}

function declareGlyphSet(mode: IconMode, name: string, symbols: readonly (readonly [string, SymbolName])[]): IconSet {
  const map = Object.fromEntries(symbols.map(([key, symbol]) => [key, getSymbolGlyph(symbol)]));
  return { id: DEFAULT_ICON_SET_IDS[mode], name, type: 'ttf', mode, origin: 'bundled', fontId: SYMBOL_FONT.id, map };
}

function declareImageSet(mode: IconMode, name: string, images: readonly (readonly [string, string])[]): IconSet {
  const map = Object.fromEntries(images.map(([key, image]) => [key, `icons/${mode}/${image}.png`]));
  return { id: `${mode}-colour`, name, type: 'png', mode, origin: 'bundled', fontId: null, map };
}

/** Every glyph of `SYMBOL_FONT`, by name. */
export const SYMBOL_ICON_SET = declareGlyphSet(
  'static',
  'Symbols',
  STATIC_ICON_NAMES.map(name => [name, name]),
);

export const BUNDLED_ICON_SETS: readonly IconSet[] = [
  SYMBOL_ICON_SET,
  declareGlyphSet('weather', 'Outline weather', [
    ...WEATHER_ICONS.map(([key, symbol]) => [key, symbol] as const),
    [UNKNOWN_ICON_KEY, 'cloud-off-outline'],
  ]),
  declareImageSet(
    'weather',
    'Colour weather',
    WEATHER_ICONS.map(([key, , image]) => [key, image]),
  ),
  declareGlyphSet(
    'battery',
    'Outline battery',
    ICON_KEYS.battery.map(({ key }) => [key, BATTERY_SYMBOLS[key] ?? (`battery-${key}` as SymbolName)]),
  ),
  declareImageSet(
    'battery',
    'Colour battery',
    ICON_KEYS.battery.map(({ key }) => [key, key]),
  ),
  declareGlyphSet(
    'moon',
    'Outline moon',
    ICON_KEYS.moon.map(({ key }) => [key, getMoonSymbol(key)]),
  ),
  declareImageSet(
    'moon',
    'Colour moon',
    ICON_KEYS.moon.map(({ key }, index) => [key, String(index)]),
  ),
];

const BUNDLED_IMAGE_PATHS: ReadonlySet<string> = new Set(
  BUNDLED_ICON_SETS.flatMap(iconSet => (iconSet.type === 'png' ? Object.values(iconSet.map) : [])),
);

/** Whether a value of `IconSet.map` is an `AssetStore` path. Any other image is a file in the bitmap directory. */
export function isBundledIconImage(entry: string): boolean {
  return BUNDLED_IMAGE_PATHS.has(entry);
}
