import type { Location } from '../../types/location';
import { CURRENT_LOCATION_REFERENCE, resolveLocationReference } from '../variables/locationReferences';

/** The distinct saved locations that `references` resolve to. */
export function listUsedLocations(references: Iterable<string>, locations: readonly Location[]): Location[] {
  return [...new Set([...references].flatMap(reference => resolveLocationReference(reference, locations) ?? []))];
}

/** True also if `references` name the current location before it has had a position. */
export function isCurrentLocationUsed(references: ReadonlySet<string>, locations: readonly Location[]): boolean {
  return (
    references.has(CURRENT_LOCATION_REFERENCE) ||
    listUsedLocations(references, locations).some(location => location.isCurrent)
  );
}
