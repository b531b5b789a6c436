import type { Dependencies } from '../../types/dependencies';
import type { Snapshot } from '../../types/snapshot';
import { listUsedLocations } from '../locations/usedLocations';
import { MS_PER_MINUTE } from '../time/timeUnits';
import { getDayStartMs, getEpochDay } from '../time/zones';
import { findWeatherCache, WEATHER_EXPIRY_AGE_MS, WEATHER_STALE_AGE_MS } from '../variables/weatherAge';

export function getNextMinuteMs(nowMs: number): number {
  return (Math.floor(nowMs / MS_PER_MINUTE) + 1) * MS_PER_MINUTE;
}

/** Returns null if `timesMs` holds no time. */
export function getEarliestTimeMs(timesMs: readonly (number | null)[]): number | null {
  const knownTimesMs = timesMs.filter(timeMs => timeMs !== null);
  return knownTimesMs.length === 0 ? null : Math.min(...knownTimesMs);
}

function listNextMidnightsMs({ locationReferences }: Dependencies, snapshot: Snapshot): number[] {
  const locations = listUsedLocations(locationReferences, snapshot.locations);
  return [snapshot.timeZone, ...locations.map(location => location.tz)].map(timeZone =>
    getDayStartMs(getEpochDay(snapshot.nowMs, timeZone) + 1, timeZone),
  );
}

/** The future instants at which a cached forecast is first dimmed, or expires. */
function listWeatherThresholdsMs({ weatherLocationReferences }: Dependencies, snapshot: Snapshot): number[] {
  return listUsedLocations(weatherLocationReferences, snapshot.locations)
    .flatMap(location => findWeatherCache(snapshot, location.id) ?? [])
    .map(cache => Date.parse(cache.fetchedAt))
    .flatMap(fetchedAtMs => [fetchedAtMs + WEATHER_STALE_AGE_MS + 1, fetchedAtMs + WEATHER_EXPIRY_AGE_MS])
    .filter(thresholdMs => thresholdMs > snapshot.nowMs);
}

/**
 * Returns the first instant at which the passing of time can change a template that was evaluated with `snapshot`,
 * or null if only an event can. `readingsExpireAtMs` is when its first source is due to be read again.
 */
export function getNextChangeAtMs(
  dependencies: Dependencies,
  snapshot: Snapshot,
  readingsExpireAtMs: number | null,
): number | null {
  const { triggers } = dependencies;
  if (triggers.has('minute')) {
    return getNextMinuteMs(snapshot.nowMs);
  }
  return getEarliestTimeMs([
    ...(triggers.has('day') ? listNextMidnightsMs(dependencies, snapshot) : []),
    ...listWeatherThresholdsMs(dependencies, snapshot),
    readingsExpireAtMs,
  ]);
}
