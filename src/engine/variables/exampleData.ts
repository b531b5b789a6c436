import type { Dependencies } from '../../types/dependencies';
import type { Location } from '../../types/location';
import type { DataSource, Snapshot } from '../../types/snapshot';
import { createExampleReadings, createExampleWeather, EXAMPLE_CITIES } from './exampleReadings';
import { CURRENT_LOCATION_REFERENCE, FIRST_LOCATION_REFERENCE, resolveLocationReference } from './locationReferences';
import { findWeatherCache, isWeatherExpired } from './weatherAge';

export type ExampleSource = DataSource | 'locations';

export interface ExampleData {
  readonly snapshot: Snapshot;
  /** The parts of `snapshot` that hold example values. */
  readonly exampleSources: ReadonlySet<ExampleSource>;
}

function addExampleLocations(locations: readonly Location[], references: ReadonlySet<string>): readonly Location[] {
  let filledLocations = locations;
  // Sorted, so that the first saved location is added before any other.
  for (const reference of [...references].sort()) {
    const city = EXAMPLE_CITIES[filledLocations.length % EXAMPLE_CITIES.length];
    if (city !== undefined && resolveLocationReference(reference, filledLocations) === null) {
      const id = reference === FIRST_LOCATION_REFERENCE ? 'loc1' : reference;
      filledLocations = [...filledLocations, { ...city, id, isCurrent: reference === CURRENT_LOCATION_REFERENCE }];
    }
  }
  return filledLocations;
}

function addExampleWeather(snapshot: Snapshot, references: ReadonlySet<string>): Snapshot['weather'] {
  const { locations, nowMs, weather } = snapshot;
  const referencedLocations = [...references].map(reference => resolveLocationReference(reference, locations));
  const examples = locations.flatMap((location, locationIndex) => {
    const cache = findWeatherCache(snapshot, location.id);
    const isMissing = referencedLocations.includes(location) && (cache === null || isWeatherExpired(cache, nowMs));
    return isMissing ? [createExampleWeather(location, locationIndex, nowMs)] : [];
  });
  if (examples.length === 0) {
    return weather;
  }
  const keptCaches = (weather ?? []).filter(cache =>
    examples.every(example => example.locationId !== cache.locationId),
  );
  return [...keptCaches, ...examples];
}

/** Fills what `dependencies` needs and `snapshot` lacks, for previews. A placed widget never shows example values. */
export function applyExampleData(snapshot: Snapshot, dependencies: Dependencies): ExampleData {
  const locations = addExampleLocations(snapshot.locations, dependencies.locationReferences);
  const missingReadings = Object.entries(createExampleReadings(snapshot)).filter(
    ([source]) => dependencies.sources.has(source as DataSource) && snapshot[source as DataSource] === null,
  );
  const filledSnapshot: Snapshot = {
    ...snapshot,
    ...Object.fromEntries(missingReadings),
    locations,
    weather: addExampleWeather({ ...snapshot, locations }, dependencies.weatherLocationReferences),
  };

  const candidates: ExampleSource[] = ['locations', ...dependencies.sources];
  const exampleSources = new Set(candidates.filter(source => filledSnapshot[source] !== snapshot[source]));
  return { snapshot: exampleSources.size === 0 ? snapshot : filledSnapshot, exampleSources };
}

/** Fills only locations and forecasts, which cannot be fetched before placement. A denied source stays null. */
export function applyExampleLocations(snapshot: Snapshot, dependencies: Dependencies): ExampleData {
  return applyExampleData(snapshot, { ...dependencies, sources: new Set(['weather']) });
}
