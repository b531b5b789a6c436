import type { Location, NewLocation, SavedLocations } from '../../types/location';

/** The new location is last, and takes the next unused id. */
export function appendLocation(
  saved: SavedLocations,
  { name, lat, lon, tz }: NewLocation,
  isCurrent: boolean,
): SavedLocations {
  const location = { id: `loc${saved.nextIdNumber}`, name, lat, lon, tz, isCurrent };
  return { ...saved, locations: [...saved.locations, location], nextIdNumber: saved.nextIdNumber + 1 };
}

export function changeLocation(saved: SavedLocations, id: string, changes: Partial<NewLocation>): SavedLocations {
  const locations = saved.locations.map(location => (location.id === id ? { ...location, ...changes } : location));
  return { ...saved, locations };
}

export function moveLocationToIndex(saved: SavedLocations, id: string, index: number): SavedLocations {
  const locations = saved.locations.filter(location => location.id !== id);
  locations.splice(index, 0, ...saved.locations.filter(location => location.id === id));
  return { ...saved, locations };
}

export function excludeLocation(saved: SavedLocations, id: string): SavedLocations {
  const isCurrent = saved.locations.some(location => location.id === id && location.isCurrent);
  return {
    ...saved,
    locations: saved.locations.filter(location => location.id !== id),
    positionAttempt: isCurrent ? null : saved.positionAttempt,
  };
}

/** The saved location with the same coordinates and zone, other than the current location. */
export function findSavedLocation(locations: readonly Location[], { lat, lon, tz }: NewLocation): Location | undefined {
  return locations.find(saved => !saved.isCurrent && saved.lat === lat && saved.lon === lon && saved.tz === tz);
}
