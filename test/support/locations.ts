import type { NewLocation } from '../../src/types/location';
import type { TestRuntime } from './createTestRuntime';

export const OSLO: NewLocation = { name: 'Oslo', lat: 59.913, lon: 10.746, tz: 'Europe/Oslo' };
export const TOKYO: NewLocation = { name: 'Tokyo', lat: 35.69, lon: 139.692, tz: 'Asia/Tokyo' };

export async function readLocations({ repositories }: TestRuntime) {
  return (await repositories.locations.read()).locations;
}
