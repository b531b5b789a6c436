import { readFileSync } from 'node:fs';
import { isKnownTimeZone } from '../time/zones';
import { decodeCityList, findCityOfTimeZone, findNearestCity, searchCities } from './cities';
import { createSearchKey } from './createSearchKey';
import { describeCoordinates } from './describeCoordinates';
import { listNearbyTimeZones, searchTimeZones } from './timeZoneSearch';

const cities = decodeCityList(JSON.parse(readFileSync('src/assets/data/cities.json', 'utf8')));

describe('the bundled list', () => {
  test('has only zones that the time zone database knows', () => {
    expect(cities.filter(city => !isKnownTimeZone(city.tz))).toEqual([]);
  });

  test('has the search keys that createSearchKey gives', () => {
    expect(cities.filter(city => city.searchKey !== createSearchKey(city.name))).toEqual([]);
  });
});

describe('searchCities', () => {
  test.each([
    ['sao paulo', 'São Paulo'],
    ['  SÃO   PAULO ', 'São Paulo'],
    ['lodz', 'Łódź'],
    ['izmir', 'İzmir'],
    ['st. petersburg', 'Saint Petersburg'],
    ['new york', 'New York City'],
    ['München', 'Munich'],
    ['cologne', 'Köln'],
    ['janeiro', 'Rio de Janeiro'],
    ['japan', 'Tokyo'],
  ])('puts the best match for %j first: %s', (query, expectedName) => {
    expect(searchCities(cities, query)[0]?.name).toBe(expectedName);
  });

  test('orders cities of the same name by population', () => {
    const [first, second] = searchCities(cities, 'london');
    expect([first?.region, second?.region]).toEqual(['United Kingdom', 'Canada']);
  });

  test('narrows by a country after the name', () => {
    expect(searchCities(cities, 'London, Canada').map(city => city.tz)).toEqual(['America/Toronto']);
  });

  test.each(['', ' , ', 'qqqq', '(*'])('finds nothing for %j', query => {
    expect(searchCities(cities, query)).toEqual([]);
  });
});

describe('findCityOfTimeZone', () => {
  test.each([
    ['Europe/London', 'London'],
    ['Asia/Kolkata', 'Kolkata'],
    ['Asia/Calcutta', 'Kolkata'],
    ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
    ['Pacific/Honolulu', 'Honolulu'],
  ])('suggests for %s: %s', (timeZone, expectedName) => {
    expect(findCityOfTimeZone(cities, timeZone)?.name).toBe(expectedName);
  });

  test('suggests nothing for UTC', () => {
    expect(findCityOfTimeZone(cities, 'UTC')).toBeNull();
  });
});

test('findNearestCity finds nothing far from every city', () => {
  expect(findNearestCity(cities, { lat: 25, lon: 10 })).toBeNull();
});

describe('describeCoordinates', () => {
  test('proposes the nearest city and its zone', () => {
    expect(describeCoordinates(cities, { lat: 48.85, lon: 2.35 })).toMatchObject({ name: 'Paris', tz: 'Europe/Paris' });
  });

  test('names a remote point by its coordinates', () => {
    expect(describeCoordinates(cities, { lat: -25.34, lon: 131.04 })).toMatchObject({
      name: '25.34° S, 131.04° E',
      tz: 'Australia/Darwin',
    });
  });
});

describe('time zones', () => {
  test('lists the zone across the nearest border after the present zone', () => {
    const borderTown = { name: 'Elvas', lat: 38.88, lon: -7.16, tz: 'Europe/Madrid' };
    expect(listNearbyTimeZones(cities, borderTown).slice(0, 2)).toEqual(['Europe/Madrid', 'Europe/Lisbon']);
  });

  test.each([
    ['los angeles', 'America/Los_Angeles'],
    ['mumbai', 'Asia/Kolkata'],
    ['utc', 'UTC'],
  ])('finds by %j: %s', (query, expectedZone) => {
    expect(searchTimeZones(cities, query)[0]).toBe(expectedZone);
  });
});
