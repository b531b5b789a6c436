import { useEffect, useState } from 'react';
import type { InstalledApp } from '../../services/ActionRunner';
import { useIsAppActive } from '../useIsAppActive';
import { useReportFailure } from '../useReportFailure';
import { useRuntime } from '../useRuntime';

/** The installed mail apps; null while loading. Listed again when the app returns to the foreground. */
export function useMailApps(): readonly InstalledApp[] | null {
  const { deviceData } = useRuntime().services;
  const reportFailure = useReportFailure();
  const isAppActive = useIsAppActive();
  const [apps, setApps] = useState<readonly InstalledApp[] | null>(null);

  useEffect(() => {
    if (!isAppActive) return;
    deviceData.listMailApps().then(setApps, error => {
      setApps([]);
      reportFailure(error);
    });
  }, [isAppActive, deviceData, reportFailure]);

  return apps;
}
