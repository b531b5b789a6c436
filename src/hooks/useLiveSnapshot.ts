import { useMemo, useState } from 'react';
import type { Dependencies } from '../types/dependencies';
import type { Snapshot } from '../types/snapshot';
import { useLiveQuery, type LiveSource } from './useLiveQuery';
import { useReportFailure } from './useReportFailure';

function getDependencyKey({ sources, triggers, permissions, weatherLocationReferences }: Dependencies): string {
  return JSON.stringify([[...sources], [...triggers], [...permissions], [...weatherLocationReferences]]);
}

/** Returns the previous object until `dependencies` asks for other data. */
function useStableDependencies(dependencies: Dependencies): Dependencies {
  const [stableDependencies, setStableDependencies] = useState(dependencies);
  if (getDependencyKey(dependencies) !== getDependencyKey(stableDependencies)) setStableDependencies(dependencies);
  return stableDependencies;
}

/**
 * The device's current values for `dependencies`; null until the first read. It follows the clock, the battery and
 * every widget refresh, and reads nothing while the screen is covered or the app is in the background.
 */
export function useLiveSnapshot(dependencies: Dependencies): Snapshot | null {
  const stableDependencies = useStableDependencies(dependencies);
  const source = useMemo<LiveSource<Snapshot>>(
    () => ({
      readValue: ({ snapshotReader }) => snapshotReader.readSnapshot(stableDependencies),
      subscribe: ({ services, widgetRefresher }, listener) => [
        services.deviceData.subscribe(listener),
        widgetRefresher.subscribe(listener),
      ],
    }),
    [stableDependencies],
  );
  return useLiveQuery(source, useReportFailure()).value;
}
