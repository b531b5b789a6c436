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
/** Beyond this distance, the cached forecast describes another location. */
const MAX_FORECAST_DISTANCE_KM = 25;

interface PositionReading {
  readonly attempt: PositionAttempt;
  /** Null unless the attempt succeeded. */
  readonly position: NewLocation | null;
}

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

/** Without the permission, the position is not read. */
export async function readPosition(runtime: Runtime, isPermitted: boolean): Promise<PositionReading> {
  const { geolocation, clock } = runtime.services;
  const result: PositionResult = isPermitted ? await geolocation.readPosition() : { status: 'off' };
  return {
    attempt: { status: result.status, attemptedAtMs: clock.getNowMs() },
    position: result.status === 'located' ? await describePosition(runtime, result.coordinates) : null,
  };
}

function applyPosition(saved: SavedLocations, position: NewLocation | null): SavedLocations {
  if (position === null) {
    return saved;
  }
  const location = findCurrentLocation(saved);
  return location ? changeLocation(saved, location.id, position) : appendLocation(saved, position, true);
}

/** After a failed reading, the last position stays in use. */
export async function storePositionReading(
  { repositories }: Runtime,
  { attempt, position }: PositionReading,
): Promise<SavedLocations> {
  const previousLocation = findCurrentLocation(await repositories.locations.read());
  if (previousLocation && position && getDistanceKm(previousLocation, position) > MAX_FORECAST_DISTANCE_KM) {
    await repositories.weather.remove(previousLocation.id);
  }
  return repositories.locations.update(saved => ({ ...applyPosition(saved, position), positionAttempt: attempt }));
}

/** For the user's tap only, because it may show the permission prompt. */
export async function requestCurrentLocation(runtime: Runtime): Promise<LocateResult> {
  const { permissions } = runtime.services;
  const isPermitted = (await permissions.isGranted('location')) || (await permissions.requestPermission('location'));
  const reading = await readPosition(runtime, isPermitted);
  const location = findCurrentLocation(await storePositionReading(runtime, reading));
  if (reading.attempt.status !== 'located') {
    return { status: reading.attempt.status };
  }
  if (location === null) {
    throw new Error('The current location is missing from the repository after it was stored');
  }
  return { status: 'located', locationId: location.id };
}

/** Removes the entry of a current location that has never had a position. */
export async function discardPositionAttempt({ repositories }: Runtime): Promise<void> {
  await repositories.locations.update(saved =>
    findCurrentLocation(saved) ? saved : { ...saved, positionAttempt: null },
  );
}
