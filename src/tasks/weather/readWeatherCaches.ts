import { listUsedLocations } from '../../engine/locations/usedLocations';
import type { Repositories } from '../../storage/createRepositories';
import type { WeatherCache } from '../../types/weather';

/** Reads only the records of the locations that `locationReferences` resolve to. Never sends a request. */
export async function readWeatherCaches(
  repositories: Pick<Repositories, 'locations' | 'weather'>,
  locationReferences: ReadonlySet<string>,
): Promise<WeatherCache[]> {
  const { locations } = await repositories.locations.read();
  const usedLocations = listUsedLocations(locationReferences, locations);
  const records = await Promise.all(usedLocations.map(location => repositories.weather.read(location.id)));
  return records.flatMap(record => record?.cache ?? []);
}
