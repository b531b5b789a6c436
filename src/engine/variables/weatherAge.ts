import type { Snapshot } from '../../types/snapshot';
import type { WeatherCache } from '../../types/weather';
import { MS_PER_HOUR } from '../time/timeUnits';
import { resolveLocationReference } from './locationReferences';

/** A cache that is older than this is drawn dimmed. */
export const WEATHER_STALE_AGE_MS = 3 * MS_PER_HOUR;
/** A cache that is at least this old gives null values. */
export const WEATHER_EXPIRY_AGE_MS = 24 * MS_PER_HOUR;

export function findWeatherCache(snapshot: Snapshot, locationId: string): WeatherCache | null {
  return snapshot.weather?.find(cache => cache.locationId === locationId) ?? null;
}

function getAgeMs(cache: WeatherCache, nowMs: number): number {
  return nowMs - Date.parse(cache.fetchedAt);
}

export function isWeatherExpired(cache: WeatherCache, nowMs: number): boolean {
  return getAgeMs(cache, nowMs) >= WEATHER_EXPIRY_AGE_MS;
}

/** Returns whether the cache of any of `locationReferences` is older than `WEATHER_STALE_AGE_MS`. */
export function isWeatherStale(snapshot: Snapshot, locationReferences: Iterable<string>): boolean {
  return [...locationReferences].some(reference => {
    const location = resolveLocationReference(reference, snapshot.locations);
    const cache = location && findWeatherCache(snapshot, location.id);
    return cache !== null && getAgeMs(cache, snapshot.nowMs) > WEATHER_STALE_AGE_MS;
  });
}
