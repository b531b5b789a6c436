import type { BuildFlavor, PermissionId } from '../types/permission';

/** The permission that provides `permission` in `flavor`. Null if the flavour lacks the capability. */
export function getEffectivePermission(permission: PermissionId, flavor: BuildFlavor): PermissionId | null {
  if (flavor === 'direct') return permission;
  if (permission === 'callerName') return null;
  return permission === 'missedCalls' || permission === 'messages' ? 'notificationAccess' : permission;
}
