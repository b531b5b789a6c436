import { useCallback } from 'react';
import { listMissingPermissions } from '../tasks/permissions/listMissingPermissions';
import { requestPermission } from '../tasks/permissions/requestPermission';
import type { Runtime } from '../tasks/runtime';
import { PERMISSION_IDS, type PermissionId } from '../types/permission';
import { useRefreshedQuery } from './useRefreshedQuery';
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
  // Callers pass a new set with the same content on most renders.
  const permissionKey = [...permissions].join();
  const readMissingPermissions = useCallback(
    (currentRuntime: Runtime) => {
      const checkedPermissions = PERMISSION_IDS.filter(permission => permissionKey.split(',').includes(permission));
      return listMissingPermissions(currentRuntime, checkedPermissions);
    },
    [permissionKey],
  );
  const { value, runCommand } = useRefreshedQuery(readMissingPermissions);

  return {
    missingPermissions: value ?? [],
    requestPermission: async permission => (await runCommand(() => requestPermission(runtime, permission))) ?? false,
  };
}
