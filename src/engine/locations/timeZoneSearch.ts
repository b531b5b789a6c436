import type { NewLocation } from '../../types/location';
import { searchCities, type City } from './cities';
import { getDistanceKm } from './coordinates';
import { createSearchKey } from './createSearchKey';

const MAX_RESULT_COUNT = 20;

/** `America/Argentina/Buenos_Aires` gives `America / Argentina / Buenos Aires`. */
export function formatTimeZoneName(timeZone: string): string {
  return timeZone.replace(/_/g, ' ').replace(/\//g, ' / ');
}

function listUniqueZones(timeZones: readonly string[]): string[] {
  return [...new Set(timeZones)].slice(0, MAX_RESULT_COUNT);
}

/** The location's own zone, then the others by distance: a wrong lookup is usually off by one border. */
export function listNearbyTimeZones(cities: readonly City[], location: NewLocation): string[] {
  const zonesByDistance = cities
    .map(city => ({ timeZone: city.tz, distanceKm: getDistanceKm(city, location) }))
    .sort((left, right) => left.distanceKm - right.distanceKm)
    .map(entry => entry.timeZone);
  return listUniqueZones([location.tz, ...zonesByDistance]);
}

/** Matches the zone's name, or a city or country in the zone. */
export function searchTimeZones(cities: readonly City[], query: string): string[] {
  const queryKey = createSearchKey(query);
  const allZones = [...new Set(['UTC', ...cities.map(city => city.tz)])];
  return listUniqueZones([
    ...allZones.filter(timeZone => ` ${createSearchKey(timeZone)}`.includes(` ${queryKey}`)),
    ...searchCities(cities, query).map(city => city.tz),
  ]);
}
