import type { Location, NewLocation } from '../../src/types/location';
import type { TestRuntime } from './createTestRuntime';

export const OSLO: NewLocation = { name: 'Oslo', lat: 59.913, lon: 10.746, tz: 'Europe/Oslo' };
export const TOKYO: NewLocation = { name: 'Tokyo', lat: 35.69, lon: 139.692, tz: 'Asia/Tokyo' };

/** As the repository holds them. */
export const SAVED_OSLO: Location = { ...OSLO, id: 'loc1', isCurrent: false };
export const SAVED_MELBOURNE: Location = {
  id: 'loc2',
  name: 'Melbourne',
  lat: -37.81,
  lon: 144.96,
  tz: 'Australia/Melbourne',
  isCurrent: false,
};

export async function readLocations({ repositories }: TestRuntime) {
  return (await repositories.locations.read()).locations;
}
