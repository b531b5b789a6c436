// Usage: npx tsx dev/tools/generateCityList.ts cities500.txt > src/assets/data/cities.json
import { readFileSync } from 'node:fs';
import type { CityListFile } from '../../src/engine/locations/cities';
import { roundCoordinates } from '../../src/engine/locations/coordinates';
import { createSearchKey } from '../../src/engine/locations/createSearchKey';

const MIN_POPULATION = 150_000;
const MIN_ALIASED_POPULATION = 500_000;
/** Districts of a city, and historical, abandoned or destroyed places. */
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLH', 'PPLQ', 'PPLW'];
const ALIAS_KEY_PATTERN = /^[a-z][a-z ]{2,15}$/;
const COMMON_COUNTRY_NAMES: Readonly<Record<string, string>> = { US: 'usa', GB: 'uk', AE: 'uae', TR: 'turkey' };

interface GeoName {
  readonly name: string;
  readonly otherNames: readonly string[];
  readonly lat: number;
  readonly lon: number;
  readonly featureCode: string;
  readonly countryCode: string;
  readonly stateCode: string;
  readonly population: number;
  readonly timeZone: string;
}

function parseGeoName(line: string): GeoName {
  const columns = line.split('\t');
  const getColumn = (index: number): string => columns[index] ?? '';
  return {
    name: getColumn(1),
    // Lower-case alternate names are machine transliterations, and upper-case ones are airport codes.
    otherNames: [getColumn(2), ...getColumn(3).split(',')].filter(name => /^\p{Lu}.*\p{Ll}/u.test(name)),
    lat: Number(getColumn(4)),
    lon: Number(getColumn(5)),
    featureCode: getColumn(7),
    countryCode: getColumn(8),
    stateCode: getColumn(10),
    population: Number(getColumn(14)),
    timeZone: getColumn(17),
  };
}

function isCapital(place: GeoName): boolean {
  return place.featureCode === 'PPLC';
}

function selectCities(places: readonly GeoName[]): GeoName[] {
  const seenTimeZones = new Set<string>();
  return places
    .filter(place => place.timeZone !== '' && !EXCLUDED_FEATURE_CODES.includes(place.featureCode))
    .sort((left, right) => right.population - left.population)
    .filter(place => {
      const isLargestInZone = !seenTimeZones.has(place.timeZone);
      seenTimeZones.add(place.timeZone);
      return isLargestInZone || isCapital(place) || place.population >= MIN_POPULATION;
    });
}

function formatAliasKeys(city: GeoName): string {
  if (city.population < MIN_ALIASED_POPULATION && !isCapital(city)) {
    return '';
  }
  const keys = new Set(city.otherNames.map(createSearchKey).filter(key => ALIAS_KEY_PATTERN.test(key)));
  keys.delete(createSearchKey(city.name));
  return keys.size === 0 ? '' : `|${[...keys].join('|')}|`;
}

function encodeCityList(cities: readonly GeoName[]): CityListFile {
  const countryNames = new Intl.DisplayNames('en-GB', { type: 'region' });
  const getRegion = ({ countryCode, stateCode }: GeoName): string =>
    (countryCode === 'US' ? `${stateCode}, ` : '') + countryNames.of(countryCode);
  const regionKeys = new Map(
    cities.map(city => [
      getRegion(city),
      createSearchKey(`${getRegion(city)} ${COMMON_COUNTRY_NAMES[city.countryCode] ?? ''}`),
    ]),
  );
  const regionNames = [...regionKeys.keys()];
  const timeZones = [...new Set(cities.map(city => city.timeZone))];
  return {
    regions: [...regionKeys],
    timeZones,
    cities: cities.map(city => {
      const { lat, lon } = roundCoordinates(city, 3);
      const regionIndex = regionNames.indexOf(getRegion(city));
      const timeZoneIndex = timeZones.indexOf(city.timeZone);
      return [city.name, lat, lon, regionIndex, timeZoneIndex, createSearchKey(city.name), formatAliasKeys(city)];
    }),
  };
}

const [inputPath] = process.argv.slice(2);
if (inputPath === undefined) {
  throw new Error('Expected the path of the GeoNames file cities500.txt as the first argument');
}
const places = readFileSync(inputPath, 'utf8').split('\n').map(parseGeoName);
const json = JSON.stringify(encodeCityList(selectCities(places)));
// `readCities` requires ASCII.
console.log(json.replace(/[^ -~]/g, character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`));
