import { useMemo } from 'react';
import type { Dependencies } from '../types/dependencies';
import type { Snapshot } from '../types/snapshot';
import { useLiveQuery, type LiveSource } from './useLiveQuery';
import { useReportFailure } from './useReportFailure';
import { useStableDependencies } from './useStableDependencies';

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
