import { CURRENT_LOCATION_NAME } from '../../constants/locationTexts';
import { findNearestCity } from '../../engine/locations/cities';
import { getDistanceKm, roundCoordinates } from '../../engine/locations/coordinates';
import { appendLocation, changeLocation } from '../../engine/locations/locationEdits';
import { CURRENT_LOCATION_REFERENCE, resolveLocationReference } from '../../engine/variables/locationReferences';
import type { PositionResult } from '../../services/Geolocation';
import type { Coordinates, Location, NewLocation, PositionAttempt, SavedLocations } from '../../types/location';
import type { Runtime } from '../runtime';
import { readCities } from './readCities';

/** About 1 km: enough for a forecast, and no provider learns the user's address. */
const POSITION_DECIMAL_COUNT = 2;
/** Beyond this distance, the cached forecast describes another place. */
const MAX_FORECAST_DISTANCE_KM = 25;

export type LocateResult = { status: 'located'; locationId: string } | { status: 'off' | 'timeout' };

function findCurrentLocation({ locations }: SavedLocations): Location | null {
  return resolveLocationReference(CURRENT_LOCATION_REFERENCE, locations);
}

async function describePosition({ services }: Runtime, coordinates: Coordinates): Promise<NewLocation> {
  const [cities, { timeZone }] = await Promise.all([
    readCities(services.assetStore),
    services.deviceData.readEnvironment(),
  ]);
  return {
    ...roundCoordinates(coordinates, POSITION_DECIMAL_COUNT),
    name: findNearestCity(cities, coordinates)?.name ?? CURRENT_LOCATION_NAME,
    tz: timeZone,
  };
}

function applyPosition(saved: SavedLocations, position: NewLocation): SavedLocations {
  const location = findCurrentLocation(saved);
  return location ? changeLocation(saved, location.id, position) : appendLocation(saved, position, true);
}

/** Reads and stores the position. After a failure the last position stays in use. */
export async function updateCurrentLocation(runtime: Runtime, isPermitted: boolean): Promise<LocateResult> {
  const { services, repositories } = runtime;
  const result: PositionResult = isPermitted ? await services.geolocation.readPosition() : { status: 'off' };
  const positionAttempt: PositionAttempt = { status: result.status, attemptedAtMs: services.clock.getNowMs() };
  if (result.status !== 'located') {
    await repositories.locations.update(saved => ({ ...saved, positionAttempt }));
    return result;
  }

  const position = await describePosition(runtime, result.coordinates);
  const previousLocation = findCurrentLocation(await repositories.locations.read());
  if (previousLocation && getDistanceKm(previousLocation, position) > MAX_FORECAST_DISTANCE_KM) {
    await repositories.weather.remove(previousLocation.id);
  }
  const location = findCurrentLocation(
    await repositories.locations.update(saved => ({ ...applyPosition(saved, position), positionAttempt })),
  );
  if (location === null) {
    throw new Error('The current location is missing from the repository after it was stored');
  }
  return { status: 'located', locationId: location.id };
}

/** For the user's tap only, because it may show the permission prompt. */
export async function requestCurrentLocation(runtime: Runtime): Promise<LocateResult> {
  const { permissions } = runtime.services;
  const isPermitted = (await permissions.isGranted('location')) || (await permissions.requestPermission('location'));
  return updateCurrentLocation(runtime, isPermitted);
}

/** Removes the entry of a current location that has never had a position. */
export async function discardPositionAttempt({ repositories }: Runtime): Promise<void> {
  await repositories.locations.update(saved =>
    findCurrentLocation(saved) ? saved : { ...saved, positionAttempt: null },
  );
}
