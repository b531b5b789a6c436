import { RADIANS_PER_DEGREE } from '../../constants/angles';
import type { Coordinates } from '../../types/location';

const EARTH_RADIUS_KM = 6371;

export function roundCoordinates({ lat, lon }: Coordinates, decimalCount: number): Coordinates {
  // Adding zero turns -0 into 0.
  return { lat: Number(lat.toFixed(decimalCount)) + 0, lon: Number(lon.toFixed(decimalCount)) + 0 };
}

/** `48.85° N, 2.35° E`. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(2)}° ${lon < 0 ? 'W' : 'E'}`;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const getHaversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = getHaversine(to.lat - from.lat) + cosineProduct * getHaversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
