import { isCurrentLocationUsed } from '../../engine/locations/usedLocations';
import { MS_PER_MINUTE } from '../../engine/time/timeUnits';
import { mergeDependencies } from '../../engine/variables/dependencies';
import type { PositionAttempt } from '../../types/location';
import type { Runtime } from '../runtime';
import { readPosition, storePositionReading } from './currentLocation';
import { listPlacedDependencies } from './listPlacedDependencies';

const MAX_POSITION_AGE_MS = 30 * MS_PER_MINUTE;

function isStale(attempt: PositionAttempt | null, nowMs: number): attempt is PositionAttempt {
  // The absolute value covers a device clock that was set back.
  return attempt !== null && Math.abs(nowMs - attempt.attemptedAtMs) > MAX_POSITION_AGE_MS;
}

async function doesAnyWidgetUseCurrentLocation({ repositories }: Runtime): Promise<boolean> {
  const { locations } = await repositories.locations.read();
  const { locationReferences } = mergeDependencies(await listPlacedDependencies(repositories));
  return isCurrentLocationUsed(locationReferences, locations);
}

/** Records the attempt before it starts, so that calls made while it waits for a fix do not start another. */
async function claimAttempt({ repositories }: Runtime, nowMs: number): Promise<boolean> {
  let isClaimed = false;
  await repositories.locations.update(saved => {
    if (!isStale(saved.positionAttempt, nowMs)) {
      return saved;
    }
    isClaimed = true;
    return { ...saved, positionAttempt: { ...saved.positionAttempt, attemptedAtMs: nowMs } };
  });
  return isClaimed;
}

/**
 * Reads the position if the user has added the current location, a placed widget uses it, and the last attempt is
 * more than 30 minutes old. It never prompts. Call it only while the app is open: there is no background permission.
 */
export async function refreshCurrentLocationIfStale(runtime: Runtime): Promise<void> {
  const { services, repositories } = runtime;
  const nowMs = services.clock.getNowMs();
  const { positionAttempt } = await repositories.locations.read();
  const isDue = isStale(positionAttempt, nowMs) && (await doesAnyWidgetUseCurrentLocation(runtime));
  if (!isDue || !(await claimAttempt(runtime, nowMs))) {
    return;
  }
  const reading = await readPosition(runtime, await services.permissions.isGranted('location'));
  const wasRemovedMeanwhile = (await repositories.locations.read()).positionAttempt === null;
  if (!wasRemovedMeanwhile) {
    await storePositionReading(runtime, reading);
  }
}
