import type { Coordinates } from '../../types/location';
import { getDistanceKm } from './coordinates';
import { createSearchKey } from './createSearchKey';

const MAX_RESULT_COUNT = 30;
const MAX_NEAREST_CITY_DISTANCE_KM = 25;
/** A shorter query would match the start of many unrelated foreign spellings. */
const MIN_ALIAS_PREFIX_LENGTH = 5;

/** The format of `assets/data/cities.json`. Search keys are precomputed, so that loading normalises no text. */
export interface CityListFile {
  readonly regions: readonly (readonly [name: string, searchKey: string])[];
  readonly timeZones: readonly string[];
  /** By descending population. */
  readonly cities: readonly (readonly [
    name: string,
    lat: number,
    lon: number,
    regionIndex: number,
    timeZoneIndex: number,
    searchKey: string,
    aliasKeys: string,
  ])[];
}

export interface City extends Coordinates {
  readonly name: string;
  /** The country, preceded by the state in the United States. */
  readonly region: string;
  readonly tz: string;
  readonly searchKey: string;
  readonly regionKey: string;
  /** The search keys of the city's other names, each between two `|`. */
  readonly aliasKeys: string;
}

export function decodeCityList({ regions, timeZones, cities }: CityListFile): City[] {
  return cities.map(([name, lat, lon, regionIndex, timeZoneIndex, searchKey, aliasKeys]) => {
    const [region, regionKey] = regions[regionIndex] ?? ['', ''];
    return { name, lat, lon, region, tz: timeZones[timeZoneIndex] ?? 'UTC', searchKey, regionKey, aliasKeys };
  });
}

function hasWordPrefixes(key: string, words: readonly string[]): boolean {
  return words.every(word => key.startsWith(word) || key.includes(` ${word}`));
}

/** In order of relevance. */
function createMatchers(queryKey: string): ((city: City) => boolean)[] {
  const words = queryKey.split(' ');
  const aliasPrefix = `|${queryKey}`;
  const exactAlias = `${aliasPrefix}|`;
  return [
    city => city.searchKey === queryKey,
    city => city.searchKey.startsWith(queryKey) || city.aliasKeys.includes(exactAlias),
    city => hasWordPrefixes(city.searchKey, words),
    city => hasWordPrefixes(`${city.searchKey} ${city.regionKey}`, words),
    city => queryKey.length >= MIN_ALIAS_PREFIX_LENGTH && city.aliasKeys.includes(aliasPrefix),
  ];
}

/** Ignores case, accents and punctuation. Equally relevant cities are ordered by population. */
export function searchCities(cities: readonly City[], query: string): City[] {
  const queryKey = createSearchKey(query);
  if (queryKey === '') {
    return [];
  }
  const results = new Set<City>();
  for (const isMatch of createMatchers(queryKey)) {
    if (results.size < MAX_RESULT_COUNT) {
      cities.filter(isMatch).forEach(city => results.add(city));
    }
  }
  return [...results].slice(0, MAX_RESULT_COUNT);
}

/** The city that `timeZone` is named after, or else its largest city. */
export function findCityOfTimeZone(cities: readonly City[], timeZone: string): City | null {
  const [area, ...nameSegments] = timeZone.split('/');
  const citiesWithName = searchCities(cities, nameSegments.pop() ?? '');
  return (
    citiesWithName.find(city => city.tz === timeZone) ??
    cities.find(city => city.tz === timeZone) ??
    // Android can report a zone by its former name, such as Asia/Calcutta.
    citiesWithName.find(city => city.tz.startsWith(`${area}/`)) ??
    null
  );
}

/** Null if no city is within `MAX_NEAREST_CITY_DISTANCE_KM` of `coordinates`. */
export function findNearestCity(cities: readonly City[], coordinates: Coordinates): City | null {
  const [nearest] = cities
    .map(city => ({ city, distanceKm: getDistanceKm(city, coordinates) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_NEAREST_CITY_DISTANCE_KM)
    .sort((left, right) => left.distanceKm - right.distanceKm);
  return nearest?.city ?? null;
}
