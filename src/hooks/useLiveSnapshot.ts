import { useEffect, useState } from 'react';
import type { Dependencies } from '../types/dependencies';
import type { Snapshot } from '../types/snapshot';
import { useIsAppActive } from './useIsAppActive';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useReportFailure } from './useReportFailure';
import { useRuntime } from './useRuntime';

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
  const { services, snapshotReader, widgetRefresher } = useRuntime();
  const reportFailure = useReportFailure();
  const stableDependencies = useStableDependencies(dependencies);
  const isFocused = useIsScreenFocused();
  const isAppActive = useIsAppActive();
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);

  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    let latestRead: Promise<Snapshot> | null = null;
    const updateSnapshot = (): void => {
      const read = snapshotReader.readSnapshot(stableDependencies);
      latestRead = read;
      read.then(nextSnapshot => read === latestRead && setSnapshot(nextSnapshot), reportFailure);
    };

    updateSnapshot();
    const subscriptions = [services.deviceData.subscribe(updateSnapshot), widgetRefresher.subscribe(updateSnapshot)];
    return () => {
      latestRead = null;
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [isFocused, isAppActive, stableDependencies, services, snapshotReader, widgetRefresher, reportFailure]);

  return snapshot;
}
