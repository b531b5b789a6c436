import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Coordinates, NewLocation } from '../../types/location';
import { findNearestCity, type City } from './cities';
import { formatCoordinates } from './coordinates';

/** Proposes a name and a zone for typed coordinates. The zone can be wrong near a border, so the user may change it. */
export function describeCoordinates(cities: readonly City[], coordinates: Coordinates): NewLocation {
  return {
    ...coordinates,
    name: findNearestCity(cities, coordinates)?.name ?? formatCoordinates(coordinates),
    tz: lookUpTimeZone(coordinates.lat, coordinates.lon),
  };
}
