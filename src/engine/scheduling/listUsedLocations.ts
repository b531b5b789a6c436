import type { Location } from '../../types/location';
import { resolveLocationReference } from '../variables/locationReferences';

/** The distinct saved locations that `references` resolve to. */
export function listUsedLocations(references: Iterable<string>, locations: readonly Location[]): Location[] {
  return [...new Set([...references].flatMap(reference => resolveLocationReference(reference, locations) ?? []))];
}
