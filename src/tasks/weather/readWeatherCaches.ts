import { resolveLocationReference } from '../../engine/variables/locationReferences';
import type { WeatherCache } from '../../types/weather';
import type { Runtime } from '../runtime';

/** Reads only the records of the locations that `locationReferences` resolve to. Never sends a request. */
export async function readWeatherCaches(
  repositories: Pick<Runtime['repositories'], 'locations' | 'weather'>,
  locationReferences: ReadonlySet<string>,
): Promise<WeatherCache[]> {
  const { locations } = await repositories.locations.read();
  const locationIds = new Set(
    [...locationReferences].flatMap(reference => resolveLocationReference(reference, locations)?.id ?? []),
  );
  const records = await Promise.all([...locationIds].map(locationId => repositories.weather.read(locationId)));
  return records.flatMap(record => record?.cache ?? []);
}
