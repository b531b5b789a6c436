import type { Location } from '../../types/location';

export const FIRST_LOCATION_REFERENCE = '';
export const CURRENT_LOCATION_REFERENCE = 'current';

/** `reference` is a location id, `current`, or empty for the first saved location. */
export function resolveLocationReference(reference: string, locations: readonly Location[]): Location | null {
  if (reference === FIRST_LOCATION_REFERENCE) {
    return locations[0] ?? null;
  }
  const isCurrent = reference === CURRENT_LOCATION_REFERENCE;
  return locations.find(location => (isCurrent ? location.isCurrent : location.id === reference)) ?? null;
}
