import { useEffect, useState } from 'react';
import type { InstalledApp } from '../../services/ActionRunner';
import { useIsAppActive } from '../useIsAppActive';
import { useRuntime } from '../useRuntime';

interface InstalledApps {
  /** Null until the first read succeeds. */
  apps: readonly InstalledApp[] | null;
  hasFailed: boolean;
  reloadApps: () => void;
}

/** Reads the list again on each return to the app, because the user may have installed or removed one. */
export function useInstalledApps(isEnabled: boolean): InstalledApps {
  const { actionRunner } = useRuntime().services;
  const isAppActive = useIsAppActive();
  const [apps, setApps] = useState<readonly InstalledApp[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (isEnabled && isAppActive && !hasFailed) actionRunner.listApps().then(setApps, () => setHasFailed(true));
  }, [actionRunner, isEnabled, isAppActive, hasFailed]);

  return { apps, hasFailed, reloadApps: () => setHasFailed(false) };
}
