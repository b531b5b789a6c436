import type { PermissionId } from '../../types/permission';
import type { Runtime } from '../runtime';

/** Resolves to whether `permission` is granted. If it is, the widgets already show the values that it unlocks. */
export async function requestPermission(runtime: Runtime, permission: PermissionId): Promise<boolean> {
  const isGranted = await runtime.services.permissions.requestPermission(permission);
  if (isGranted) {
    runtime.snapshotReader.invalidate();
    await runtime.widgetRefresher.refreshAfterChange();
  }
  return isGranted;
}
