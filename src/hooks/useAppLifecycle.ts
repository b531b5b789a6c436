import { useEffect } from 'react';
import { verifyEntitlement } from '../tasks/billing/entitlement';
import { refreshCurrentLocationIfStale } from '../tasks/locations/refreshCurrentLocationIfStale';
import { useIsAppActive } from './useIsAppActive';
import { useReportFailure } from './useReportFailure';
import { useRuntime } from './useRuntime';

/** The work that is done only while the app is in the foreground. */
export function useAppLifecycle(): void {
  const runtime = useRuntime();
  const isAppActive = useIsAppActive();
  const reportFailure = useReportFailure();

  useEffect(() => {
    if (!isAppActive) return;
    const refreshLocation = (): void => void refreshCurrentLocationIfStale(runtime).catch(reportFailure);

    // A permission may have changed in the system's settings.
    runtime.snapshotReader.invalidate();
    runtime.widgetRefresher.refreshAfterChange();
    refreshLocation();
    return runtime.services.deviceData.subscribe(refreshLocation);
  }, [isAppActive, runtime, reportFailure]);

  useEffect(() => {
    if (!isAppActive) return;
    const checkPurchase = (): void => void verifyEntitlement(runtime).catch(reportFailure);
    checkPurchase();
    return runtime.services.billing.subscribe(checkPurchase);
  }, [isAppActive, runtime, reportFailure]);
}
