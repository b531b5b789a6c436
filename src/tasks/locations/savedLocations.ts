import {
  appendLocation,
  changeLocation,
  excludeLocation,
  findSavedLocation,
  moveLocationToIndex,
} from '../../engine/locations/locationEdits';
import { listUsedLocations } from '../../engine/locations/usedLocations';
import type { NewLocation } from '../../types/location';
import type { Runtime } from '../runtime';
import { listPlacedDependencies } from './listPlacedDependencies';

export type DeleteLocationResult = { status: 'deleted' } | { status: 'inUse'; widgetCount: number };

/** Resolves to the location's id. A location that is already saved is not added again. */
export async function addLocation({ repositories }: Runtime, newLocation: NewLocation): Promise<string> {
  const { locations } = await repositories.locations.update(saved =>
    findSavedLocation(saved.locations, newLocation) ? saved : appendLocation(saved, newLocation, false),
  );
  const location = findSavedLocation(locations, newLocation);
  if (location === undefined) {
    throw new Error(`Location ${newLocation.name} is missing from the repository after it was added`);
  }
  return location.id;
}

export async function updateLocation(
  { repositories }: Runtime,
  id: string,
  changes: Partial<Pick<NewLocation, 'name' | 'tz'>>,
): Promise<void> {
  await repositories.locations.update(saved => changeLocation(saved, id, changes));
}

export async function moveLocation({ repositories }: Runtime, id: string, index: number): Promise<void> {
  await repositories.locations.update(saved => moveLocationToIndex(saved, id, index));
}

/** Includes the widgets that use the location only because it is the first, or the current one. */
export async function countWidgetsUsingLocation({ repositories }: Runtime, id: string): Promise<number> {
  const { locations } = await repositories.locations.read();
  const dependenciesByWidget = await listPlacedDependencies(repositories);
  return dependenciesByWidget.filter(({ locationReferences }) =>
    listUsedLocations(locationReferences, locations).some(location => location.id === id),
  ).length;
}

export async function deleteLocation(runtime: Runtime, id: string): Promise<DeleteLocationResult> {
  const widgetCount = await countWidgetsUsingLocation(runtime, id);
  if (widgetCount > 0) {
    return { status: 'inUse', widgetCount };
  }
  await runtime.repositories.locations.update(saved => excludeLocation(saved, id));
  await runtime.repositories.weather.remove(id);
  return { status: 'deleted' };
}
