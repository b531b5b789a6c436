import { useMemo } from 'react';
import {
  discardPositionAttempt,
  requestCurrentLocation,
  type LocateResult,
} from '../../tasks/locations/currentLocation';
import {
  addLocation,
  countWidgetsUsingLocation,
  deleteLocation,
  moveLocation,
  updateLocation,
  type DeleteLocationResult,
} from '../../tasks/locations/savedLocations';
import type { Location, NewLocation, PositionAttempt } from '../../types/location';
import { useRuntime } from '../useRuntime';
import { useStoredData } from '../useStoredData';

/** Each command rejects if storage fails. */
interface LocationCommands {
  /** Resolves to the location's id. */
  addLocation: (location: NewLocation) => Promise<string>;
  updateLocation: (id: string, changes: Partial<Pick<NewLocation, 'name' | 'tz'>>) => Promise<void>;
  moveLocation: (id: string, index: number) => Promise<void>;
  deleteLocation: (id: string) => Promise<DeleteLocationResult>;
  countWidgetsUsingLocation: (id: string) => Promise<number>;
  /** May show the permission prompt. */
  requestCurrentLocation: () => Promise<LocateResult>;
  discardPositionAttempt: () => Promise<void>;
}

interface LocationsApi extends LocationCommands {
  /** In the user's order. */
  locations: readonly Location[];
  positionAttempt: PositionAttempt | null;
}

export function useLocations(): LocationsApi {
  const runtime = useRuntime();
  const { locations, positionAttempt } = useStoredData('locations');
  const commands = useMemo<LocationCommands>(
    () => ({
      addLocation: location => addLocation(runtime, location),
      updateLocation: (id, changes) => updateLocation(runtime, id, changes),
      moveLocation: (id, index) => moveLocation(runtime, id, index),
      deleteLocation: id => deleteLocation(runtime, id),
      countWidgetsUsingLocation: id => countWidgetsUsingLocation(runtime, id),
      requestCurrentLocation: () => requestCurrentLocation(runtime),
      discardPositionAttempt: () => discardPositionAttempt(runtime),
    }),
    [runtime],
  );
  return { locations, positionAttempt, ...commands };
}
