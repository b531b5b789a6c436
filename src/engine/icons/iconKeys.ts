import type { IconSet } from '../../types/assets';
import type { IconMode } from '../../types/layer';
import { capitalize } from '../../utils/capitalize';
import { STATIC_ICON_NAMES } from './symbols';

export interface IconKey {
  readonly key: string;
  readonly label: string;
}

/** The key for a binding that is unavailable or not a number. */
export const UNKNOWN_ICON_KEY = 'unknown';
const NIGHT_SUFFIX = 'n';
const MOON_KEY_COUNT = 16;
const MOON_PRINCIPAL_PHASES = ['New moon', 'First quarter', 'Full moon', 'Last quarter'];
const MOON_INTERMEDIATE_PHASES = ['Waxing crescent', 'Waxing gibbous', 'Waning gibbous', 'Waning crescent'];

/** Each row holds the last OpenWeatherMap code of a range, and the code whose icon the range shares. */
const WEATHER_CODE_RANGES: readonly (readonly [lastCode: number, iconCode: number])[] = [
  [299, 200],
  [499, 300],
  [501, 500],
  [504, 502],
  [511, 611],
  [599, 520],
  [601, 600],
  [602, 602],
  [616, 611],
  [699, 600],
  [762, 741],
  [799, 771],
  [800, 800],
  [801, 801],
  [803, 802],
  [804, 804],
];

const UNKNOWN_KEY: IconKey = { key: UNKNOWN_ICON_KEY, label: 'No data' };

const WEATHER_KEYS: readonly IconKey[] = [
  { key: '800', label: 'Clear' },
  { key: '800n', label: 'Clear, night' },
  { key: '801', label: 'Mostly clear' },
  { key: '801n', label: 'Mostly clear, night' },
  { key: '802', label: 'Partly cloudy' },
  { key: '802n', label: 'Partly cloudy, night' },
  { key: '804', label: 'Cloudy' },
  { key: '741', label: 'Fog' },
  { key: '300', label: 'Drizzle' },
  { key: '520', label: 'Showers' },
  { key: '520n', label: 'Showers, night' },
  { key: '500', label: 'Rain' },
  { key: '502', label: 'Heavy rain' },
  { key: '611', label: 'Sleet' },
  { key: '600', label: 'Snow' },
  { key: '602', label: 'Heavy snow' },
  { key: '200', label: 'Thunderstorm' },
  { key: '771', label: 'Squalls' },
  UNKNOWN_KEY,
];

function createMoonKey(index: number): IconKey {
  const phase = index / MOON_KEY_COUNT;
  const quarterIndex = Math.floor(phase * 4);
  const illuminationPct = Math.round(50 * (1 - Math.cos(2 * Math.PI * phase)));
  const label = Number.isInteger(phase * 4)
    ? `${MOON_PRINCIPAL_PHASES[quarterIndex]}`
    : `${MOON_INTERMEDIATE_PHASES[quarterIndex]}, ${illuminationPct}%`;
  return { key: String(phase), label };
}

function getStaticIconLabel(name: string): string {
  return capitalize(name).replace(/-/g, ' ');
}

/** The keys that a complete set of each mode maps, in display order. */
export const ICON_KEYS: Readonly<Record<IconMode, readonly IconKey[]>> = {
  static: STATIC_ICON_NAMES.map(name => ({ key: name, label: getStaticIconLabel(name) })),
  weather: WEATHER_KEYS,
  battery: [
    ...Array.from({ length: 11 }, (_, index) => ({ key: String(index * 10), label: `${index * 10}%` })),
    UNKNOWN_KEY,
  ],
  moon: Array.from({ length: MOON_KEY_COUNT }, (_, index) => createMoonKey(index)),
};

export function getIconLabel(mode: IconMode, key: string): string {
  return mode === 'static' ? getStaticIconLabel(key) : (ICON_KEYS[mode].find(item => item.key === key)?.label ?? key);
}

/** Whether a value of `IconSet.map` names an image rather than a glyph. */
export function isImageFileName(entry: string): boolean {
  return /\.(png|jpe?g)$/i.test(entry);
}

function listWeatherKeys(code: number, isNight: boolean): string[] {
  const iconCode = code >= 200 ? WEATHER_CODE_RANGES.find(([lastCode]) => code <= lastCode)?.[1] : undefined;
  if (iconCode === undefined) {
    return [UNKNOWN_ICON_KEY];
  }
  const dayKeys = [String(code), String(iconCode)];
  return isNight ? [...dayKeys.map(key => key + NIGHT_SUFFIX), ...dayKeys] : dayKeys;
}

/** Returns the set's numeric keys, nearest first. */
function sortKeysByDistance(iconSet: IconSet, getDistance: (level: number) => number): string[] {
  return Object.keys(iconSet.map)
    .filter(key => Number.isFinite(Number(key)))
    .sort((first, second) => getDistance(Number(first)) - getDistance(Number(second)));
}

function listCandidateKeys(iconSet: IconSet, binding: string, isNight: boolean): string[] {
  if (iconSet.mode === 'static') {
    return [binding, binding.trim().toLowerCase().replace(/\s+/g, '-')];
  }
  const value = parseFloat(binding.replace(',', '.'));
  if (!Number.isFinite(value)) {
    return [UNKNOWN_ICON_KEY];
  }
  switch (iconSet.mode) {
    case 'weather':
      return listWeatherKeys(value, isNight);
    case 'battery':
      return sortKeysByDistance(iconSet, level => Math.abs(level - value));
    case 'moon':
      return sortKeysByDistance(iconSet, phase => Math.abs(phase - value - Math.round(phase - value)));
  }
}

/** Returns the key of the set's icon for `binding`, or null if the set has none. */
export function findIconKey(iconSet: IconSet, binding: string, isNight: boolean): string | null {
  return listCandidateKeys(iconSet, binding, isNight).find(key => typeof iconSet.map[key] === 'string') ?? null;
}

/** Returns the values of an icon layer that select `key`: the inverse of `findIconKey`. */
export function getKeyBinding(mode: IconMode, key: string): { binding: string; isNight: boolean } {
  const isNight = mode === 'weather' && key !== UNKNOWN_ICON_KEY && key.endsWith(NIGHT_SUFFIX);
  return { binding: isNight ? key.slice(0, -NIGHT_SUFFIX.length) : key, isNight };
}

/** Returns the standard keys of the set's mode, then any others that it maps. A static set has only its own. */
export function listIconKeys({ mode, map }: IconSet): IconKey[] {
  const standardKeys = mode === 'static' ? [] : ICON_KEYS[mode].map(({ key }) => key);
  return [...new Set([...standardKeys, ...Object.keys(map)])].map(key => ({ key, label: getIconLabel(mode, key) }));
}
