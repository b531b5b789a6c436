import { PERMISSION_IDS, type PermissionId } from '../../types/permission';
import { getEffectivePermission } from '../../utils/getEffectivePermission';
import { getAccountPermission } from '../mail/readUnreadCounts';
import type { StorageRuntime } from '../runtime';

/**
 * What the user has yet to grant for `permissions`, without duplicates. `mail` stands for the permissions of the
 * chosen mail accounts.
 */
export async function listMissingPermissions(
  { services, repositories }: StorageRuntime,
  permissions: Iterable<PermissionId>,
): Promise<PermissionId[]> {
  const { flavor } = services.deviceData.getBuildConfiguration();
  const { accounts } = await repositories.mailAccounts.read();
  const effectivePermissions = [...permissions].flatMap(permission =>
    permission === 'mail' ? accounts.map(getAccountPermission) : getEffectivePermission(permission, flavor),
  );
  const requiredPermissions = PERMISSION_IDS.filter(permission => effectivePermissions.includes(permission));
  const grants = await Promise.all(requiredPermissions.map(permission => services.permissions.isGranted(permission)));
  return requiredPermissions.filter((_, index) => !grants[index]);
}
