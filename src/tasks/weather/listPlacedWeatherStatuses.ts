import { listUsedLocations } from '../../engine/locations/usedLocations';
import { mergeDependencies } from '../../engine/variables/dependencies';
import type { WeatherStatus } from '../../types/weatherRequest';
import { listPlacedDependencies } from '../locations/listPlacedDependencies';
import type { Runtime } from '../runtime';

/** The status of each location whose weather a placed widget shows. */
export async function listPlacedWeatherStatuses({ repositories, weatherUpdater }: Runtime): Promise<WeatherStatus[]> {
  const { locations } = await repositories.locations.read();
  const { weatherLocationReferences } = mergeDependencies(await listPlacedDependencies(repositories));
  const usedLocations = listUsedLocations(weatherLocationReferences, locations);
  return weatherUpdater.getWeatherStatuses(usedLocations.map(location => location.id));
}
