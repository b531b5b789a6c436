import { listUsedLocations } from '../../engine/scheduling/listUsedLocations';
import { MS_PER_MINUTE } from '../../engine/time/timeUnits';
import { mergeDependencies } from '../../engine/variables/dependencies';
import { CURRENT_LOCATION_REFERENCE } from '../../engine/variables/locationReferences';
import type { SavedLocations } from '../../types/location';
import type { Runtime } from '../runtime';
import { updateCurrentLocation } from './currentLocation';
import { listPlacedDependencies } from './listPlacedDependencies';

const MAX_POSITION_AGE_MS = 30 * MS_PER_MINUTE;

function isPositionStale({ positionAttempt }: SavedLocations, nowMs: number): boolean {
  // The absolute value covers a device clock that was set back.
  return positionAttempt !== null && Math.abs(nowMs - positionAttempt.attemptedAtMs) > MAX_POSITION_AGE_MS;
}

/**
 * Reads the position if the user has added the current location, a placed widget uses it, and the last attempt is
 * more than 30 minutes old. It never prompts. Call it only while the app is open: there is no background permission.
 */
export async function refreshCurrentLocationIfStale(runtime: Runtime): Promise<void> {
  const { services, repositories } = runtime;
  const saved = await repositories.locations.read();
  if (!isPositionStale(saved, services.clock.getNowMs())) {
    return;
  }
  const { locationReferences } = mergeDependencies(await listPlacedDependencies(repositories));
  const isInUse =
    locationReferences.has(CURRENT_LOCATION_REFERENCE) ||
    listUsedLocations(locationReferences, saved.locations).some(location => location.isCurrent);
  if (isInUse) {
    await updateCurrentLocation(runtime, await services.permissions.isGranted('location'));
  }
}
