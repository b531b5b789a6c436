import { useEffect, useState } from 'react';
import { listMissingPermissions } from '../tasks/permissions/listMissingPermissions';
import { requestPermission } from '../tasks/permissions/requestPermission';
import { PERMISSION_IDS, type PermissionId } from '../types/permission';
import { useIsAppActive } from './useIsAppActive';
import { useReportFailure } from './useReportFailure';
import { useRuntime } from './useRuntime';

export interface PermissionsState {
  /** Empty until the first check has finished. */
  readonly missingPermissions: readonly PermissionId[];
  /** Resolves to whether the permission is granted. A failure is shown in a toast. */
  requestPermission(permission: PermissionId): Promise<boolean>;
}

/** Checks again when the app returns to the foreground, and after each widget refresh, which every grant causes. */
export function usePermissions(permissions: ReadonlySet<PermissionId>): PermissionsState {
  const runtime = useRuntime();
  const reportFailure = useReportFailure();
  const isAppActive = useIsAppActive();
  const [missingPermissions, setMissingPermissions] = useState<readonly PermissionId[]>([]);
  // Callers pass a new set with the same content on most renders.
  const permissionKey = [...permissions].join();

  useEffect(() => {
    if (!isAppActive) return;
    const checkedPermissions = PERMISSION_IDS.filter(permission => permissionKey.split(',').includes(permission));
    let isSubscribed = true;
    const checkPermissions = (): void => {
      listMissingPermissions(runtime, checkedPermissions).then(missing => {
        if (isSubscribed) setMissingPermissions(previous => (previous.join() === missing.join() ? previous : missing));
      }, reportFailure);
    };

    checkPermissions();
    const unsubscribe = runtime.widgetRefresher.subscribe(checkPermissions);
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [isAppActive, permissionKey, runtime, reportFailure]);

  return {
    missingPermissions,
    requestPermission: permission =>
      requestPermission(runtime, permission).catch(error => {
        reportFailure(error);
        return false;
      }),
  };
}
