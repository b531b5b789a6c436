/** Each name applies to the OpenWeatherMap ids from its own up to the next entry's. */
const CONDITION_NAMES: readonly (readonly [firstCode: number, name: string | null])[] = [
  [200, 'Thunderstorm'],
  [300, 'Drizzle'],
  [400, null],
  [500, 'Light rain'],
  [501, 'Rain'],
  [502, 'Heavy rain'],
  [511, 'Freezing rain'],
  [520, 'Light showers'],
  [521, 'Showers'],
  [522, 'Heavy showers'],
  [531, 'Showers'],
  [600, 'Light snow'],
  [601, 'Snow'],
  [602, 'Heavy snow'],
  [611, 'Sleet'],
  [620, 'Snow showers'],
  [701, 'Mist'],
  [711, 'Smoke'],
  [721, 'Haze'],
  [731, 'Dust'],
  [741, 'Fog'],
  [751, 'Sand'],
  [761, 'Dust'],
  [762, 'Volcanic ash'],
  [771, 'Squalls'],
  [781, 'Tornado'],
  [800, 'Clear'],
  [801, 'Mostly clear'],
  [802, 'Partly cloudy'],
  [803, 'Mostly cloudy'],
  [804, 'Cloudy'],
  [805, null],
];

/** Returns null for a code that is in no OpenWeatherMap group. */
export function getWeatherConditionName(code: number): string | null {
  return CONDITION_NAMES.filter(([firstCode]) => firstCode <= code).pop()?.[1] ?? null;
}
